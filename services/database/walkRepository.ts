import { z } from 'zod';

import {
  FAILURE_REASONS,
  type FailureReason,
  type InstalledWalk,
  type LocalWalk,
} from '@/utils/download/types';
import { manifestSchema } from '@/utils/walkPackage/packageSchema';

import type { AppDatabase } from './appDatabase';

interface LocalWalkRow {
  walk_id: string;
  status: LocalWalk['status'];
  failure_reason: string | null;
  installed_version: number;
  bytes_on_disk: number;
  downloaded_at: string;
  directory: string;
  manifest_json: string;
}

const failureReasonSchema = z.enum(FAILURE_REASONS).catch('interrupted');
const storedManifestSchema = manifestSchema
  .pick({ details: true, credits: true })
  .extend({ childNames: z.array(z.string()) });

function parseInstalledWalk(row: LocalWalkRow): InstalledWalk {
  return {
    walkId: row.walk_id,
    installedVersion: row.installed_version,
    bytesOnDisk: row.bytes_on_disk,
    downloadedAt: row.downloaded_at,
    directory: row.directory,
    ...storedManifestSchema.parse(JSON.parse(row.manifest_json)),
  };
}

function parseLocalWalk(row: LocalWalkRow): LocalWalk {
  const { walk_id: walkId, status } = row;
  if (status === 'downloading') return { walkId, status };
  if (status === 'failed') {
    return { walkId, status, failureReason: failureReasonSchema.parse(row.failure_reason) };
  }
  try {
    return { walkId, status, installedWalk: parseInstalledWalk(row) };
  } catch {
    // One damaged row must not hide the other walks.
    return { walkId, status: 'failed', failureReason: 'filesMissing' };
  }
}

export async function listLocalWalks(database: AppDatabase): Promise<LocalWalk[]> {
  const rows = await database.queryRows<LocalWalkRow>(
    'SELECT * FROM local_walks ORDER BY downloaded_at, walk_id',
  );
  return rows.map(parseLocalWalk);
}

/** The single write that switches a walk to a new directory. */
export function saveInstalledWalk(database: AppDatabase, walk: InstalledWalk): Promise<void> {
  return database.runStatement(
    `INSERT OR REPLACE INTO local_walks
       (walk_id, status, installed_version, bytes_on_disk, downloaded_at, directory, manifest_json)
     VALUES (?, 'downloaded', ?, ?, ?, ?, ?)`,
    [
      walk.walkId,
      walk.installedVersion,
      walk.bytesOnDisk,
      walk.downloadedAt,
      walk.directory,
      JSON.stringify({ details: walk.details, credits: walk.credits, childNames: walk.childNames }),
    ],
  );
}

/** Records the state of a first install. Does nothing when the walk is installed. */
export function saveInstallStatus(
  database: AppDatabase,
  walkId: string,
  status: 'downloading' | 'failed',
  failureReason: FailureReason | null = null,
): Promise<void> {
  return database.runStatement(
    `INSERT INTO local_walks (walk_id, status, failure_reason) VALUES (?, ?, ?)
     ON CONFLICT (walk_id) DO UPDATE
       SET status = excluded.status, failure_reason = excluded.failure_reason
       WHERE local_walks.status != 'downloaded'`,
    [walkId, status, failureReason],
  );
}

/** Returns a first install to not downloaded. Does nothing when the walk is installed. */
export function clearInstallStatus(database: AppDatabase, walkId: string): Promise<void> {
  return database.runStatement(
    `DELETE FROM local_walks WHERE walk_id = ? AND status != 'downloaded'`,
    [walkId],
  );
}

/** Replaces the walk's row, installed or not, with a failure. */
export function saveFailedWalk(
  database: AppDatabase,
  walkId: string,
  failureReason: FailureReason,
): Promise<void> {
  return database.runStatement(
    `INSERT OR REPLACE INTO local_walks (walk_id, status, failure_reason) VALUES (?, 'failed', ?)`,
    [walkId, failureReason],
  );
}

export function deleteLocalWalk(database: AppDatabase, walkId: string): Promise<void> {
  return database.runStatement('DELETE FROM local_walks WHERE walk_id = ?', [walkId]);
}
