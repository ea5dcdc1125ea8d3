import { listLocalWalks, saveFailedWalk } from '@/services/database/walkRepository';
import type { FileStore } from '@/services/FileStore';
import { DATA_FILES } from '@/utils/walkPackage/packageLayout';

import type { LibraryState } from './libraryStore';
import type { DownloadJob, FailureReason, InstalledWalk, InstallServices } from './types';
import { discardPath, STAGING_DIRECTORY, WALKS_DIRECTORY } from './walkFiles';

async function hasLostFiles(fileStore: FileStore, { directory }: InstalledWalk): Promise<boolean> {
  try {
    const fileNames = await fileStore.listDirectory(directory);
    return Object.values(DATA_FILES).some((fileName) => !fileNames.includes(fileName));
  } catch {
    // A read error proves nothing, and a walker without signal could not download the walk again.
    return false;
  }
}

async function removeOrphans(fileStore: FileStore, installedWalks: InstalledWalk[]): Promise<void> {
  await discardPath(fileStore, STAGING_DIRECTORY);
  const names = await fileStore.listDirectory(WALKS_DIRECTORY).catch(() => []);
  const orphanPaths = names
    .map((name) => `${WALKS_DIRECTORY}/${name}`)
    .filter((path) => !installedWalks.some((walk) => walk.directory === path));
  for (const path of orphanPaths) await discardPath(fileStore, path);
}

/**
 * Launch recovery: fails the installs that a kill interrupted and the walks whose files have gone,
 * and removes every file that no row refers to. Rejects only when the database cannot be read.
 */
export async function restoreLibrary({
  database,
  fileStore,
}: InstallServices): Promise<Pick<LibraryState, 'installedWalks' | 'jobs'>> {
  const installedWalks: InstalledWalk[] = [];
  const jobs = new Map<string, DownloadJob>();

  async function failWalk(walkId: string, failureReason: FailureReason): Promise<void> {
    jobs.set(walkId, { phase: 'failed', failureReason });
    // A full disk must not stop the launch, and the next launch reaches the same result.
    await saveFailedWalk(database, walkId, failureReason).catch(() => undefined);
  }

  for (const localWalk of await listLocalWalks(database)) {
    if (localWalk.status === 'downloading') {
      await failWalk(localWalk.walkId, 'interrupted');
    } else if (localWalk.status === 'failed') {
      await failWalk(localWalk.walkId, localWalk.failureReason);
    } else if (await hasLostFiles(fileStore, localWalk.installedWalk)) {
      await failWalk(localWalk.walkId, 'filesMissing');
    } else {
      installedWalks.push(localWalk.installedWalk);
    }
  }
  await removeOrphans(fileStore, installedWalks);
  return { installedWalks, jobs };
}
