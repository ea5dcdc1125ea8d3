import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, TIMESCALE_BUTTON_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { useTimescaleMarker } from '@/hooks/timescale/useTimescaleMarker';
import { formatRoundedMa } from '@/utils/format/ages';

import { TouchTarget } from './TouchTarget';

/** Opens the timescale, and shows the current rock's age in a ring of its period's colour. */
export function TimescaleButton(): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { formatAge } = useAgeFormatters();
  const navigation = useNavigation();
  const marker = useTimescaleMarker();

  return (
    <TouchTarget
      aria-label={t('timescale.title')}
      aria-valuetext={marker ? formatAge(marker.ageMa) : undefined}
      onPress={() => navigation.navigate('Timescale')}
      style={[
        styles.button,
        {
          backgroundColor: colors.inverse,
          borderColor: marker?.period.colorHex ?? colors.onInverse,
          boxShadow: floatingShadow,
        },
      ]}
    >
      {marker ? (
        <>
          <AppText
            variant="bodyStrong"
            color="onInverse"
            allowFontScaling={false}
            style={styles.age}
          >
            {formatRoundedMa(marker.ageMa)}
          </AppText>
          <AppText color="onInverse" allowFontScaling={false} style={styles.unit}>
            {t('timescale.ageUnit')}
          </AppText>
        </>
      ) : (
        <Icon name="timer-sand" color={colors.onInverse} />
      )}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TIMESCALE_BUTTON_SIZE,
    height: TIMESCALE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  age: { fontSize: 15, lineHeight: 17, marginTop: 2 },
  unit: { fontSize: 11, lineHeight: 13 },
});
