import { calculateBoundingBox } from '@/utils/geodesy/boundingBox';
import {
  calculateMetresPerDegreeOfLongitude,
  METRES_PER_DEGREE_OF_LATITUDE,
} from '@/utils/geodesy/distance';

/** Keeps a track of a few metres from being magnified to fill the square. */
const MIN_EXTENT_M = 50;

export type OutlineLine = [lat: number, lon: number][];

/** Returns SVG path data for `lines`, north up and centred in a square, inside `margin`. */
export function createOutlinePath(lines: OutlineLine[], size: number, margin: number): string {
  const positions = lines.flat().map(([lat, lon]) => ({ lat, lon }));
  if (positions.length === 0) return '';

  const [west, south, east, north] = calculateBoundingBox(positions);
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const metresPerDegreeOfLongitude = calculateMetresPerDegreeOfLongitude(centre.lat);
  const extentM = Math.max(
    MIN_EXTENT_M,
    (east - west) * metresPerDegreeOfLongitude,
    (north - south) * METRES_PER_DEGREE_OF_LATITUDE,
  );
  const pixelsPerMetre = (size - 2 * margin) / extentM;

  function formatPoint([lat, lon]: OutlineLine[number]): string {
    const x = size / 2 + (lon - centre.lon) * metresPerDegreeOfLongitude * pixelsPerMetre;
    const y = size / 2 - (lat - centre.lat) * METRES_PER_DEGREE_OF_LATITUDE * pixelsPerMetre;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  // The zero-length segment makes a line of one point visible as a round cap.
  return lines
    .filter((line) => line.length > 0)
    .map((line) => `M${line.map(formatPoint).join('L')}h0`)
    .join('');
}
