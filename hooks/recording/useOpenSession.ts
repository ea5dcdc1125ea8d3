import { useRecorderState } from './useRecorderState';

/** The walk of the recording or paused session. Works above `RecordingProvider`. */
export function useOpenSessionWalkId(): string | null {
  return useRecorderState(({ session }) => session?.walkId ?? null);
}
