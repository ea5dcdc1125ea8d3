export type HapticFeedback = 'selection' | 'light' | 'success' | 'warning';

export interface Haptics {
  /** Never throws: a device without a vibration motor does nothing. */
  playFeedback(feedback: HapticFeedback): void;
}
