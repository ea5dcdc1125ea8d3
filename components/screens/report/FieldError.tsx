import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { formatNumber } from '@/utils/format/quantities';
import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH, type DraftError } from '@/utils/report/validation';

export function FieldError({ error }: { error: DraftError }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const limits = { minimum: MIN_TEXT_LENGTH, maximum: formatNumber(MAX_TEXT_LENGTH) };
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={16} color={colors.danger} />
      <AppText variant="captionStrong" color="danger" style={styles.text}>
        {t(`report.errors.${error}`, limits)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.xs },
  text: { flexShrink: 1 },
});
