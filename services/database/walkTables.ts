/** A walk without a row is not downloaded. The last five columns describe the installed copy. */
export const WALK_TABLES = `
  CREATE TABLE local_walks (
    walk_id TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('downloading', 'downloaded', 'failed')),
    failure_reason TEXT,
    installed_version INTEGER,
    bytes_on_disk INTEGER,
    downloaded_at TEXT,
    directory TEXT,
    manifest_json TEXT
  );
`;
