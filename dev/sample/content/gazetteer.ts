import { convertToPoint, type Point } from '../geometry/plane';
import type { ValuedPoint } from '../geometry/polyline';
import {
  SETTLEMENT_ROWS,
  type SettlementKind,
  SITE_ROWS,
  STATION_ROWS,
  SUMMIT_ROWS,
} from './places';

/**
 * Vertices separated by semicolons. Each is a place name or `lat,lon`, optionally followed by
 * `=value`, whose meaning is given by the field that holds the text: `Martley; 52.24,-2.37=120`.
 * The value defaults to the height of a summit, and otherwise to 0.
 */
export type LocationText = string;

export interface Place extends Point {
  name: string;
}

export interface Settlement extends Place {
  kind: SettlementKind;
  groundHeightM: number;
  radiusM: number;
}

export interface Summit extends Place {
  heightM: number;
}

function createPlace(name: string, lat: number, lon: number): Place {
  return { name, ...convertToPoint({ lat, lon }) };
}

export const SETTLEMENTS: Settlement[] = SETTLEMENT_ROWS.map(
  ([name, kind, lat, lon, groundHeightM, radiusM]) => ({
    ...createPlace(name, lat, lon),
    kind,
    groundHeightM,
    radiusM,
  }),
);
export const SUMMITS: Summit[] = SUMMIT_ROWS.map(([name, lat, lon, heightM]) => ({
  ...createPlace(name, lat, lon),
  heightM,
}));
export const STATIONS = STATION_ROWS.map((row) => createPlace(...row));
export const SITES = SITE_ROWS.map((row) => createPlace(...row));

const PLACES_BY_NAME = new Map<string, Place & { heightM?: number }>(
  [...SETTLEMENTS, ...SUMMITS, ...STATIONS, ...SITES].map((place) => [place.name, place]),
);

export function parseLocations(text: LocationText): ValuedPoint[] {
  return text.split(';').map(parseLocation);
}

export function parseLocation(text: LocationText): ValuedPoint {
  const [reference, valueText] = text.trim().split('=');
  const place = PLACES_BY_NAME.get(reference);
  const value = Number(valueText ?? place?.heightM ?? 0);
  if (place) return { x: place.x, y: place.y, value };

  const [lat, lon] = reference.split(',').map(Number);
  if (!Number.isFinite(lat) || !Number.isFinite(lon)) {
    throw new Error(`Location "${reference}" is neither a place name nor "lat,lon".`);
  }
  return { ...convertToPoint({ lat, lon }), value };
}
