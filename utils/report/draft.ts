import { containsPosition } from '@/utils/geodesy/boundingBox';
import { formatGridReference } from '@/utils/geodesy/gridReference';
import type { LatLon } from '@/utils/geodesy/types';
import { createId } from '@/utils/id/createId';
import type { PositionState } from '@/utils/position/types';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

export const PROBLEM_CATEGORIES = [
  'blocked',
  'damagedStile',
  'signage',
  'overgrown',
  'other',
] as const;
export type ProblemCategory = (typeof PROBLEM_CATEGORIES)[number];

export interface DraftLocation extends LatLon {
  /** Null outside the national grid. */
  gridRef: string | null;
  /** An `unconfirmed` position only centres the map, and is never sent. */
  locationOrigin: 'gps' | 'map' | 'unconfirmed';
}

export interface ProblemDraft extends DraftLocation {
  id: string;
  walkId: string;
  walkTitle: string;
  reportEmail: string;
  category: ProblemCategory | null;
  text: string;
  /** Relative to the file store, whose absolute location can change. */
  photoPath: string | null;
  /** True while the photo picker is open, when Android may destroy the app's activity. */
  isAwaitingPhoto: boolean;
  createdAt: string;
}

export function createDraftLocation(
  { lat, lon }: LatLon,
  locationOrigin: DraftLocation['locationOrigin'],
): DraftLocation {
  return { lat, lon, gridRef: formatGridReference({ lat, lon }), locationOrigin };
}

/** The location is pre-filled only from a good fix on the walk's map. */
export function createDraft(
  { manifest, routeLines }: Pick<PackageData, 'manifest' | 'routeLines'>,
  { fix, status }: Pick<PositionState, 'fix' | 'status'>,
): ProblemDraft {
  const [startLat, startLon] = routeLines[0].coords[0];
  const location =
    fix && containsPosition(manifest.map.bounds, fix)
      ? createDraftLocation(fix, status === 'good' ? 'gps' : 'unconfirmed')
      : createDraftLocation({ lat: startLat, lon: startLon }, 'unconfirmed');
  return {
    id: createId(),
    walkId: manifest.details.walkId,
    walkTitle: manifest.details.title,
    reportEmail: manifest.reportEmail,
    category: null,
    text: '',
    photoPath: null,
    isAwaitingPhoto: false,
    createdAt: new Date().toISOString(),
    ...location,
  };
}

/** A blank draft holds no input from the user, and is neither stored nor listed. */
export function isBlankDraft(draft: ProblemDraft): boolean {
  return (
    draft.category === null &&
    draft.text.trim() === '' &&
    draft.photoPath === null &&
    !draft.isAwaitingPhoto &&
    draft.locationOrigin !== 'map'
  );
}
