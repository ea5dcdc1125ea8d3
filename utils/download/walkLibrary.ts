import { deleteLocalWalk } from '@/services/database/walkRepository';

import { createContentCache, type ContentCache } from './contentCache';
import { createDownloadQueue, type DownloadQueue } from './downloadQueue';
import { createLibraryStore, findInstalledWalk, type LibraryStore } from './libraryStore';
import { restoreLibrary } from './restoreLibrary';
import type { DownloadServices, InstalledWalk } from './types';

/** The walks on this phone and the jobs that add to them. */
export interface WalkLibrary extends DownloadQueue, Pick<ContentCache, 'openWalk'> {
  store: LibraryStore;
  /** Keeps the walk's sessions and drafts. After a rejection the walk is still installed. */
  deleteWalk(walkId: string): Promise<void>;
}

/** Runs launch recovery first, so that no download can race with its clean-up. */
export async function loadWalkLibrary(services: DownloadServices): Promise<WalkLibrary> {
  const store = createLibraryStore();
  store.setState(await restoreLibrary(services));
  const contentCache = createContentCache(services.fileStore, store);
  const downloadQueue = createDownloadQueue(services, store, addInstalledWalk);

  function listOtherWalks(walkId: string): InstalledWalk[] {
    return store.getState().installedWalks.filter((walk) => walk.walkId !== walkId);
  }

  async function addInstalledWalk(installedWalk: InstalledWalk): Promise<void> {
    const replacedWalk = findInstalledWalk(store.getState(), installedWalk.walkId);
    store.setState({ installedWalks: [...listOtherWalks(installedWalk.walkId), installedWalk] });
    if (replacedWalk) await contentCache.discardReplacedWalk(replacedWalk);
  }

  async function deleteWalk(walkId: string): Promise<void> {
    await downloadQueue.cancelDownload(walkId);
    const deletedWalk = findInstalledWalk(store.getState(), walkId);
    if (!deletedWalk) return;
    // The row goes first: a kill then leaves orphan files, never a walk with files missing.
    await deleteLocalWalk(services.database, walkId);
    store.setState({ installedWalks: listOtherWalks(walkId) });
    await contentCache.discardDeletedWalk(deletedWalk);
  }

  return { ...downloadQueue, store, deleteWalk, openWalk: contentCache.openWalk };
}
