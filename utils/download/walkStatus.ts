import type { DownloadJob, FailureReason } from './types';

export type WalkStatusKind =
  DownloadJob['phase'] | 'notDownloaded' | 'downloaded' | 'updateAvailable' | 'updateFailed';

export type DownloadAction = 'download' | 'cancel' | 'retry' | 'update';

export interface WalkStatus {
  kind: WalkStatusKind;
  action: DownloadAction | null;
  failureReason?: FailureReason;
}

interface WalkStatusInputs {
  job?: DownloadJob;
  installedVersion?: number;
  /** Undefined when the walk has left the catalogue. */
  catalogueVersion?: number;
  /** Of the installed copy. */
  isIncomplete?: boolean;
}

export function isUpdateAvailable({
  installedVersion,
  catalogueVersion,
}: WalkStatusInputs): boolean {
  if (installedVersion === undefined || catalogueVersion === undefined) return false;
  return catalogueVersion > installedVersion;
}

/** Derives a walk's badge and its download action. */
export function getWalkStatus(inputs: WalkStatusInputs): WalkStatus {
  const { job, installedVersion, catalogueVersion, isIncomplete } = inputs;
  const isInstalled = installedVersion !== undefined;
  const isListed = catalogueVersion !== undefined;

  if (job && job.phase !== 'failed') return { kind: job.phase, action: 'cancel' };
  if (job && isListed) {
    const { failureReason } = job;
    const isUpdate = isInstalled && !isIncomplete;
    return { kind: isUpdate ? 'updateFailed' : 'failed', action: 'retry', failureReason };
  }
  if (isIncomplete) {
    return { kind: 'failed', action: isListed ? 'retry' : null, failureReason: 'filesMissing' };
  }
  if (isUpdateAvailable(inputs)) return { kind: 'updateAvailable', action: 'update' };
  if (isInstalled) return { kind: 'downloaded', action: null };
  return { kind: 'notDownloaded', action: isListed ? 'download' : null };
}
