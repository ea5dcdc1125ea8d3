/** A WGS84 position in decimal degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];

/** One GPS reading. */
export interface LocationFix extends LatLon {
  /** ISO 8601 timestamp in UTC. */
  t: string;
  /** Metres above sea level, or null when the receiver reports no altitude. */
  altM: number | null;
  /** Horizontal accuracy radius in metres. */
  accM: number;
}
