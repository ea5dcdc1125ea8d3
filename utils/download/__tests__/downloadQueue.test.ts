import { listLocalWalks } from '@/services/database/walkRepository';
import type { DownloadRequest } from '@/services/PackageDownloader';
import {
  createLibraryHarness,
  flushPromises,
  getInstalledWalk,
  getJob,
  runDownload,
  WALK_ID,
  type LibraryHarness,
} from '@/test/faults/libraryHarness';
import type { WalkLibrary } from '@/utils/download/walkLibrary';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';

let harness: LibraryHarness;
let library: WalkLibrary;
let entry: CatalogueEntry;

async function getStoredStatus() {
  return (await listLocalWalks(harness.services.database))[0]?.status ?? 'notDownloaded';
}

async function startStalledDownload(stalledEntry = entry) {
  harness.stallPackage(stalledEntry);
  await runDownload(library, stalledEntry);
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createLibraryHarness();
  library = await harness.launchLibrary();
  entry = harness.publishWalk();
});
afterEach(() => jest.clearAllTimers());

describe('first install', () => {
  test('the job is queued, downloading, unpacking, then removed', async () => {
    const phases = new Set();
    library.store.subscribe(() => phases.add(getJob(library)?.phase));

    await runDownload(library, entry);

    expect([...phases]).toEqual(['queued', 'downloading', 'unpacking', undefined]);
  });

  test('the stored status is downloading during the transfer', async () => {
    await startStalledDownload();

    expect(await getStoredStatus()).toBe('downloading');
  });

  test('a response that stalls fails after 30 s and leaves no file', async () => {
    await startStalledDownload();

    await jest.advanceTimersByTimeAsync(29_999);
    expect(getJob(library)).toEqual({ phase: 'downloading' });
    await jest.advanceTimersByTimeAsync(1);

    expect(getJob(library)).toEqual({ phase: 'failed', failureReason: 'transferFailed' });
    expect(await getStoredStatus()).toBe('failed');
    expect(harness.listFiles()).toEqual([]);
  });

  test('progress restarts the stall timeout', async () => {
    const downloadFile = jest.spyOn(harness.services.packageDownloader, 'downloadFile');
    await startStalledDownload();
    const [request]: DownloadRequest[] = downloadFile.mock.calls[0];

    await jest.advanceTimersByTimeAsync(20_000);
    request.onProgress(entry.packageBytes / 2);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getJob(library)).toEqual({ phase: 'downloading' });
  });

  test('Cancel returns to not downloaded and leaves no file', async () => {
    await startStalledDownload();

    await library.cancelDownload(WALK_ID);

    expect(getJob(library)).toBeUndefined();
    expect(await getStoredStatus()).toBe('notDownloaded');
    expect(harness.listFiles()).toEqual([]);
  });

  test('Cancel while unpacking installs nothing', async () => {
    library.store.subscribe(() => {
      if (getJob(library)?.phase === 'unpacking') void library.cancelDownload(WALK_ID);
    });

    await runDownload(library, entry);

    expect(await getStoredStatus()).toBe('notDownloaded');
    expect(harness.listFiles()).toEqual([]);
  });

  test('the screen is kept awake only while a job runs', async () => {
    await startStalledDownload();
    expect(harness.device.getState().isScreenKeptAwake).toBe(true);

    await library.cancelDownload(WALK_ID);
    expect(harness.device.getState().isScreenKeptAwake).toBe(false);
  });
});

describe('several requests', () => {
  test('two requests for one walk make one job', async () => {
    library.startDownload(entry);
    await runDownload(library, entry);

    expect(harness.host.requestedUrls).toHaveLength(1);
  });

  test('a second walk is queued until the first has ended', async () => {
    await startStalledDownload();
    await runDownload(library, harness.publishWalk(1, 'other-walk'));
    expect(getJob(library, 'other-walk')).toEqual({ phase: 'queued' });

    await library.cancelDownload(WALK_ID);
    await flushPromises();

    expect(getInstalledWalk(library, 'other-walk')).toBeDefined();
  });
});

describe('update', () => {
  beforeEach(() => runDownload(library, entry));

  test.each([
    ['while it runs', async () => undefined],
    ['after a failure', () => jest.advanceTimersByTimeAsync(30_000)],
    ['after Cancel', () => library.cancelDownload(WALK_ID)],
    ['after a kill', () => harness.launchLibrary()],
  ])('version 1 stays downloaded %s', async (_, endUpdate) => {
    await startStalledDownload(harness.publishWalk(2));

    await endUpdate();

    expect(await listLocalWalks(harness.services.database)).toMatchObject([
      { status: 'downloaded', installedWalk: { installedVersion: 1 } },
    ]);
  });

  test('deleting the walk cancels its update', async () => {
    await startStalledDownload(harness.publishWalk(2));

    await library.deleteWalk(WALK_ID);

    expect(getJob(library)).toBeUndefined();
    expect(harness.listFiles()).toEqual([]);
  });
});

describe('Wi-Fi only', () => {
  const WAITING = { phase: 'waitingForWifi' };

  async function startDownloadOnCellular() {
    harness.device.setState({ connectionType: 'cellular' });
    await runDownload(library, entry);
  }

  beforeEach(() => library.setWifiOnly(true));

  test('on cellular the job waits without a request', async () => {
    await startDownloadOnCellular();

    expect(getJob(library)).toEqual(WAITING);
    expect(harness.host.requestedUrls).toEqual([]);
  });

  test.each([
    ['on Wi-Fi', () => harness.device.setState({ connectionType: 'wifi' })],
    ['when the setting is switched off', () => library.setWifiOnly(false)],
  ])('a waiting job starts %s', async (_, allowDownload) => {
    await startDownloadOnCellular();

    allowDownload();
    await flushPromises();

    expect(getInstalledWalk(library)).toBeDefined();
  });

  test('a waiting job keeps waiting through a loss of signal', async () => {
    await startDownloadOnCellular();

    harness.device.setState({ connectionType: 'none' });
    await flushPromises();

    expect(getJob(library)).toEqual(WAITING);
  });

  test('a cancelled job does not start on Wi-Fi', async () => {
    await startDownloadOnCellular();

    await library.cancelDownload(WALK_ID);
    harness.device.setState({ connectionType: 'wifi' });
    await flushPromises();

    expect(harness.host.requestedUrls).toEqual([]);
  });

  test('a change to cellular stops the transfer and removes its file', async () => {
    await startStalledDownload();

    harness.device.setState({ connectionType: 'cellular' });
    await flushPromises();

    expect(getJob(library)).toEqual(WAITING);
    expect(harness.listFiles()).toEqual([]);
  });

  test('a transfer that breaks before the change to cellular is reported waits', async () => {
    harness.host.overrides.set(entry.packageUrl, { interruption: { kind: 'cut', atRatio: 0.4 } });
    jest.spyOn(harness.services.networkMonitor, 'getConnectionType').mockResolvedValue('cellular');

    await runDownload(library, entry);

    expect(getJob(library)).toEqual(WAITING);
  });
});
