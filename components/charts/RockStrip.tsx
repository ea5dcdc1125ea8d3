import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { getRockBands } from '@/utils/charts/rockBands';
import type { RockProfile } from '@/utils/walkPackage/contentSchemas';

/** Narrower bands are absorbed by a neighbour, so that the strip of a long trail stays readable. */
const MIN_BAND_RATIO = 0.012;

interface RockStripProps {
  profile: RockProfile;
  height?: number;
}

/** The rocks of a walk in walking order, as a thin band. */
export function RockStrip({ profile, height = 5 }: RockStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bands = getRockBands(profile, { startM: 0, endM: profile.lengthM }, MIN_BAND_RATIO);
  return (
    <View
      role="img"
      aria-label={t('profile.rockCount', { count: profile.rocks.length })}
      style={[styles.strip, { height }]}
    >
      {bands.map(({ rock, startRatio, endRatio }) => (
        <View
          key={startRatio}
          style={{
            flexGrow: (endRatio - startRatio) * 100,
            backgroundColor: rock?.colorHex ?? colors.separator,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 1, overflow: 'hidden', borderRadius: RADIUS.pill },
});
