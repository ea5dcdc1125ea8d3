import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '@/app/routes';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { WalkContentBoundary } from '@/components/walk/WalkContentBoundary';
import { usePositionStore } from '@/context/position/PositionContext';
import { useDraftManager } from '@/context/reports/ReportsProvider';
import { useShowToast } from '@/context/toast/ToastProvider';
import { createDraft, isBlankDraft } from '@/utils/report/draft';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { ReportForm } from './ReportForm';

export function ReportScreen(props: StackRoutes['Report']): ReactElement {
  return 'draftId' in props ? (
    <SavedReport draftId={props.draftId} />
  ) : (
    <WalkContentBoundary walkId={props.walkId}>
      {(walk) => <NewReport walk={walk} />}
    </WalkContentBoundary>
  );
}

/** Reads the position once, so that the location does not follow the walker. */
function NewReport({ walk }: { walk: WalkContent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { store } = useDraftManager();
  const { stateStore } = usePositionStore();
  const [draft] = useState(() => createDraft(walk, stateStore.getState()));

  // The map's Report button always opens an empty form, so the user is told where this one went.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { drafts, unsavedDraftIds } = store.getState();
        const keptDraft = drafts.find(({ id }) => id === draft.id);
        if (!keptDraft || isBlankDraft(keptDraft) || unsavedDraftIds.includes(draft.id)) return;
        showToast({ icon: 'content-save-outline', message: t('report.kept') });
      }),
    [draft.id, navigation, showToast, store, t],
  );

  return <ReportForm initialDraft={draft} />;
}

/** Reads the draft once, so that the form stays while the screen closes after a deletion. */
function SavedReport({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation();
  const { store } = useDraftManager();
  const [draft] = useState(() => store.getState().drafts.find(({ id }) => id === draftId));
  if (draft) return <ReportForm initialDraft={draft} />;
  return (
    <Screen>
      <ScreenHeader title={t('report.title')} />
      <StateMessage
        icon="email-check-outline"
        title={t('report.missing.title')}
        message={t('report.missing.message')}
      />
    </Screen>
  );
}
