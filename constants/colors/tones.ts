import type { ColorTokens } from './types';

/** The meaning of a badge, banner or message. */
export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

export const TONE_TOKENS: Record<Tone, { content: keyof ColorTokens; fill: keyof ColorTokens }> = {
  neutral: { content: 'secondaryText', fill: 'surface' },
  accent: { content: 'accent', fill: 'accentSurface' },
  success: { content: 'success', fill: 'successSurface' },
  danger: { content: 'danger', fill: 'dangerSurface' },
};
