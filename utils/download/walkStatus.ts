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
  const { job, installedVersion, catalogueVersion } = inputs;
  const isInstalled = installedVersion !== undefined;
  const isListed = catalogueVersion !== undefined;

  if (job && job.phase !== 'failed') return { kind: job.phase, action: 'cancel' };
  if (job && isListed) {
    const { failureReason } = job;
    return { kind: isInstalled ? 'updateFailed' : 'failed', action: 'retry', failureReason };
  }
  if (isUpdateAvailable(inputs)) return { kind: 'updateAvailable', action: 'update' };
  if (isInstalled) return { kind: 'downloaded', action: null };
  return { kind: 'notDownloaded', action: isListed ? 'download' : null };
}
