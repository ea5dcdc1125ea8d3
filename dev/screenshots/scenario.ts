import type { PreviewDriver } from './PreviewDriver';

/** A day walk that both the sample catalogue and the reference data contain. */
export const DAY_WALK_TITLE = 'British Camp and the Gullet';

/** The long trail of the sample catalogue, or of the reference data. A regular expression. */
export const LONG_TRAIL_TITLE = '(Trilobite|Geopark) Way';

/** Saves the current screen in light and dark and, for a main screen, also on a small phone. */
export type CaptureState = (
  stateName: string,
  options?: { isMainScreen: boolean },
) => Promise<void>;

/** A journey from a fresh install, with the Catalogue open. */
export type Scenario = (driver: PreviewDriver, captureState: CaptureState) => Promise<void>;
