import type { AppServices } from '@/services/AppServices';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

export const FAILURE_REASONS = [
  'transferFailed',
  'notEnoughStorage',
  'invalidPackage',
  'crossOriginUrl',
  'writeFailed',
  'interrupted',
  'filesMissing',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export interface InstalledWalk {
  walkId: string;
  installedVersion: number;
  bytesOnDisk: number;
  downloadedAt: string;
  /** Relative to the file store. */
  directory: string;
  /** The files and directories that were installed directly in `directory`. */
  childNames: string[];
  details: WalkDetails;
  credits: string[];
}

/** The persisted state of a walk. A walk that is not downloaded has none. */
export type LocalWalk =
  | { walkId: string; status: 'downloading' }
  | { walkId: string; status: 'failed'; failureReason: FailureReason }
  | { walkId: string; status: 'downloaded'; installedWalk: InstalledWalk };

export type InstallPhase = 'downloading' | 'unpacking';

/** The in-memory state of a first install or an update. */
export type DownloadJob =
  | { phase: 'queued' | 'waitingForWifi' | InstallPhase }
  | { phase: 'failed'; failureReason: FailureReason };

export type WalkContentState =
  { status: 'loading' } | { status: 'missing' } | { status: 'ready'; walk: WalkContent };

export type InstallServices = Pick<
  AppServices,
  'catalogueApi' | 'database' | 'fileStore' | 'packageDownloader'
>;

export type DownloadServices = InstallServices &
  Pick<AppServices, 'appLifecycle' | 'networkMonitor'>;
