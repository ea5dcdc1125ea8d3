import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { BandColors } from '@/utils/timescale/bandColors';

import { BAND_RADIUS } from './chartMetrics';

const BEDDING_SPACING = 22;
const VIEW_BOX_WIDTH = 100;

/** Every second bed, as a closed shape with gently folded edges. `seed` varies the folds. */
function createBeddingPath(height: number, seed: number): string {
  const bedCount = Math.ceil(height / (2 * BEDDING_SPACING));
  return Array.from({ length: bedCount }, (_, bedIndex) => {
    const top = (2 * bedIndex + 1) * BEDDING_SPACING;
    const fold = 16 * Math.sin(seed + bedIndex);
    const bottom = top + BEDDING_SPACING;
    return `M0 ${top}c35 ${fold} 60 ${-fold} 100 -5V${bottom + 3}c-40 ${-fold} -70 ${fold} -100 -3z`;
  }).join('');
}

interface BandFillProps {
  colors: BandColors;
  height: number;
  /** Draws a faint bedding texture that differs for each value. */
  beddingSeed?: number;
}

/** The background of a band. Each has its own SVG, as one for the chart would be a huge bitmap. */
export function BandFill({ colors, height, beddingSeed }: BandFillProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        <Rect width={VIEW_BOX_WIDTH} height={height} fill={colors.fill} />
        {beddingSeed !== undefined && (
          <Path d={createBeddingPath(height, beddingSeed)} fill={colors.bedding} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', borderRadius: BAND_RADIUS },
});
