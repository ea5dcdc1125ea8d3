import { clearInstallStatus, saveInstallStatus } from '@/services/database/walkRepository';
import type { ConnectionType } from '@/services/NetworkMonitor';
import type { Unsubscribe } from '@/services/types';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';

import { InstallError } from './InstallError';
import { installWalk } from './installWalk';
import { replaceMapValue, type LibraryStore } from './libraryStore';
import type { DownloadJob, DownloadServices, InstalledWalk, InstallPhase } from './types';

interface RunningJob {
  entry: CatalogueEntry;
  controller: AbortController;
  /** Resolves after the install and its clean-up, whatever the outcome. */
  completion: Promise<void>;
}

export interface DownloadQueue {
  /** Downloads, updates or retries. Does nothing when the walk already has an unfinished job. */
  startDownload(entry: CatalogueEntry): void;
  /** Also clears a failed job. Resolves when the partial files are gone, and never rejects. */
  cancelDownload(walkId: string): Promise<void>;
  setWifiOnly(isWifiOnly: boolean): void;
  /** Follows the connection and runs jobs, until the returned function aborts the running one. */
  runQueue(): Unsubscribe;
}

/** The stored status only restores a badge after a relaunch, so a failed write fails no job. */
function ignoreStatusWriteError(): void {}

/** Runs one job at a time, in the order of the requests. */
export function createDownloadQueue(
  services: DownloadServices,
  store: LibraryStore,
  onInstalled: (installedWalk: InstalledWalk) => Promise<void>,
): DownloadQueue {
  const { appLifecycle, database, networkMonitor } = services;
  let pendingEntries: CatalogueEntry[] = [];
  let runningJob: RunningJob | undefined;
  /** Undefined while the queue is not running, and until the first reading. */
  let connectionType: ConnectionType | undefined;
  let isWifiOnly = false;

  function setJob(walkId: string, job: DownloadJob | undefined): void {
    store.setState(({ jobs }) => ({ jobs: replaceMapValue(jobs, walkId, job) }));
  }

  function getPhase(walkId: string): DownloadJob['phase'] | undefined {
    return store.getState().jobs.get(walkId)?.phase;
  }

  function setPhase(walkId: string, phase: Exclude<DownloadJob['phase'], 'failed'>): void {
    if (getPhase(walkId) !== phase) setJob(walkId, { phase });
  }

  function setProgress(walkId: string, phase: InstallPhase, progress: number): void {
    const progressPercent = Math.floor(progress * 100);
    if (progressPercent !== store.getState().progressPercent) store.setState({ progressPercent });
    setPhase(walkId, phase);
  }

  /** A connection that cannot be identified may be metered. */
  function readConnectionType(): Promise<ConnectionType> {
    return networkMonitor.getConnectionType().catch(() => 'cellular');
  }

  async function failJob(walkId: string, error: unknown): Promise<void> {
    const failureReason = error instanceof InstallError ? error.failureReason : 'writeFailed';
    setJob(walkId, { phase: 'failed', failureReason });
    await saveInstallStatus(database, walkId, 'failed', failureReason).catch(
      ignoreStatusWriteError,
    );
  }

  /** After an abort, the walk's job belongs to whoever aborted it, and is left alone. */
  async function runJob(entry: CatalogueEntry, signal: AbortSignal): Promise<void> {
    const { walkId } = entry;
    const onProgress = (phase: InstallPhase, progress: number): void => {
      if (!signal.aborted) setProgress(walkId, phase, progress);
    };
    // The transfer is a foreground one on iOS, so it would end when the screen locks.
    const allowScreenSleep = appLifecycle.keepScreenAwake();
    try {
      await onInstalled(await installWalk(services, entry, { signal, onProgress }));
      if (!signal.aborted) setJob(walkId, undefined);
    } catch (error) {
      // Leaving Wi-Fi can end a transfer before the monitor reports it. The job then waits.
      const currentType = await readConnectionType();
      if (!signal.aborted) setConnectionType(currentType);
      if (!signal.aborted) await failJob(walkId, error);
    } finally {
      allowScreenSleep();
    }
  }

  function startJob(entry: CatalogueEntry): void {
    const controller = new AbortController();
    setProgress(entry.walkId, 'downloading', 0);
    const completion = runJob(entry, controller.signal).then(() => {
      runningJob = undefined;
      scheduleJobs();
    });
    runningJob = { entry, controller, completion };
  }

  /** Returns the running job to the front of the queue, unless its transfer is complete. */
  function suspendTransfer(): void {
    if (!runningJob || getPhase(runningJob.entry.walkId) !== 'downloading') return;
    runningJob.controller.abort();
    pendingEntries.unshift(runningJob.entry);
  }

  /** A job that is waiting keeps waiting through a loss of signal, instead of failing. */
  function mustWaitForWifi({ walkId }: CatalogueEntry): boolean {
    if (!isWifiOnly || connectionType === 'wifi') return false;
    return connectionType === 'cellular' || getPhase(walkId) === 'waitingForWifi';
  }

  function scheduleJobs(): void {
    if (isWifiOnly && connectionType === 'cellular') suspendTransfer();
    for (const entry of pendingEntries) {
      setPhase(entry.walkId, mustWaitForWifi(entry) ? 'waitingForWifi' : 'queued');
    }
    const nextEntry = pendingEntries.find(({ walkId }) => getPhase(walkId) === 'queued');
    if (!nextEntry || runningJob || !connectionType) return;
    pendingEntries = pendingEntries.filter((entry) => entry !== nextEntry);
    startJob(nextEntry);
  }

  function startDownload(entry: CatalogueEntry): void {
    const phase = getPhase(entry.walkId);
    if (phase && phase !== 'failed') return;
    saveInstallStatus(database, entry.walkId, 'downloading').catch(ignoreStatusWriteError);
    pendingEntries.push(entry);
    scheduleJobs();
  }

  async function cancelDownload(walkId: string): Promise<void> {
    const cancelledJob = runningJob?.entry.walkId === walkId ? runningJob : undefined;
    cancelledJob?.controller.abort();
    pendingEntries = pendingEntries.filter((entry) => entry.walkId !== walkId);
    setJob(walkId, undefined);
    await clearInstallStatus(database, walkId).catch(ignoreStatusWriteError);
    await cancelledJob?.completion;
  }

  function setConnectionType(type: ConnectionType): void {
    connectionType = type;
    scheduleJobs();
  }

  function runQueue(): Unsubscribe {
    let isStopped = false;
    const unsubscribe = networkMonitor.subscribe(setConnectionType);
    void readConnectionType().then((initialType) => {
      if (!isStopped) setConnectionType(connectionType ?? initialType);
    });
    return () => {
      isStopped = true;
      unsubscribe();
      connectionType = undefined;
      runningJob?.controller.abort();
    };
  }

  return {
    startDownload,
    cancelDownload,
    runQueue,
    setWifiOnly(value) {
      isWifiOnly = value;
      scheduleJobs();
    },
  };
}
