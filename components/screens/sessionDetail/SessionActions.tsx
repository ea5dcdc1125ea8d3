import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { DeleteSessionDialog } from '@/components/recording/DeleteSessionDialog';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import type { SessionWithTrack } from '@/hooks/recording/useSessions';
import { writeGpxFile } from '@/utils/recording/gpx';

export function SessionActions({ session, track }: SessionWithTrack): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStore, shareSheet } = useServices();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function shareGpx(): Promise<void> {
    const uri = fileStore.getFileUri(await writeGpxFile(fileStore, session, track));
    const dialogTitle = t('session.export');
    await shareSheet.shareFile({ uri, mimeType: 'application/gpx+xml', dialogTitle });
  }

  function showExportFailure(): void {
    showToast({
      icon: 'alert-circle-outline',
      message: t('session.exportFailed'),
      detail: t('session.exportFailedDetail'),
    });
  }

  async function exportSession(): Promise<void> {
    setIsExporting(true);
    await shareGpx().catch(showExportFailure);
    setIsExporting(false);
  }

  return (
    <BottomBar>
      <IconButton
        icon="trash-can-outline"
        label={t('session.delete')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      <Button
        icon="export-variant"
        label={t('session.export')}
        isDisabled={track.segments.length === 0}
        isBusy={isExporting}
        onPress={exportSession}
        style={styles.exportButton}
      />
      {isConfirmingDelete && (
        <DeleteSessionDialog
          session={session}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  exportButton: { flex: 1 },
});
