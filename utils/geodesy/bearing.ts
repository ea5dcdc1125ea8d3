const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the equivalent bearing in [0, 360). */
export function normalizeBearingDeg(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Returns the smaller rotation between two bearings, in [-180, 180). Positive is clockwise. */
export function calculateTurnDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return normalizeBearingDeg(toBearingDeg - fromBearingDeg + 180) - 180;
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const sectorIndex = Math.round((normalizeBearingDeg(bearingDeg) / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[sectorIndex % COMPASS_POINTS.length];
}
