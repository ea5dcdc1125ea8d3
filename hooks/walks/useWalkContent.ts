import { useEffect } from 'react';

import { useWalkLibrary } from '@/context/downloads/DownloadsProvider';
import { useLibraryState } from '@/hooks/downloads/useLibraryState';
import type { WalkContentState } from '@/utils/download/types';

import { useInstalledWalk } from './useInstalledWalks';

const LOADING: WalkContentState = { status: 'loading' };
const MISSING: WalkContentState = { status: 'missing' };

/**
 * Concurrent callers share one `WalkContent`, whose files stay on disk through an update until the
 * last caller unmounts. The status is `missing` when the walk is not installed or cannot be read.
 */
export function useWalkContent(walkId: string | null): WalkContentState {
  const { openWalk } = useWalkLibrary();
  const installedWalkId = useInstalledWalk(walkId)?.walkId;

  useEffect(
    () => (installedWalkId ? openWalk(installedWalkId) : undefined),
    [openWalk, installedWalkId],
  );

  return useLibraryState(({ contents }) =>
    installedWalkId ? (contents.get(installedWalkId) ?? LOADING) : MISSING,
  );
}
