import type { FileStore } from '@/services/FileStore';
import type { Unsubscribe } from '@/services/types';
import { loadWalkContent } from '@/utils/walkPackage/loadWalkContent';

import { findInstalledWalk, replaceMapValue, type LibraryStore } from './libraryStore';
import type { InstalledWalk, WalkContentState } from './types';
import { discardPath } from './walkFiles';

interface OpenWalk {
  /** The version in use, which is older than the installed one after an update. */
  directory: string;
  referenceCount: number;
}

export interface ContentCache {
  /** Loads an installed walk into `contents`, and keeps its files until the last caller releases. */
  openWalk(walkId: string): Unsubscribe;
  /** Removes the files of a version that an update replaced, now or when the walk is closed. */
  discardReplacedWalk(replacedWalk: InstalledWalk): Promise<void>;
  /** Removes the files of a deleted walk, even while it is open. */
  discardDeletedWalk(deletedWalk: InstalledWalk): Promise<void>;
}

export function createContentCache(fileStore: FileStore, store: LibraryStore): ContentCache {
  const openWalks = new Map<string, OpenWalk>();

  function setContent(walkId: string, content: WalkContentState | undefined): void {
    store.setState(({ contents }) => ({ contents: replaceMapValue(contents, walkId, content) }));
  }

  async function loadContent(walkId: string, openedWalk: OpenWalk): Promise<void> {
    const { directory } = openedWalk;
    setContent(walkId, { status: 'loading' });
    const content = await loadWalkContent(fileStore, directory).then(
      (walk): WalkContentState => ({ status: 'ready', walk }),
      (): WalkContentState => ({ status: 'missing' }),
    );
    const isCurrent = openWalks.get(walkId) === openedWalk && openedWalk.directory === directory;
    if (isCurrent) setContent(walkId, content);
  }

  async function closeWalk(walkId: string): Promise<void> {
    const directory = openWalks.get(walkId)?.directory;
    openWalks.delete(walkId);
    setContent(walkId, undefined);
    if (directory && directory !== findInstalledWalk(store.getState(), walkId)?.directory) {
      await discardPath(fileStore, directory);
    }
  }

  function openWalk(walkId: string): Unsubscribe {
    const installedWalk = findInstalledWalk(store.getState(), walkId);
    if (!installedWalk) return () => undefined;

    const { directory } = installedWalk;
    const openedWalk = openWalks.get(walkId) ?? { directory, referenceCount: 0 };
    openWalks.set(walkId, openedWalk);
    openedWalk.referenceCount++;
    if (openedWalk.referenceCount === 1) void loadContent(walkId, openedWalk);

    return () => {
      openedWalk.referenceCount--;
      const isUnused = openedWalk.referenceCount === 0 && openWalks.get(walkId) === openedWalk;
      if (isUnused) void closeWalk(walkId);
    };
  }

  async function discardReplacedWalk({ walkId, directory }: InstalledWalk): Promise<void> {
    const state = store.getState();
    const openedWalk = openWalks.get(walkId);
    const installedWalk = findInstalledWalk(state, walkId);
    if (installedWalk && openedWalk?.directory === directory) {
      const isComplete = !state.incompleteDirectories.includes(directory);
      if (isComplete && state.contents.get(walkId)?.status === 'ready') return;
      // The old copy is still loading or has lost files, so the callers move to the new one.
      openedWalk.directory = installedWalk.directory;
      void loadContent(walkId, openedWalk);
    }
    await discardPath(fileStore, directory);
  }

  async function discardDeletedWalk({ walkId, directory }: InstalledWalk): Promise<void> {
    await closeWalk(walkId);
    await discardPath(fileStore, directory);
  }

  return { openWalk, discardReplacedWalk, discardDeletedWalk };
}
