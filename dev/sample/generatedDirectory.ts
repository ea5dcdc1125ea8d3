import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

export interface SampleDirectories {
  sourceDirectory: string;
  catalogueDirectory: string;
}

/** It is inside the catalogue directory, so one rename installs both. */
const HASH_FILE = '.generator-hash';
const WORK_DIRECTORY_PREFIX = 'work-';
/** Long enough that a concurrent run's work directory is never taken for an abandoned one. */
const WORK_DIRECTORY_MAX_AGE_MS = 60 * 60 * 1000;

/** A hash of the names and contents of the files in `directories`, apart from tests. */
export async function hashDirectories(
  rootDirectory: string,
  directories: string[],
): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of directories) {
    const entries = await readdir(join(rootDirectory, directory), {
      recursive: true,
      withFileTypes: true,
    });
    const paths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => relative(rootDirectory, join(entry.parentPath, entry.name)))
      .filter((path) => !path.includes('__tests__'))
      .sort();
    for (const path of paths) {
      hash.update(`${path}\0`).update(await readFile(join(rootDirectory, path)));
    }
  }
  return hash.digest('hex');
}

/**
 * Runs `generate` unless `generatedDirectory` already holds its output for `generatorHash`. It
 * writes to empty directories, which replace the previous ones only when it has succeeded.
 */
export async function refreshGeneratedDirectory(
  generatedDirectory: string,
  generatorHash: string,
  generate: (directories: SampleDirectories) => Promise<void>,
): Promise<SampleDirectories> {
  const current = getSampleDirectories(generatedDirectory);
  const hashPath = join(current.catalogueDirectory, HASH_FILE);
  if (existsSync(hashPath) && (await readFile(hashPath, 'utf8')) === generatorHash) return current;

  await mkdir(generatedDirectory, { recursive: true });
  await removeAbandonedWorkDirectories(generatedDirectory);
  const workDirectory = await mkdtemp(join(generatedDirectory, WORK_DIRECTORY_PREFIX));
  try {
    const next = getSampleDirectories(workDirectory);
    await generate(next);
    await writeFile(join(next.catalogueDirectory, HASH_FILE), generatorHash);
    await replaceDirectory(current.sourceDirectory, next.sourceDirectory);
    await replaceDirectory(current.catalogueDirectory, next.catalogueDirectory);
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
  return current;
}

function getSampleDirectories(parentDirectory: string): SampleDirectories {
  return {
    sourceDirectory: join(parentDirectory, 'source'),
    catalogueDirectory: join(parentDirectory, 'catalogue'),
  };
}

/** Moves the previous directory beside `replacement`, which is quicker than deleting it. */
async function replaceDirectory(target: string, replacement: string): Promise<void> {
  if (existsSync(target)) await rename(target, `${replacement}-previous`);
  await rename(replacement, target);
}

async function removeAbandonedWorkDirectories(generatedDirectory: string): Promise<void> {
  const names = await readdir(generatedDirectory);
  for (const name of names.filter((name) => name.startsWith(WORK_DIRECTORY_PREFIX))) {
    const path = join(generatedDirectory, name);
    if (Date.now() - (await stat(path)).mtimeMs > WORK_DIRECTORY_MAX_AGE_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}
