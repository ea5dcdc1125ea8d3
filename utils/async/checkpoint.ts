/** Leaves room for one long step after the last check, within a 50 ms pause of the UI. */
const TIME_SLICE_MS = 16;

/** Awaited between the steps of a long task. Pass a shorter `timeSliceMs` before a slow step. */
export type Checkpoint = (timeSliceMs?: number) => Promise<void>;

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The task was aborted through its signal');
}

/**
 * Returns a checkpoint that yields to the event loop once per time slice, and rejects after an
 * abort. Awaiting synchronous file operations alone would never let a touch or a render through.
 */
export function createCheckpoint(signal: AbortSignal): Checkpoint {
  let sliceStartMs = Date.now();
  return async (timeSliceMs = TIME_SLICE_MS) => {
    if (Date.now() - sliceStartMs >= timeSliceMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}
