import type { FileStore } from '@/services/FileStore';
import { createId } from '@/utils/id/createId';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

export const WALKS_DIRECTORY = 'walks';
export const STAGING_DIRECTORY = 'staging';

export interface InstallPaths {
  archivePath: string;
  directory: string;
}

/** The paths are unique, so that downloading the same version again never touches the old copy. */
export function createInstallPaths({
  walkId,
  version,
}: Pick<WalkDetails, 'walkId' | 'version'>): InstallPaths {
  const name = `${walkId}-v${version}-${createId()}`;
  return {
    archivePath: `${STAGING_DIRECTORY}/${name}.zip`,
    directory: `${WALKS_DIRECTORY}/${name}`,
  };
}

/** Never rejects: whatever cannot be removed now is an orphan, which the next launch removes. */
export async function discardPath(fileStore: FileStore, path: string): Promise<void> {
  await fileStore.remove(path).catch(() => undefined);
}
