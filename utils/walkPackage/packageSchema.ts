import { z } from 'zod';

import { FORMAT_VERSION, walkDetailsSchema } from './catalogueSchema';
import {
  historyFeatureSchema,
  illustrationSchema,
  photoSchema,
  rockProfileSchema,
  rockUnitSchema,
  routeLineSchema,
  selfieSpotSchema,
  waypointSchema,
} from './contentSchemas';
import { boundingBoxSchema, idSchema } from './primitiveSchemas';

const zoomSchema = z.int().min(0).max(22);
const zoomRangeSchema = z.object({ minZoom: zoomSchema, maxZoom: zoomSchema });

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  details: walkDetailsSchema,
  reportEmail: z.email(),
  credits: z.array(z.string()),
  /** Illustrations of the walk as a whole, as opposed to those of one rock unit. */
  illustrationIds: z.array(idSchema),
  map: z.object({
    /** The extent of the mapped corridor around the route. */
    bounds: boundingBoxSchema,
    vectorTiles: zoomRangeSchema,
    /** Null when the package has no terrain tiles. */
    terrainTiles: zoomRangeSchema.nullable(),
  }),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The JSON files of a package, keyed as in `DATA_FILES`. */
export const packageDataSchema = z.object({
  manifest: manifestSchema,
  routeLines: z.array(routeLineSchema).min(1),
  rockProfile: rockProfileSchema,
  waypoints: z.array(waypointSchema),
  historyFeatures: z.array(historyFeatureSchema),
  rockUnits: z.array(rockUnitSchema),
  photos: z.array(photoSchema),
  illustrations: z.array(illustrationSchema),
  selfieSpots: z.array(selfieSpotSchema),
});
export type PackageData = z.infer<typeof packageDataSchema>;

/** The data of an installed package, with its directory relative to the file store. */
export interface WalkContent extends PackageData {
  directory: string;
}
