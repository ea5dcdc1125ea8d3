export type ColorScheme = 'light' | 'dark';

export interface ColorTokens {
  background: string;
  /** Cards and controls that sit on the background. */
  surface: string;
  /** Controls and sheets that float over a map, a picture or a scrim. */
  floating: string;
  separator: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  accentSurface: string;
  success: string;
  onSuccess: string;
  successSurface: string;
  danger: string;
  onDanger: string;
  dangerSurface: string;
  /** The walker's dot and recorded track. */
  walker: string;
  route: string;
  /** Toasts and the timescale button, which are dark in both schemes. */
  inverse: string;
  onInverse: string;
  /** Dims the screen behind a sheet or dialog. */
  scrim: string;
  /** Backs text that is drawn over a picture. */
  imageScrim: string;
  onImage: string;
  shadow: string;
}
