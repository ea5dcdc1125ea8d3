import { LIGHT_COLORS } from '@/constants/colors/lightColors';
import { calculateContrastRatio, getReadableTextColor } from '@/utils/color/contrast';
import { mixColors } from '@/utils/color/mixColors';

/** Above the usual 4.5, because a band's small text is read in sunlight. */
const MIN_BAND_CONTRAST = 6;
const SHADE_STEP = 0.03;
const BEDDING_SHADE = 0.13;

export interface BandColors {
  fill: string;
  /** The alternate beds of the band's texture. */
  bedding: string;
  text: string;
}

/** An interval's colour, shaded away from its text colour as far as `MIN_BAND_CONTRAST` needs. */
export function getBandColors(colorHex: string): BandColors {
  const text = getReadableTextColor(colorHex);
  const shade = text === LIGHT_COLORS.background ? LIGHT_COLORS.text : LIGHT_COLORS.background;
  let fill = colorHex;
  while (calculateContrastRatio(text, fill) < MIN_BAND_CONTRAST) {
    fill = mixColors(fill, shade, SHADE_STEP);
  }
  return { fill, bedding: mixColors(fill, shade, BEDDING_SHADE), text };
}
