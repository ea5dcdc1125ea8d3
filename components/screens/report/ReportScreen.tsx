import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '@/app/routes';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { WalkContentBoundary } from '@/components/walk/WalkContentBoundary';
import { usePositionStore } from '@/context/position/PositionContext';
import { useDraftManager } from '@/context/reports/ReportsProvider';
import { createDraft } from '@/utils/report/draft';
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
  const { stateStore } = usePositionStore();
  const [draft] = useState(() => createDraft(walk, stateStore.getState()));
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
