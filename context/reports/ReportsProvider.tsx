import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useServices } from '@/context/services/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { createDraftRepository } from '@/services/database/draftRepository';
import { createDraftManager, type DraftManager } from '@/utils/report/draftManager';

const DraftManagerContext = createContext<DraftManager | null>(null);

export function ReportsProvider({ children }: PropsWithChildren): ReactElement {
  const { database, fileStore, photoPicker } = useServices();
  const [draftManager] = useState(() =>
    createDraftManager({
      draftRepository: createDraftRepository(database),
      fileStore,
      photoPicker,
    }),
  );

  useEffect(() => {
    void draftManager.loadDrafts();
  }, [draftManager]);

  return <DraftManagerContext value={draftManager}>{children}</DraftManagerContext>;
}

export function useDraftManager(): DraftManager {
  return useRequiredContext(DraftManagerContext, 'ReportsProvider');
}
