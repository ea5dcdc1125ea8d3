import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Banner } from '@/components/feedback/Banner';
import { ImageViewer } from '@/components/modals/ImageViewer';
import { SectionHeading } from '@/components/text/SectionHeading';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDraftManager } from '@/context/reports/ReportsProvider';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import type { PhotoSource } from '@/services/PhotoPicker';
import type { ProblemDraft } from '@/utils/report/draft';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' } as const;

export function PhotoField({ draft }: { draft: ProblemDraft }): ReactElement {
  const { t } = useTranslation();
  const { appLifecycle, fileStore } = useServices();
  const { pickPhoto, updateDraft } = useDraftManager();
  const showToast = useShowToast();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const uri = draft.photoPath ? fileStore.getFileUri(draft.photoPath) : null;

  function showFailure(): void {
    showToast({ icon: 'alert-circle-outline', message: t('report.photo.failed') });
  }

  function addPhoto(source: PhotoSource): void {
    pickPhoto(draft, source).then(
      (status) => setDeniedSource(status === 'denied' ? source : null),
      showFailure,
    );
  }

  return (
    <>
      <SectionHeading title={t('report.photo.heading')} detail={t('report.photo.optional')} />
      {uri ? (
        <View>
          <TouchTarget aria-label={t('report.photo.enlarge')} onPress={() => setIsEnlarged(true)}>
            <Image source={{ uri }} cachePolicy="memory" style={styles.photo} />
          </TouchTarget>
          <IconButton
            icon="close"
            label={t('report.photo.remove')}
            variant="floating"
            onPress={() => updateDraft(draft, { photoPath: null })}
            style={styles.removeButton}
          />
          {isEnlarged && <ImageViewer uri={uri} onClose={() => setIsEnlarged(false)} />}
        </View>
      ) : (
        <View style={styles.sources}>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              variant="secondary"
              icon={SOURCE_ICONS[source]}
              label={t(`report.photo.${source}`)}
              isDisabled={draft.isAwaitingPhoto}
              onPress={() => addPhoto(source)}
              style={styles.sourceButton}
            />
          ))}
        </View>
      )}
      {deniedSource && (
        <Banner
          icon="camera-off-outline"
          tone="accent"
          title={t(`report.photo.${deniedSource}Denied`)}
          action={{
            label: t('common.openSettings'),
            onPress: () => appLifecycle.openSystemSettings().catch(showFailure),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.md },
  removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  sourceButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
