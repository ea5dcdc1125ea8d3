import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getReadableTextColor } from '@/utils/color/contrast';
import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

import { classifyLithology, LITHOLOGY_PATTERNS, PATTERN_SIZE } from './lithologyPatterns';

interface RockIconProps {
  rock: RockSummary;
  size?: number;
}

/** A decorative tile in the rock's colour, with the pattern of its lithology. */
export function RockIcon({ rock, size = PATTERN_SIZE }: RockIconProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.27, backgroundColor: rock.colorHex },
      ]}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${PATTERN_SIZE} ${PATTERN_SIZE}`}>
        <Path
          d={LITHOLOGY_PATTERNS[classifyLithology(rock)]}
          fill="none"
          stroke={getReadableTextColor(rock.colorHex)}
          strokeOpacity={0.62}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
});
