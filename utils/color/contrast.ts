import { LIGHT_COLORS } from '@/constants/colors/lightColors';

const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(colorHex: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(colorHex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two `#rrggbb` colours, from 1 to 21. */
export function calculateContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [calculateLuminance(firstHex), calculateLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns a text colour with a contrast of at least 4.5 on any rock or period colour. */
export function getReadableTextColor(backgroundHex: string): string {
  return (
    [LIGHT_COLORS.text, LIGHT_COLORS.background].find(
      (textHex) => calculateContrastRatio(textHex, backgroundHex) >= MIN_TEXT_CONTRAST,
    ) ?? BLACK
  );
}
