import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRecorderState } from '@/hooks/recording/useRecorderState';
import { useRecordFlow } from '@/hooks/recording/useRecordFlow';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { RecordPill } from './RecordPill';
import { RecordPromptDialog } from './RecordPromptDialog';
import { SessionControls } from './SessionControls';
import { UnsavedTrackBanner } from './UnsavedTrackBanner';

/** The recording controls of a walk's map, with their dialogs. The caller positions it. */
export function RecordControl({ walk }: { walk: WalkContent }): ReactElement {
  const { t } = useTranslation();
  const { details } = walk.manifest;
  const flow = useRecordFlow({ walkId: details.walkId, walkTitle: details.title });
  const hasUnsavedChanges = useRecorderState((state) => state.hasUnsavedChanges);
  const session = useRecorderState((state) =>
    state.session?.walkId === details.walkId ? state.session : null,
  );

  return (
    <View style={styles.container}>
      {hasUnsavedChanges && <UnsavedTrackBanner />}
      <View style={styles.controls}>
        {session ? (
          <SessionControls session={session} onResume={flow.requestRecording} />
        ) : (
          <RecordPill
            icon="record-circle-outline"
            label={t('recording.record')}
            title={t('recording.record')}
            isFilled
            onPress={flow.requestRecording}
          />
        )}
      </View>
      <RecordPromptDialog flow={flow} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
