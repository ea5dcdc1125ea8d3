import { listLocalWalks } from '@/services/database/walkRepository';
import { startLoopbackNetwork } from '@/test/fakes/loopbackNetwork';
import type { HostResponse } from '@/test/fakes/testHost';
import {
  createLibraryHarness,
  getExpectedFileSizes,
  getFileSizes,
  type LibraryHarness,
} from '@/test/faults/libraryHarness';
import { installWalk } from '@/utils/download/installWalk';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';
import { MAX_UNPACKED_BYTES } from '@/utils/walkPackage/packageLimits';

let harness: LibraryHarness;
let entry: CatalogueEntry;

beforeEach(async () => {
  harness = await createLibraryHarness();
  entry = harness.publishWalk();
});

test('stores every entry of the archive and nothing else', async () => {
  const installedWalk = await installWalk(harness.services, entry);

  expect(getFileSizes(harness)).toEqual(getExpectedFileSizes([installedWalk]));
});

test('bytesOnDisk is the size of the stored files', async () => {
  const { bytesOnDisk } = await installWalk(harness.services, entry);

  expect(bytesOnDisk).toBe(harness.fileStore.getUsedBytes());
});

test('the stored row contains no absolute path', async () => {
  await installWalk(harness.services, entry);

  const rows = await listLocalWalks(harness.services.database);

  expect(rows).toMatchObject([{ status: 'downloaded' }]);
  expect(JSON.stringify(rows)).not.toContain(harness.fileStore.rootUri);
});

describe('storage', () => {
  const NOT_ENOUGH_STORAGE = { failureReason: 'notEnoughStorage' };

  test('1.19 times the package is refused before any request', async () => {
    harness.fileStore.capacityBytes = 1.19 * entry.packageBytes;

    await expect(installWalk(harness.services, entry)).rejects.toMatchObject(NOT_ENOUGH_STORAGE);
    expect(harness.host.requestedUrls).toEqual([]);
  });

  test('1.2 times the package starts the download', async () => {
    harness.fileStore.capacityBytes = 1.2 * entry.packageBytes;

    await installWalk(harness.services, entry).catch(() => undefined);

    expect(harness.host.requestedUrls).toHaveLength(1);
  });

  test('space is checked again before unpacking', async () => {
    harness.fileStore.capacityBytes = entry.packageBytes + entry.unpackedBytes - 1;
    const openReader = jest.spyOn(harness.fileStore, 'openReader');

    await expect(installWalk(harness.services, entry)).rejects.toMatchObject(NOT_ENOUGH_STORAGE);
    expect(openReader).not.toHaveBeenCalled();
  });

  test.each(['downloading', 'unpacking'])(
    'a disk that fills while %s gives the same reason and leaves no file',
    async (phase) => {
      const { fileStore } = harness;
      const { openWriter } = fileStore;
      const directory = phase === 'downloading' ? 'staging/' : 'walks/';
      fileStore.openWriter = (path) => {
        if (path.startsWith(directory)) fileStore.capacityBytes = fileStore.getUsedBytes();
        return openWriter(path);
      };

      await expect(installWalk(harness.services, entry)).rejects.toMatchObject(NOT_ENOUGH_STORAGE);
      expect(harness.listFiles()).toEqual([]);
    },
  );
});

test.each([
  [
    'a packageUrl on another origin',
    { packageUrl: 'https://other.example/a.zip' },
    'crossOriginUrl',
  ],
  ['over 1 GB unpacked', { unpackedBytes: MAX_UNPACKED_BYTES + 1 }, 'invalidPackage'],
])('%s is refused before any request', async (_, change, failureReason) => {
  await expect(installWalk(harness.services, { ...entry, ...change })).rejects.toMatchObject({
    failureReason,
  });
  expect(harness.host.requestedUrls).toEqual([]);
});

describe('over HTTP', () => {
  async function installOverHttp() {
    const network = await startLoopbackNetwork(harness.host, harness.fileStore);
    return installWalk({ ...harness.services, ...network }, entry).finally(network.close);
  }

  test('a complete response installs', async () => {
    await expect(installOverHttp()).resolves.toMatchObject({ installedVersion: 1 });
  });

  test.each<[string, (archive: Uint8Array) => Partial<HostResponse>, string]>([
    ['status 404', () => ({ status: 404 }), 'transferFailed'],
    ['status 503', () => ({ status: 503 }), 'transferFailed'],
    ['a cut connection', () => ({ interruption: { kind: 'cut', atRatio: 0.5 } }), 'transferFailed'],
    ['status 200 with HTML', () => ({ body: '<html>Sign in</html>' }), 'invalidPackage'],
    ['a truncated body', (archive) => ({ body: archive.subarray(0, -1) }), 'invalidPackage'],
    [
      'an oversized body',
      (archive) => ({ body: Buffer.concat([archive, archive]) }),
      'invalidPackage',
    ],
    [
      'one flipped byte',
      (archive) => ({ body: archive.map((byte, index) => (index === 20_000 ? byte ^ 1 : byte)) }),
      'invalidPackage',
    ],
  ])('%s fails and leaves no file', async (_, createResponse, failureReason) => {
    const { archives, overrides } = harness.host;
    overrides.set(entry.packageUrl, createResponse(archives.get(entry.packageUrl)!));

    await expect(installOverHttp()).rejects.toMatchObject({ failureReason });
    expect(harness.listFiles()).toEqual([]);
  });
});
