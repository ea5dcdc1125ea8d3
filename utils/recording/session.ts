import { createId } from '@/utils/id/createId';

import type { Session } from './types';

/** A working task stores a point every 30 s, so a longer silence means that it was not running. */
const MAX_SILENCE_MS = 10 * 60_000;

export interface SessionTotals {
  distanceM: number;
  durationMs: number;
  rockCount: number;
}

export function createSession(walkId: string, walkTitle: string): Session {
  const startedAt = new Date().toISOString();
  return {
    id: createId(),
    walkId,
    walkTitle,
    startedAt,
    state: 'recording',
    distanceM: 0,
    durationMs: 0,
    updatedAt: startedAt,
    segmentIndex: 0,
    outline: [],
    rocks: [],
  };
}

/** The time spent recording at `nowMs`. Paused time does not count. */
export function getWalkingTimeMs(session: Session, nowMs: number): number {
  if (session.state !== 'recording') return session.durationMs;
  return session.durationMs + Math.max(0, nowMs - Date.parse(session.updatedAt));
}

/** Adds the time since `updatedAt` to the duration of a recording session. */
export function advanceClock(session: Session): Session {
  if (session.state !== 'recording') return session;
  const now = new Date();
  const durationMs = getWalkingTimeMs(session, now.getTime());
  return { ...session, durationMs, updatedAt: now.toISOString() };
}

/** Records from now on in a new segment. The time since `updatedAt` does not count. */
export function startSegment(session: Session): Session {
  return {
    ...session,
    state: 'recording',
    segmentIndex: session.segmentIndex + 1,
    updatedAt: new Date().toISOString(),
    interruption: undefined,
  };
}

export function isSilent({ state, updatedAt }: Session): boolean {
  return state === 'recording' && Date.now() - Date.parse(updatedAt) > MAX_SILENCE_MS;
}

export function calculateSessionTotals(sessions: Session[]): SessionTotals {
  return {
    distanceM: sessions.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
    durationMs: sessions.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0),
    rockCount: new Set(sessions.flatMap(({ rocks }) => rocks.map(({ id }) => id))).size,
  };
}
