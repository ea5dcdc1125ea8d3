/** One frame. With the step that follows the last check, the UI pauses for well under 50 ms. */
const TIME_SLICE_MS = 16;

/** Awaited between the steps of a long task. */
export type Checkpoint = () => Promise<void>;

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
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}
