import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { normalizeName } from '../formats/fields';
import type { IssueLog } from '../IssueLog';

/** Ignores the extension, case, punctuation and a plural s. */
function getNameStem(fileName: string): string {
  return normalizeName(fileName.split('.')[0]).replace(/s$/, '');
}

/**
 * A missing optional file is no error, so one saved as Waypoints.xlsx or terrain.tiff would
 * otherwise be left out in silence.
 */
export async function warnAboutMisnamedFiles(
  directory: string,
  optionalNames: string[],
  log: IssueLog,
): Promise<void> {
  const entries = await readdir(directory, { withFileTypes: true });
  const fileNames = entries.filter((entry) => !entry.isDirectory()).map(({ name }) => name);
  for (const expectedName of optionalNames.filter((name) => !existsSync(join(directory, name)))) {
    const similarName = fileNames.find((name) => getNameStem(name) === getNameStem(expectedName));
    if (similarName) {
      log.addWarning(
        { path: join(directory, similarName) },
        `The file is ignored. To use it, export or rename it as ${expectedName}.`,
      );
    }
  }
}
