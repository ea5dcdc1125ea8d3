import type { DownloadJob } from '@/utils/download/types';
import { getWalkStatus } from '@/utils/download/walkStatus';

const FAILED: DownloadJob = { phase: 'failed', failureReason: 'transferFailed' };

test.each<[DownloadJob | undefined, number | undefined, number | undefined, string, string | null]>(
  [
    [undefined, undefined, 1, 'notDownloaded', 'download'],
    [{ phase: 'queued' }, undefined, 1, 'queued', 'cancel'],
    [{ phase: 'waitingForWifi' }, undefined, 1, 'waitingForWifi', 'cancel'],
    [{ phase: 'downloading' }, 1, 2, 'downloading', 'cancel'],
    [{ phase: 'unpacking' }, 1, 2, 'unpacking', 'cancel'],
    [FAILED, undefined, 1, 'failed', 'retry'],
    [FAILED, 1, 2, 'updateFailed', 'retry'],
    [FAILED, 1, undefined, 'downloaded', null],
    [undefined, 1, 1, 'downloaded', null],
    [undefined, 2, 1, 'downloaded', null],
    [undefined, 1, undefined, 'downloaded', null],
    [undefined, 1, 2, 'updateAvailable', 'update'],
  ],
)(
  'job %j, installed version %s and catalogue version %s give %s with action %s',
  (job, installedVersion, catalogueVersion, kind, action) => {
    expect(getWalkStatus({ job, installedVersion, catalogueVersion })).toMatchObject({
      kind,
      action,
    });
  },
);

test.each<[string, DownloadJob | undefined, number | undefined, string, string | null]>([
  ['offers Retry', undefined, 1, 'filesMissing', 'retry'],
  ['is not reported as a failed update', FAILED, 1, 'transferFailed', 'retry'],
  ['has no action after leaving the catalogue', undefined, undefined, 'filesMissing', null],
])('an incomplete copy %s', (_, job, catalogueVersion, failureReason, action) => {
  const status = getWalkStatus({ job, installedVersion: 1, catalogueVersion, isIncomplete: true });

  expect(status).toEqual({ kind: 'failed', failureReason, action });
});
