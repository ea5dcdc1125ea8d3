import type { TrackChunk } from '@/utils/recording/types';

import { useRecorderState } from './useRecorderState';

const NO_CHUNKS: TrackChunk[] = [];

/** The open session's track, or none when the open session belongs to another walk. */
export function useTrackChunks(walkId: string): TrackChunk[] {
  return useRecorderState(({ session, trackChunks }) =>
    session?.walkId === walkId ? trackChunks : NO_CHUNKS,
  );
}
