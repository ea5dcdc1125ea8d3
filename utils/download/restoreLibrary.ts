import { listLocalWalks, saveFailedWalk } from '@/services/database/walkRepository';
import type { FileStore } from '@/services/FileStore';
import { DATA_FILES } from '@/utils/walkPackage/packageLayout';

import type { LibraryState } from './libraryStore';
import type { DownloadJob, FailureReason, InstalledWalk, InstallServices } from './types';
import { discardPath, STAGING_DIRECTORY, WALKS_DIRECTORY } from './walkFiles';

const DATA_FILE_NAMES = Object.values(DATA_FILES);

/** Looks at direct children only, so that the launch costs one listing for each walk. */
async function listMissingNames(
  fileStore: FileStore,
  { directory, childNames }: InstalledWalk,
): Promise<string[]> {
  try {
    const presentNames = await fileStore.listDirectory(directory);
    return childNames.filter((name) => !presentNames.includes(name));
  } catch {
    // A read error proves nothing, and a walker without signal could not download the walk again.
    return [];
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
 * Launch recovery: fails the installs that a kill interrupted and the walks that lost a data file,
 * and removes every file that no row refers to. Rejects only when the database cannot be read.
 */
export async function restoreLibrary({
  database,
  fileStore,
}: InstallServices): Promise<
  Pick<LibraryState, 'installedWalks' | 'incompleteDirectories' | 'jobs'>
> {
  const installedWalks: InstalledWalk[] = [];
  const incompleteDirectories: string[] = [];
  const jobs = new Map<string, DownloadJob>();

  async function failWalk(walkId: string, failureReason: FailureReason): Promise<void> {
    jobs.set(walkId, { phase: 'failed', failureReason });
    // A full disk must not stop the launch, and the next launch reaches the same result.
    await saveFailedWalk(database, walkId, failureReason).catch(() => undefined);
  }

  async function restoreWalk(installedWalk: InstalledWalk): Promise<void> {
    const missingNames = await listMissingNames(fileStore, installedWalk);
    if (missingNames.some((name) => DATA_FILE_NAMES.includes(name))) {
      return failWalk(installedWalk.walkId, 'filesMissing');
    }
    // The route still opens without its tiles or photos, which may be all that a walker has.
    installedWalks.push(installedWalk);
    if (missingNames.length > 0) incompleteDirectories.push(installedWalk.directory);
  }

  for (const localWalk of await listLocalWalks(database)) {
    if (localWalk.status === 'downloading') {
      await failWalk(localWalk.walkId, 'interrupted');
    } else if (localWalk.status === 'failed') {
      await failWalk(localWalk.walkId, localWalk.failureReason);
    } else {
      await restoreWalk(localWalk.installedWalk);
    }
  }
  await removeOrphans(fileStore, installedWalks);
  return { installedWalks, incompleteDirectories, jobs };
}
