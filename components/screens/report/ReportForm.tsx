import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { useDraftManager } from '@/context/reports/ReportsProvider';
import { useServices } from '@/context/services/ServicesContext';
import { useDraftState } from '@/hooks/report/useDraftState';
import { useSendFlow } from '@/hooks/report/useSendFlow';
import { isBlankDraft, type DraftLocation, type ProblemDraft } from '@/utils/report/draft';
import { validateDraft } from '@/utils/report/validation';

import { DeleteDraftDialog } from './DeleteDraftDialog';
import { LocationEditor } from './LocationEditor';
import { ReportFields, type ReportFieldsHandle } from './ReportFields';
import { SendPromptDialog } from './SendPromptDialog';

/** Each edit is written at once, so leaving the screen needs no question. */
export function ReportForm({ initialDraft }: { initialDraft: ProblemDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { updateDraft } = useDraftManager();
  const draft =
    useDraftState(({ drafts }) => drafts.find(({ id }) => id === initialDraft.id)) ?? initialDraft;
  const isUnsaved = useDraftState(({ unsavedDraftIds }) => unsavedDraftIds.includes(draft.id));
  const sendFlow = useSendFlow(draft, navigation.goBack);
  const fieldsRef = useRef<ReportFieldsHandle>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isAdjustingLocation, setIsAdjustingLocation] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const errors = validateDraft(draft);

  function submitForm(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (errors.length === 0) {
      sendFlow.composeMail();
    } else {
      haptics.playFeedback('warning');
      fieldsRef.current?.scrollToError(errors[0]);
    }
  }

  function openLocationEditor(): void {
    Keyboard.dismiss();
    setIsAdjustingLocation(true);
  }

  function applyLocation(location: DraftLocation): void {
    setIsAdjustingLocation(false);
    void updateDraft(draft, location);
  }

  return (
    <>
      <View aria-hidden={isAdjustingLocation} style={styles.fill}>
        <Screen>
          <ScreenHeader title={t('report.title')} subtitle={draft.walkTitle} />
          {isUnsaved && (
            <Banner
              icon="content-save-alert-outline"
              tone="danger"
              title={t('report.saveFailed.title')}
              message={t('report.saveFailed.message')}
              action={{ label: t('common.retry'), onPress: () => updateDraft(draft, {}) }}
              style={styles.banner}
            />
          )}
          <ReportFields
            ref={fieldsRef}
            draft={draft}
            errors={errors.filter((error) => hasSubmitted || error === 'textTooLong')}
            onAdjustLocation={openLocationEditor}
          />
          <BottomBar>
            {!isBlankDraft(draft) && !draft.isAwaitingPhoto && (
              <IconButton
                icon="trash-can-outline"
                label={t('report.delete')}
                onPress={() => setIsConfirmingDelete(true)}
              />
            )}
            <Button
              icon="email-outline"
              label={t('report.send')}
              isBusy={sendFlow.isBusy || draft.isAwaitingPhoto}
              onPress={submitForm}
              style={styles.fill}
            />
          </BottomBar>
        </Screen>
      </View>
      {isAdjustingLocation && (
        <View style={StyleSheet.absoluteFill}>
          <LocationEditor
            draft={draft}
            onConfirm={applyLocation}
            onCancel={() => setIsAdjustingLocation(false)}
          />
        </View>
      )}
      <SendPromptDialog flow={sendFlow} address={draft.reportEmail} />
      {isConfirmingDelete && (
        <DeleteDraftDialog
          draftId={draft.id}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
