import type { SqlDatabase } from '@/services/SqlDatabase';
import type { Interruption, Session, TrackPoint } from '@/utils/recording/types';

import type { AppDatabase } from './appDatabase';

export interface SessionRepository {
  /** Newest first. */
  listSessions(): Promise<Session[]>;
  findSession(sessionId: string): Promise<Session | null>;
  findOpenSession(): Promise<Session | null>;
  /** Ordered by segment and then by time. */
  listTrackPoints(sessionId: string): Promise<TrackPoint[]>;
  /** Writes the session and appends `newPoints` in one transaction. */
  saveSession(session: Session, newPoints: TrackPoint[]): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
}

interface SessionRow extends Omit<Session, 'endedAt' | 'interruption' | 'outline' | 'rocks'> {
  endedAt: string | null;
  interruption: Interruption | null;
  outlineJson: string;
  rocksJson: string;
}

const SELECT_SESSIONS = `
  SELECT id, walk_id AS walkId, walk_title AS walkTitle, started_at AS startedAt,
    ended_at AS endedAt, state, distance_m AS distanceM, duration_ms AS durationMs,
    updated_at AS updatedAt, segment_index AS segmentIndex, interruption,
    outline_json AS outlineJson, rocks_json AS rocksJson
  FROM sessions`;

// Not INSERT OR REPLACE, whose implicit delete would cascade to the session's points.
const UPSERT_SESSION = `
  INSERT INTO sessions (id, walk_id, walk_title, started_at, ended_at, state, distance_m,
    duration_ms, updated_at, segment_index, interruption, outline_json, rocks_json)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET ended_at = excluded.ended_at, state = excluded.state,
    distance_m = excluded.distance_m, duration_ms = excluded.duration_ms,
    updated_at = excluded.updated_at, segment_index = excluded.segment_index,
    interruption = excluded.interruption, outline_json = excluded.outline_json,
    rocks_json = excluded.rocks_json`;

const SELECT_POINTS = `
  SELECT session_id AS sessionId, segment_index AS segmentIndex, t, lat, lon, alt_m AS altM,
    acc_m AS accM
  FROM track_points WHERE session_id = ? ORDER BY segment_index, t, id`;

/** Keeps a statement well under SQLite's limit on parameters. */
const POINTS_PER_STATEMENT = 100;

function insertPoints(connection: SqlDatabase, points: TrackPoint[]): Promise<void> {
  return connection.runStatement(
    `INSERT INTO track_points (session_id, segment_index, t, lat, lon, alt_m, acc_m)
     VALUES ${points.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
    points.flatMap(({ sessionId, segmentIndex = 0, t, lat, lon, altM, accM }) => [
      sessionId,
      segmentIndex,
      t,
      lat,
      lon,
      altM,
      accM,
    ]),
  );
}

function parseSessionRow({ outlineJson, rocksJson, ...row }: SessionRow): Session {
  return {
    ...row,
    endedAt: row.endedAt ?? undefined,
    interruption: row.interruption ?? undefined,
    outline: JSON.parse(outlineJson),
    rocks: JSON.parse(rocksJson),
  };
}

export function createSessionRepository(database: AppDatabase): SessionRepository {
  async function querySessions(clause: string, parameters: string[] = []): Promise<Session[]> {
    const rows = await database.queryRows<SessionRow>(`${SELECT_SESSIONS} ${clause}`, parameters);
    return rows.map(parseSessionRow);
  }

  return {
    listSessions: () => querySessions('ORDER BY started_at DESC, rowid DESC'),
    findSession: async (sessionId) => (await querySessions('WHERE id = ?', [sessionId]))[0] ?? null,
    findOpenSession: async () => (await querySessions("WHERE state <> 'finished'"))[0] ?? null,
    listTrackPoints: (sessionId) => database.queryRows<TrackPoint>(SELECT_POINTS, [sessionId]),
    saveSession: (session, newPoints) =>
      database.runTransaction(async (connection) => {
        await connection.runStatement(UPSERT_SESSION, [
          session.id,
          session.walkId,
          session.walkTitle,
          session.startedAt,
          session.endedAt ?? null,
          session.state,
          session.distanceM,
          session.durationMs,
          session.updatedAt,
          session.segmentIndex,
          session.interruption ?? null,
          JSON.stringify(session.outline),
          JSON.stringify(session.rocks),
        ]);
        for (let start = 0; start < newPoints.length; start += POINTS_PER_STATEMENT) {
          await insertPoints(connection, newPoints.slice(start, start + POINTS_PER_STATEMENT));
        }
      }),
    deleteSession: (sessionId) =>
      database.runStatement('DELETE FROM sessions WHERE id = ?', [sessionId]),
  };
}
