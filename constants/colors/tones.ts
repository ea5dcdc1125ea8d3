import type { ThemeColors } from './types';

/** The meaning of a badge, banner or message. */
export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

export const TONE_TOKENS: Record<Tone, { content: keyof ThemeColors; fill: keyof ThemeColors }> = {
  neutral: { content: 'secondaryText', fill: 'surface' },
  accent: { content: 'accent', fill: 'accentSurface' },
  success: { content: 'success', fill: 'successSurface' },
  danger: { content: 'danger', fill: 'dangerSurface' },
};
