import { useServices } from '@/context/services/ServicesContext';
import { useInstalledWalk } from '@/hooks/walks/useInstalledWalks';
import { loadWalkContent } from '@/utils/walkPackage/loadWalkContent';

import { useOpenSessionWalkId } from './useOpenSession';

/**
 * Returns a function that finishes the open session, and rejects when the write fails. Call it
 * before deleting the session's walk, whose geology gives the rocks crossed.
 */
export function useFinishSession(): () => Promise<void> {
  const { fileStore, recorder } = useServices();
  const directory = useInstalledWalk(useOpenSessionWalkId())?.directory;

  return async () => {
    // A walk whose files have gone must not keep its session open.
    const walk = directory ? await loadWalkContent(fileStore, directory).catch(() => null) : null;
    await recorder.finishSession(walk?.rockUnits ?? []);
  };
}
