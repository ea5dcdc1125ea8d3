import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { SPACING } from '@/constants/layout';
import { PRESENT_CLIMATE, type ClimateMeasure } from '@/constants/timescale/climate';
import { CLIMATE_CURVES, CURVE_SPAN_MA, CURVE_STEP_MA } from '@/constants/timescale/climateCurves';
import type { TimeInterval } from '@/constants/timescale/intervals';
import { useTheme } from '@/context/theme/ThemeProvider';

const WIDTH = 150;
const HEIGHT = 28;
const INSET = 2;
const MIN_HIGHLIGHT_WIDTH = 3;

const getX = (ageMa: number): number => WIDTH * (1 - ageMa / CURVE_SPAN_MA);

interface ClimateCurveProps {
  measure: ClimateMeasure;
  interval: TimeInterval;
}

/** A sparkline of the Phanerozoic, with `interval` highlighted and a dashed line at today's value. */
export function ClimateCurve({ measure, interval }: ClimateCurveProps): ReactElement {
  const { colors, scheme } = useTheme();
  const samples = CLIMATE_CURVES[measure];
  const min = Math.min(...samples);
  const max = Math.max(...samples);
  const getY = (value: number): number =>
    INSET + ((max - value) / (max - min)) * (HEIGHT - 2 * INSET);
  const points = samples.map((value, index) => `${getX(index * CURVE_STEP_MA)} ${getY(value)}`);
  const presentY = getY(PRESENT_CLIMATE[measure]);
  const highlightEnd = getX(interval.endMa);
  const highlightWidth = Math.max(MIN_HIGHLIGHT_WIDTH, highlightEnd - getX(interval.startMa));

  return (
    <View aria-hidden style={styles.curve}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Rect
          x={highlightEnd - highlightWidth}
          width={highlightWidth}
          height={HEIGHT}
          rx={2}
          fill={interval.colorHex}
          opacity={scheme === 'dark' ? 0.6 : 0.9}
        />
        <Line
          x2={WIDTH}
          y1={presentY}
          y2={presentY}
          stroke={colors.secondaryText}
          strokeOpacity={0.55}
          strokeDasharray="2 3"
        />
        <Path
          d={`M${points.join('L')}`}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.8}
          strokeWidth={1.3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { marginTop: 'auto', paddingTop: SPACING.xs },
});
