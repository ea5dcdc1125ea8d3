import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePosition } from '@/hooks/position/usePosition';
import { useOpenSessionWalkId } from '@/hooks/recording/useOpenSession';
import { useInstalledWalks } from '@/hooks/walks/useInstalledWalks';
import { useWalkContent } from '@/hooks/walks/useWalkContent';
import { selectNearbyWalkIds } from '@/utils/position/nearbyWalks';
import type { WalkRole } from '@/utils/position/positionStore';

import { usePositionStore } from './PositionContext';

/** Loads the walks that the position store needs although no screen has them open. */
export function BackgroundWalks(): ReactElement {
  const sessionWalkId = useOpenSessionWalkId();
  const installedDetails = useInstalledWalks().map(({ details }) => details);
  const nearbyWalkIds = usePosition(
    useShallow((state) => selectNearbyWalkIds(state, installedDetails)),
  );

  return (
    <>
      {sessionWalkId !== null && <WalkRegistration walkId={sessionWalkId} walkRole="recording" />}
      {nearbyWalkIds.map((walkId) => (
        <WalkRegistration key={walkId} walkId={walkId} walkRole="nearby" />
      ))}
    </>
  );
}

function WalkRegistration({ walkId, walkRole }: { walkId: string; walkRole: WalkRole }): ReactNode {
  const store = usePositionStore();
  const content = useWalkContent(walkId);
  const walk = content.status === 'ready' ? content.walk : null;
  useEffect(() => (walk ? store.registerWalk(walk, walkRole) : undefined), [store, walk, walkRole]);
  return null;
}
