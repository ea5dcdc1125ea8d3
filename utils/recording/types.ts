import type { Feature, MultiLineString } from 'geojson';

import type { LocationFix } from '@/utils/geodesy/types';
import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

export interface TrackPoint extends LocationFix {
  sessionId: string;
  /** Increases at each resume. Absent means 0. No line is drawn or measured between segments. */
  segmentIndex?: number;
}

/** A run of the drawn track. A new point normally changes only the last chunk, which is short. */
export type TrackChunk = Feature<MultiLineString>;

export type OutlineLine = [lat: number, lon: number][];

/** Why a session paused without the user asking. */
export type Interruption = 'backgrounded' | 'terminated';

export interface SessionWalk {
  walkId: string;
  walkTitle: string;
}

export interface Session extends SessionWalk {
  id: string;
  startedAt: string;
  endedAt?: string;
  state: 'recording' | 'paused' | 'finished';
  distanceM: number;
  /** The time spent recording, up to `updatedAt`. */
  durationMs: number;
  updatedAt: string;
  /** The segment that new points join. */
  segmentIndex: number;
  /** Set until the user has acknowledged it. */
  interruption?: Interruption;
  /** The track as of the last pause, reduced to a thumbnail's detail. */
  outline: OutlineLine[];
  /** In order of first crossing. Empty until the session is finished. */
  rocks: RockSummary[];
}
