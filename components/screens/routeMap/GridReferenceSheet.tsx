import { format as formatDate } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useShowToast } from '@/context/toast/ToastProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useIsNarrowWindow } from '@/hooks/map/useIsNarrowWindow';
import { formatCoordinates } from '@/utils/format/coordinates';
import { formatGridReference } from '@/utils/geodesy/gridReference';
import type { LocationFix } from '@/utils/geodesy/types';

interface GridReferenceSheetProps {
  /** One fix, so that the figures do not change while they are being read out. */
  fix: LocationFix;
  onClose(): void;
}

export function GridReferenceSheet({ fix, onClose }: GridReferenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shareSheet } = useServices();
  const { formatHeight } = useFormatters();
  const showToast = useShowToast();
  const isNarrow = useIsNarrowWindow();
  const gridReference = formatGridReference(fix);
  const coordinates = formatCoordinates(fix);
  const fixDetails = { time: formatDate(fix.t, 'HH:mm'), accuracy: formatHeight(fix.accM).text };

  function sharePosition(): void {
    const position = gridReference
      ? t('gridReferenceSheet.sharedPosition', { gridReference, coordinates })
      : coordinates;
    shareSheet
      .shareText({ text: t('gridReferenceSheet.sharedText', { position, ...fixDetails }) })
      .catch(() =>
        showToast({ icon: 'alert-circle', message: t('gridReferenceSheet.shareFailed') }),
      );
  }

  return (
    <Sheet title={t('gridReferenceSheet.title')} onClose={onClose}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <AppText variant="caption" color="secondaryText">
          {t('gridReferenceSheet.gridReference')}
        </AppText>
        <AppText
          variant="figure"
          selectable
          isCompact
          style={isNarrow ? styles.narrowGridReference : styles.gridReference}
        >
          {gridReference ?? t('common.unavailable')}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.spacedLine}>
          {t('gridReferenceSheet.coordinates')}
        </AppText>
        <AppText variant="figure" selectable isCompact>
          {coordinates}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.spacedLine}>
          {t('gridReferenceSheet.takenAt', fixDetails)}
        </AppText>
      </View>
      <Banner icon="phone-outline" tone="accent" title={t('gridReferenceSheet.emergency')} />
      <Button icon="share-variant" label={t('common.share')} onPress={sharePosition} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.md },
  gridReference: { fontSize: 38, lineHeight: 48 },
  narrowGridReference: { fontSize: 32, lineHeight: 42 },
  spacedLine: { marginTop: SPACING.md },
});
