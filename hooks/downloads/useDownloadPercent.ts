import { useLibraryState } from './useLibraryState';

/** The progress of the walk's current phase, or null unless its job is the running one. */
export function useDownloadPercent(walkId: string): number | null {
  return useLibraryState(({ jobs, progressPercent }) => {
    const phase = jobs.get(walkId)?.phase;
    return phase === 'downloading' || phase === 'unpacking' ? progressPercent : null;
  });
}
