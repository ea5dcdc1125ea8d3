import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';

export function UnsavedTrackBanner(): ReactElement {
  const { t } = useTranslation();
  const { floatingShadow } = useTheme();
  const { recorder } = useServices();
  const { showFailure } = useRecordingActions();
  return (
    <Banner
      icon="content-save-alert-outline"
      tone="danger"
      title={t('recording.unsaved.title')}
      action={{ label: t('common.retry'), onPress: () => recorder.retrySave().catch(showFailure) }}
      isCompact
      style={[styles.banner, { boxShadow: floatingShadow }]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { width: 224 },
});
