import { useEffect } from 'react';

import { usePositionStore } from '@/context/position/PositionContext';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

/** Makes `walk` the active walk while the caller is mounted, ahead of an open session's walk. */
export function useActiveWalk(walk: WalkContent): void {
  const store = usePositionStore();
  useEffect(() => store.registerWalk(walk, 'open'), [store, walk]);
}
