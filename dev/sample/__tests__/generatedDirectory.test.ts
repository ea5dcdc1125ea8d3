import { mkdir, mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  hashDirectories,
  refreshGeneratedDirectory,
  type SampleDirectories,
} from '../generatedDirectory';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'sample-'));
});
afterEach(() => rm(directory, { recursive: true }));

const createGenerator = (content: string) =>
  jest.fn(async ({ sourceDirectory, catalogueDirectory }: SampleDirectories) => {
    await mkdir(sourceDirectory);
    await mkdir(catalogueDirectory);
    await writeFile(join(catalogueDirectory, 'catalogue.json'), content);
  });

const failAfterWriting = async (directories: SampleDirectories) => {
  await createGenerator('partial')(directories);
  throw new Error('interrupted');
};

const readCatalogue = () => readFile(join(directory, 'catalogue', 'catalogue.json'), 'utf8');

describe('refreshGeneratedDirectory', () => {
  beforeEach(() => refreshGeneratedDirectory(directory, 'first hash', createGenerator('first')));

  it('does not generate again for the same hash', async () => {
    const generate = createGenerator('second');
    await refreshGeneratedDirectory(directory, 'first hash', generate);
    expect(generate).not.toHaveBeenCalled();
  });

  it('replaces the catalogue for another hash', async () => {
    await refreshGeneratedDirectory(directory, 'second hash', createGenerator('second'));
    expect(await readCatalogue()).toBe('second');
  });

  it('keeps the previous catalogue when generation fails', async () => {
    await expect(
      refreshGeneratedDirectory(directory, 'second hash', failAfterWriting),
    ).rejects.toThrow('interrupted');
    expect(await readCatalogue()).toBe('first');
  });

  it('generates again after a failed run', async () => {
    await refreshGeneratedDirectory(directory, 'second hash', failAfterWriting).catch(() => {});
    await refreshGeneratedDirectory(directory, 'second hash', createGenerator('second'));
    expect(await readCatalogue()).toBe('second');
  });

  it('removes an abandoned work directory but not that of a concurrent run', async () => {
    await mkdir(join(directory, 'work-abandoned'));
    await utimes(join(directory, 'work-abandoned'), 0, 0);
    await mkdir(join(directory, 'work-concurrent'));
    await refreshGeneratedDirectory(directory, 'second hash', createGenerator('second'));
    expect((await readdir(directory)).sort()).toEqual(['catalogue', 'source', 'work-concurrent']);
  });
});

describe('hashDirectories', () => {
  const hashAfterWriting = async (path: string, content: string) => {
    await mkdir(join(directory, 'code', '__tests__'), { recursive: true });
    await writeFile(join(directory, 'code', path), content);
    return hashDirectories(directory, ['code']);
  };

  it('changes when a source file changes', async () => {
    expect(await hashAfterWriting('a.ts', '1')).not.toBe(await hashAfterWriting('a.ts', '2'));
  });

  it('ignores tests', async () => {
    expect(await hashAfterWriting('a.ts', '1')).toBe(await hashAfterWriting('__tests__/a.ts', '1'));
  });
});
