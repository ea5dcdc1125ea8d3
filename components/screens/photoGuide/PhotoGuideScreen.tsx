import { useState, type ReactElement } from 'react';

import type { StackRoutes } from '@/app/routes';
import { RockUnitSheet } from '@/components/geology/RockUnitSheet';
import { DarkScreen } from '@/components/layout/DarkScreen';
import { WalkContentBoundary } from '@/components/walk/WalkContentBoundary';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import { NoPhotosMessage } from './NoPhotosMessage';
import { PhotoGuide } from './PhotoGuide';

export function PhotoGuideScreen({ walkId, mode }: StackRoutes['PhotoGuide']): ReactElement {
  const [openRockUnit, setOpenRockUnit] = useState<RockUnit | null>(null);
  return (
    <WalkContentBoundary walkId={walkId}>
      {(walk) => (
        <>
          <DarkScreen>
            {walk.photos.length === 0 ? (
              <NoPhotosMessage walkId={walkId} mode={mode} />
            ) : (
              <PhotoGuide
                key={walk.directory}
                walk={walk}
                isOnTrail={mode === 'trail'}
                onOpenRock={setOpenRockUnit}
              />
            )}
          </DarkScreen>
          {/* Outside `DarkScreen`, because a sheet's content always has the app's theme. */}
          {openRockUnit && (
            <RockUnitSheet
              walk={walk}
              rockUnit={openRockUnit}
              onClose={() => setOpenRockUnit(null)}
            />
          )}
        </>
      )}
    </WalkContentBoundary>
  );
}
