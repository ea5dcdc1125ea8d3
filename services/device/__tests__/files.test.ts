import { File, Paths } from 'expo-file-system';

import { fileStore } from '../fileStore';
import { packageDownloader } from '../packageDownloader';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fakeExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 1234 }));

async function writeText(path, ...chunks) {
  const writer = await fileStore.openWriter(path);
  for (const chunk of chunks) await writer.write(Buffer.from(chunk));
  await writer.close();
}

test('a writer creates the parent directories and appends its chunks', async () => {
  await writeText('walks/a/route.json', '[1,', '2]');
  expect(await fileStore.readText('walks/a/route.json')).toBe('[1,2]');
});

test('a writer truncates an existing file', async () => {
  await writeText('note.txt', 'a longer text');
  await writeText('note.txt', 'short');
  expect(await fileStore.readText('note.txt')).toBe('short');
});

test('a reader ends with an empty chunk', async () => {
  await writeText('digits.txt', '12345');
  const reader = await fileStore.openReader('digits.txt');
  const chunks = [await reader.read(4), await reader.read(4), await reader.read(4)];
  await reader.close();
  expect(chunks.map((chunk) => chunk.length)).toEqual([4, 1, 0]);
});

test('the size of an absent file is null and not 0', async () => {
  expect(await fileStore.getFileSize('absent.txt')).toBeNull();
});

test('a failed MD5 rejects', async () => {
  await expect(fileStore.calculateMd5('absent.zip')).rejects.toThrow('absent.zip');
});

test('an absent directory lists as empty', async () => {
  expect(await fileStore.listDirectory('absent')).toEqual([]);
});

test('remove takes a file, a directory or an absent path', async () => {
  await writeText('staging/a.zip', 'a');
  await writeText('staging/b/c.json', 'c');
  await writeText('staging/kept.zip', 'd');
  for (const path of ['staging/a.zip', 'staging/b', 'staging/absent']) await fileStore.remove(path);
  expect(await fileStore.listDirectory('staging')).toEqual(['kept.zip']);
});

test('importFile moves a file into a new directory', async () => {
  await writeText('picked.jpg', 'photo');
  await fileStore.importFile(fileStore.getFileUri('picked.jpg'), 'drafts/1/photo.jpg');
  expect(await fileStore.getFileSize('drafts/1/photo.jpg')).toBe(5);
  expect(await fileStore.getFileSize('picked.jpg')).toBeNull();
});

test('a directory URI has no trailing slash', () => {
  expect(fileStore.getDirectoryUri('walks/a')).toBe(`${Paths.document.uri}walks/a`);
});

test('free space comes from the call that counts purgeable space', async () => {
  expect(await fileStore.getFreeBytes()).toBe(1234);
});

test('a download goes into an existing directory, with its abort signal and progress', async () => {
  const { signal } = new AbortController();
  const onProgress = jest.fn();

  await packageDownloader.downloadFile({
    url: 'https://walks.example/a.zip',
    path: 'downloads/a.zip',
    signal,
    onProgress,
  });
  const [url, destination, options] = File.downloadFileAsync.mock.lastCall;
  options.onProgress({ bytesWritten: 40, totalBytes: -1 });

  expect([url, destination.parentDirectory.exists, options.signal]).toEqual([
    'https://walks.example/a.zip',
    true,
    signal,
  ]);
  expect(onProgress).toHaveBeenCalledWith(40);
});
