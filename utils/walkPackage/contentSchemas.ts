import { z } from 'zod';

import {
  ageMaSchema,
  areaGeometrySchema,
  bearingSchema,
  colorHexSchema,
  latLonLineSchema,
  entryNameSchema,
  geometrySchema,
  idSchema,
  latLonShape,
  walkIdSchema,
} from './primitiveSchemas';

export const WAYPOINT_TYPES = [
  'stile',
  'gate',
  'footbridge',
  'parking',
  'toilet',
  'cafe',
  'pointOfInterest',
] as const;
export type WaypointType = (typeof WAYPOINT_TYPES)[number];

export const HISTORY_KINDS = ['railway', 'canal', 'mine', 'quarry', 'kiln'] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

export const DEFAULT_SELFIE_RADIUS_M = 30;

/** One stage of the route. Each line starts at the last coordinate of the previous line. */
export const routeLineSchema = z.object({
  walkId: walkIdSchema,
  segmentOrder: z.int().nonnegative(),
  title: z.string(),
  coords: latLonLineSchema,
});
export type RouteLine = z.infer<typeof routeLineSchema>;

export const waypointSchema = z.object({
  id: idSchema,
  walkId: walkIdSchema,
  type: z.enum(WAYPOINT_TYPES),
  ...latLonShape,
  title: z.string().min(1),
  text: z.string(),
  photoId: idSchema.optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

export const historyFeatureSchema = z.object({
  id: idSchema,
  walkId: walkIdSchema,
  kind: z.enum(HISTORY_KINDS),
  geometry: geometrySchema,
  name: z.string().min(1),
  periodText: z.string(),
  text: z.string().optional(),
});
export type HistoryFeature = z.infer<typeof historyFeatureSchema>;

/** The fields that identify a rock without its description or outcrop. */
export const rockSummarySchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  lithology: z.string(),
  /** The younger bound. */
  ageTopMa: ageMaSchema,
  /** The older bound. */
  ageBaseMa: ageMaSchema,
  colorHex: colorHexSchema,
});
export type RockSummary = z.infer<typeof rockSummarySchema>;

export const rockUnitSchema = rockSummarySchema
  .extend({
    environment: z.string(),
    fauna: z.string(),
    flora: z.string(),
    illustrationIds: z.array(idSchema),
    polygon: areaGeometrySchema,
  })
  .refine((rockUnit) => rockUnit.ageTopMa <= rockUnit.ageBaseMa, {
    message: 'ageTopMa must not exceed ageBaseMa',
  });
export type RockUnit = z.infer<typeof rockUnitSchema>;

const imageShape = {
  file: entryNameSchema,
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
};

export const photoSchema = z.object({
  id: idSchema,
  walkId: walkIdSchema,
  /** Zero-based index in walking order. */
  seq: z.int().nonnegative(),
  ...latLonShape,
  /** The direction to walk. */
  bearingDeg: bearingSchema,
  /** The direction that the camera faced. */
  cameraBearingDeg: bearingSchema,
  distanceAlongM: z.number().nonnegative(),
  caption: z.string(),
  ...imageShape,
});
export type Photo = z.infer<typeof photoSchema>;

export const illustrationSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  caption: z.string(),
  ...imageShape,
});
export type Illustration = z.infer<typeof illustrationSchema>;

export const selfieSpotSchema = z.object({
  id: idSchema,
  walkId: walkIdSchema,
  ...latLonShape,
  radiusM: z.int().positive().default(DEFAULT_SELFIE_RADIUS_M),
  organismName: z.string().min(1),
  overlayFile: entryNameSchema,
  /** The id of a timescale interval: its name in lower case, such as `silurian`. */
  periodId: idSchema,
});
export type SelfieSpot = z.infer<typeof selfieSpotSchema>;

export const rockProfileSchema = z.object({
  lengthM: z.number().positive(),
  /** Heights at equal intervals from the start to the finish, both included. */
  elevationsM: z.array(z.number()).min(2),
  /** The rocks that the route crosses, in order of first appearance. */
  rocks: z.array(rockSummarySchema),
  /** Contiguous from 0 to `lengthM`. `rockUnitId` is null where no geology is mapped. */
  spans: z
    .array(
      z.object({
        rockUnitId: idSchema.nullable(),
        startM: z.number().nonnegative(),
        endM: z.number().nonnegative(),
      }),
    )
    .min(1),
});
export type RockProfile = z.infer<typeof rockProfileSchema>;
