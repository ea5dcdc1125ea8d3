import type { ReactElement } from 'react';

import type { StackRoutes } from '@/app/routes';
import { DarkScreen } from '@/components/layout/DarkScreen';
import { WalkContentBoundary } from '@/components/walk/WalkContentBoundary';
import { useServices } from '@/context/services/ServicesContext';

import { SelfieFlow } from './SelfieFlow';
import { SelfieHeader } from './SelfieHeader';

export function SelfieScreen({ walkId, selfieSpotId }: StackRoutes['Selfie']): ReactElement {
  const { fileStore } = useServices();
  return (
    <WalkContentBoundary walkId={walkId}>
      {(walk) => {
        const spot = walk.selfieSpots.find(({ id }) => id === selfieSpotId);
        if (!spot) throw new Error(`Walk "${walkId}" has no selfieSpotId "${selfieSpotId}".`);
        return (
          <DarkScreen>
            <SelfieHeader spot={spot} />
            <SelfieFlow
              spot={spot}
              overlayUri={fileStore.getFileUri(`${walk.directory}/${spot.overlayFile}`)}
            />
          </DarkScreen>
        );
      }}
    </WalkContentBoundary>
  );
}
