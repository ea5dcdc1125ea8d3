import { z } from 'zod';

import { createCoordinateListSchema } from './coordinateListSchema';

/** Lower-case letters, digits and hyphens: safe as a directory name and in a URL. */
export const walkIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/);
export const idSchema = z.string().min(1);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const bearingSchema = z.number().min(0).lt(360);
export const colorHexSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const ageMaSchema = z.number().min(0).max(4600);

export const latLonShape = { lat: latitudeSchema, lon: longitudeSchema };

/** A line of [lat, lon] pairs. GeoJSON geometries use the opposite order. */
export const latLonLineSchema = createCoordinateListSchema('latLon', 2);

/** West, south, east, north. */
export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west <= east && south <= north, {
    message: 'bbox must be ordered west, south, east, north',
  });

/** A relative path whose segments start with a letter or digit, which excludes `..` and `/…`. */
export const entryNameSchema = z
  .string()
  .max(200)
  .regex(/^[A-Za-z0-9][\w.-]*(\/[A-Za-z0-9][\w.-]*)*$/);

const positionSchema = z.tuple([longitudeSchema, latitudeSchema]);
const lineSchema = createCoordinateListSchema('lonLat', 2);
const ringsSchema = z.array(createCoordinateListSchema('lonLat', 4)).min(1);

export const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
]);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
  ...areaGeometrySchema.options,
]);
