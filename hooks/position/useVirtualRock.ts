import { useEffect } from 'react';

import { usePositionStore } from '@/context/position/PositionContext';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

/** While the caller is mounted, a non-null `rockUnit` overrides the result of `useCurrentRock`. */
export function useVirtualRock(rockUnit: RockUnit | null): void {
  const store = usePositionStore();
  useEffect(() => {
    if (!rockUnit) return undefined;
    store.setVirtualRock(rockUnit);
    return () => store.setVirtualRock(null);
  }, [store, rockUnit]);
}
