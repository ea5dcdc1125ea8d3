import { usePosition } from '@/hooks/position/usePosition';
import type { NearestPhoto } from '@/utils/position/types';

/** Selects from the nearest photo of `walkId`. Null when there is none or the walk is not active. */
export function useNearestPhoto<Selection>(
  walkId: string,
  selector: (nearestPhoto: NearestPhoto) => Selection,
): Selection | null {
  return usePosition(({ activeWalkId, walkPosition }) =>
    activeWalkId === walkId && walkPosition?.nearestPhoto
      ? selector(walkPosition.nearestPhoto)
      : null,
  );
}
