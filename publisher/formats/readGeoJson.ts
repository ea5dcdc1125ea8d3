import type { Feature, Geometry } from 'geojson';
import type { z } from 'zod';

import type { BoundingBox } from '@/utils/geodesy/types';

import { hasSwappedAxes } from '../geometry/britain';
import { nationalGridProjection } from '../geometry/projections';
import { COORDINATE_DECIMALS, roundTo } from '../geometry/rounding';
import {
  calculateShapeBounds,
  isArea,
  listPaths,
  mapPositions,
  type Path,
  type Shape,
} from '../geometry/shapes';
import { getErrorMessage, type IssueLog, type SourceLocation } from '../IssueLog';
import { findFieldName, parseRecord, type SourceRecord } from './fields';
import { streamGeoJson } from './streamGeoJson';

export interface SourceFeature extends SourceRecord {
  /** In EPSG:4326, without heights. */
  shape: Shape;
}

const NATIONAL_GRID_CRS_PATTERN = /\b27700$/;
/** ETRS89 (EPSG:4258) is within a metre of WGS84. */
const DEGREES_CRS_PATTERN = /\b(CRS84|4326|4258)$/;
const CRS_ADVICE = 'Export the layer as GeoJSON in EPSG:4326 or EPSG:27700.';

/** An error that applies to every feature, so reading stops at the first one. */
class CoordinateSystemError extends Error {}

function isNationalGridCrs(crs: unknown): boolean {
  const name = String((crs as { properties?: { name?: string } } | null)?.properties?.name ?? '');
  if (name && !NATIONAL_GRID_CRS_PATTERN.test(name) && !DEGREES_CRS_PATTERN.test(name)) {
    throw new CoordinateSystemError(`crs "${name}" is not supported. ${CRS_ADVICE}`);
  }
  return NATIONAL_GRID_CRS_PATTERN.test(name);
}

/** Splits multi-points and geometry collections. `isValidShape` checks the coordinates. */
function listShapes(geometry: Geometry): Shape[] {
  switch (geometry.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listShapes);
    case 'MultiPoint':
      return geometry.coordinates.map((coordinates) => ({ type: 'Point', coordinates }) as Shape);
    default:
      return [geometry as Shape];
  }
}

function isPosition(value: unknown): boolean {
  return Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
}

function isValidShape(shape: Shape): boolean {
  const paths = Array.isArray(shape.coordinates) ? listPaths(shape) : undefined;
  const minPositionCount = shape.type === 'Point' ? 1 : isArea(shape) ? 4 : 2;
  return Boolean(
    paths?.length &&
    paths.every(
      (path) => Array.isArray(path) && path.length >= minPositionCount && path.every(isPosition),
    ),
  );
}

function assertDegrees([west, south, east, north]: BoundingBox): void {
  if (west < -180 || east > 180 || south < -90 || north > 90) {
    throw new CoordinateSystemError(
      `Position [${east}, ${north}] is not in degrees. ${CRS_ADVICE}`,
    );
  }
  if (hasSwappedAxes({ lat: north, lon: east })) {
    throw new CoordinateSystemError(
      `Position [${east}, ${north}] has latitude and longitude swapped. Put the longitude first.`,
    );
  }
}

function convertFromNationalGrid([easting, northing]: Path[number]): Path[number] {
  const [lon, lat] = nationalGridProjection.inverse([easting, northing]);
  return [roundTo(lon, COORDINATE_DECIMALS), roundTo(lat, COORDINATE_DECIMALS)];
}

/** Drops the height. The copy also takes a third of the memory of an array that a parser grew. */
function copyPosition(position: Path[number]): Path[number] {
  return [position[0], position[1]];
}

/** QGIS writes null for a blank attribute, and numbers for ids such as 12. */
function convertProperties(properties: Feature['properties']): SourceRecord['values'] {
  const values: SourceRecord['values'] = {};
  for (const [key, value] of Object.entries(properties ?? {})) {
    if (value !== null && value !== '') {
      values[key] = typeof value === 'number' ? String(value) : value;
    }
  }
  return values;
}

/** Shapefiles and databases change the case of attribute names, so any case matches. */
export function parseProperties<Schema extends z.ZodObject>(
  schema: Schema,
  { values, location }: SourceFeature,
  log: IssueLog,
): z.output<Schema> | null {
  const fieldNames = Object.keys(schema.shape);
  const entries = Object.entries(values).map(([key, value]) => [
    findFieldName(fieldNames, key) ?? key,
    value,
  ]);
  return parseRecord(schema, { values: Object.fromEntries(entries), location }, log);
}

/** Calls `onFeature` for each shape in the file. */
export async function readGeoJson(
  path: string,
  log: IssueLog,
  onFeature: (feature: SourceFeature) => void,
  onInvalidGeometry = (location: SourceLocation): void =>
    log.addError(location, 'The geometry is missing or invalid. Redraw or delete the feature.'),
): Promise<void> {
  let isNationalGrid = false;
  let featureCount = 0;

  const handleFeature = (value: unknown): void => {
    const feature = value as Feature | null;
    const location = { path, part: `feature ${++featureCount}` };
    const shapes = feature?.geometry ? listShapes(feature.geometry) : [];
    if (!feature || shapes.length === 0 || !shapes.every(isValidShape)) {
      onInvalidGeometry(location);
      return;
    }
    const values = convertProperties(feature.properties);
    for (const sourceShape of shapes) {
      const shape = mapPositions(
        sourceShape,
        isNationalGrid ? convertFromNationalGrid : copyPosition,
      );
      assertDegrees(calculateShapeBounds(shape));
      onFeature({ shape, values, location });
    }
  };

  try {
    await streamGeoJson(path, {
      onCrs: (crs) => {
        isNationalGrid = isNationalGridCrs(crs);
      },
      onFeature: handleFeature,
    });
  } catch (error) {
    if (error instanceof CoordinateSystemError) {
      const part = featureCount > 0 ? `feature ${featureCount}` : undefined;
      log.addError({ path, part }, error.message);
    } else {
      log.addError(
        { path, part: featureCount > 0 ? `after feature ${featureCount}` : undefined },
        `The file is not valid GeoJSON (${getErrorMessage(error)}). Export it again as GeoJSON in UTF-8.`,
      );
    }
  }
}
