import { useEffect } from 'react';

import { usePositionStore } from '@/context/position/PositionContext';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

/**
 * While the caller is mounted, the last non-null `rockUnit` overrides the result of
 * `useCurrentRock`, so the marker holds where a virtual walk leaves the mapped geology.
 */
export function useVirtualRock(rockUnit: RockUnit | null): void {
  const store = usePositionStore();
  useEffect(() => {
    if (!rockUnit) return undefined;
    store.setVirtualRock({ rockUnit, source: 'virtual' });
    return () => store.setVirtualRock({ rockUnit, source: 'last' });
  }, [store, rockUnit]);
  useEffect(() => () => store.setVirtualRock(null), [store]);
}
