/**
 * A walk without a row is not downloaded, and the last five columns of its row describe the
 * installed copy. Sessions and drafts have no foreign key to a walk, because they outlive it.
 */
const VERSION_1 = `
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

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    walk_id TEXT NOT NULL,
    walk_title TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
    distance_m REAL NOT NULL,
    duration_ms INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    segment_index INTEGER NOT NULL,
    interruption TEXT,
    outline_json TEXT NOT NULL,
    rocks_json TEXT NOT NULL
  );
  CREATE UNIQUE INDEX one_open_session ON sessions (state <> 'finished') WHERE state <> 'finished';

  CREATE TABLE track_points (
    id INTEGER PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    segment_index INTEGER NOT NULL,
    t TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    acc_m REAL NOT NULL
  );
  CREATE INDEX track_points_in_order ON track_points (session_id, segment_index, t);

  CREATE TABLE problem_drafts (
    id TEXT PRIMARY KEY,
    walk_id TEXT NOT NULL,
    walk_title TEXT NOT NULL,
    report_email TEXT NOT NULL,
    category TEXT,
    text TEXT NOT NULL,
    photo_path TEXT,
    is_awaiting_photo INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    grid_ref TEXT,
    location_origin TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
`;

/** Script N upgrades the database from version N − 1 to N. Append only: never edit a released one. */
export const MIGRATIONS: string[] = [VERSION_1];
