import { z } from 'zod';

import { rockProfileSchema } from './contentSchemas';
import { boundingBoxSchema, latLonLineSchema, latLonShape, walkIdSchema } from './primitiveSchemas';

export const FORMAT_VERSION = 1;

export const DIFFICULTIES = ['easy', 'moderate', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const FACILITIES = ['parking', 'toilet', 'cafe'] as const;
export type Facility = (typeof FACILITIES)[number];

const stageSchema = z.object({
  title: z.string().min(1),
  /** Distances along the whole route. */
  startM: z.number().nonnegative(),
  endM: z.number().nonnegative(),
  ascentM: z.number().nonnegative(),
  estHours: z.number().positive(),
});
export type Stage = z.infer<typeof stageSchema>;

/** Everything that Walk Detail shows. The catalogue and the package manifest both carry it. */
export const walkDetailsSchema = z.object({
  walkId: walkIdSchema,
  version: z.int().positive(),
  title: z.string().min(1),
  region: z.string().min(1),
  distanceKm: z.number().positive(),
  estHours: z.number().positive(),
  difficulty: z.enum(DIFFICULTIES),
  /** The extent of the route. */
  bbox: boundingBoxSchema,
  hasSelfies: z.boolean(),
  summary: z.string(),
  notice: z.string().optional(),
  start: z.object(latLonShape),
  finish: z.object(latLonShape),
  isCircular: z.boolean(),
  facilities: z.array(z.enum(FACILITIES)),
  ascentM: z.number().nonnegative(),
  photoCount: z.int().nonnegative(),
  /** Empty for a walk that is not divided into stages. */
  stages: z.array(stageSchema),
  /** The route, simplified for a thumbnail. */
  outline: latLonLineSchema,
  /** Coarser than the profile inside the package. */
  rockProfile: rockProfileSchema,
});
export type WalkDetails = z.infer<typeof walkDetailsSchema>;

export const catalogueEntrySchema = walkDetailsSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  /** Absolute, or relative to the URL of the catalogue. */
  packageUrl: z.string().min(1),
  packageBytes: z.int().positive(),
  packageMd5: z.string().regex(/^[0-9a-f]{32}$/),
  /** The sum of the sizes of the archive's entries. */
  unpackedBytes: z.int().positive(),
  /** Inline, so that listing the catalogue takes one request and works offline. */
  coverDataUri: z.string().startsWith('data:image/webp;base64,'),
});
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;
