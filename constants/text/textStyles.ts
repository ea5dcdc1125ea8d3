import type { TextStyle } from 'react-native';

const heading = { fontFamily: 'Merriweather', fontWeight: '700' } as const;
const regular = { fontFamily: 'Roboto', fontWeight: '400' } as const;
const medium = { fontFamily: 'Roboto', fontWeight: '500' } as const;
const bold = { fontFamily: 'Roboto', fontWeight: '700' } as const;

export const TEXT_STYLES = {
  display: { ...heading, fontSize: 28, lineHeight: 36 },
  title: { ...heading, fontSize: 22, lineHeight: 30 },
  heading: { ...heading, fontSize: 17, lineHeight: 24 },
  body: { ...regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { ...bold, fontSize: 16, lineHeight: 22 },
  detail: { ...regular, fontSize: 15, lineHeight: 21 },
  label: { ...medium, fontSize: 15, lineHeight: 20 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { ...medium, fontSize: 13, lineHeight: 18 },
  figure: { ...bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text follows the system's size up to 200%, as WCAG 1.4.4 asks. */
export const MAX_FONT_SCALE = 2;

/** For text in controls that share a fixed area with a map or picture. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
