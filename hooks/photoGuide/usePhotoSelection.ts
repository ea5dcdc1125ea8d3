import { useState } from 'react';

import { useNearestPhoto } from './useNearestPhoto';

interface PhotoSelection {
  index: number;
  isFollowing: boolean;
  /** Shows a photo of the user's choice, and stops following. */
  browseTo(index: number): void;
  resumeFollowing(): void;
}

/** While following, the index is that of the nearest photo, and holds when none is nearby. */
export function usePhotoSelection(walkId: string, isOnTrail: boolean): PhotoSelection {
  const nearestIndex = useNearestPhoto(walkId, ({ photo }) => (isOnTrail ? photo.seq : null));
  const [index, setIndex] = useState(nearestIndex ?? 0);
  const [isFollowing, setIsFollowing] = useState(isOnTrail);

  if (isFollowing && nearestIndex !== null && nearestIndex !== index) setIndex(nearestIndex);

  return {
    index,
    isFollowing,
    browseTo: (selectedIndex) => {
      setIsFollowing(false);
      setIndex(selectedIndex);
    },
    resumeFollowing: () => setIsFollowing(true),
  };
}
