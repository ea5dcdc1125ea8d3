import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import type { IconName } from '@/components/icons/Icon';
import { DeleteWalkDialog } from '@/components/walk/DeleteWalkDialog';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useWalkLibrary } from '@/context/downloads/DownloadsProvider';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useWalkStatus } from '@/hooks/downloads/useWalkStatus';
import type { WalkListing } from '@/utils/catalogue/walkListings';
import type { DownloadAction } from '@/utils/download/walkStatus';

import { StatusPill } from './StatusPill';

const ACTION_ICONS: Record<DownloadAction, IconName> = {
  download: 'download',
  retry: 'refresh',
  update: 'update',
  cancel: 'close',
};

/** The pill on the seam between the banner and the card, with Cancel or Delete beside it. */
export function WalkDownloadControl({ listing }: { listing: WalkListing }): ReactElement {
  const { t } = useTranslation();
  const { floatingShadow } = useTheme();
  const { haptics } = useServices();
  const { startDownload, cancelDownload } = useWalkLibrary();
  const { entry, installedWalk, details } = listing;
  const { walkId } = details;
  const { action } = useWalkStatus(walkId);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <View style={styles.row}>
      {action === 'cancel' && (
        <IconButton
          variant="floating"
          icon={ACTION_ICONS.cancel}
          label={t('download.action.cancel')}
          onPress={() => cancelDownload(walkId)}
        />
      )}
      {action !== 'cancel' && installedWalk && (
        <IconButton
          variant="floating"
          icon="trash-can-outline"
          label={t('walk.delete.label')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      )}
      {entry && action && action !== 'cancel' ? (
        <Button
          icon={ACTION_ICONS[action]}
          label={t(`download.action.${action}`)}
          onPress={() => {
            haptics.playFeedback('light');
            startDownload(entry);
          }}
          style={[styles.button, { boxShadow: floatingShadow }]}
        />
      ) : (
        <StatusPill walkId={walkId} />
      )}
      {isDeleteDialogOpen && (
        <DeleteWalkDialog walkId={walkId} onClose={() => setIsDeleteDialogOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.sm },
  button: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, paddingRight: 20 },
});
