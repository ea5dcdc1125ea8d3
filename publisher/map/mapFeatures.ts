import polylabel from 'polylabel';

import type { BoundingBox } from '@/utils/geodesy/types';
import type { TileFeatureProperties, TileLayerName } from '@/utils/walkPackage/tileSchema';

import { calculateTileWidthM } from '../geometry/projections';
import {
  type Area,
  calculatePolygonAreaM2,
  calculateShapeBounds,
  isArea,
  listPolygons,
  type Shape,
} from '../geometry/shapes';
import { restrictToPackagedGlyphs } from './glyphs';
import {
  type Classification,
  classifyArea,
  classifyLine,
  classifyPoint,
  type OsmTags,
} from './osmTags';
import { MAX_VECTOR_ZOOM } from './tileCoverage';

export interface MapFeature extends TileFeatureProperties {
  layer: TileLayerName;
  minZoom: number;
  shape: Shape;
  bounds: BoundingBox;
}

const TILE_WIDTH_PT = 512;
const MIN_AREA_WIDTH_PT = 2;
const MIN_LABELLED_AREA_WIDTH_PT = 40;
const LABEL_PRECISION_DEG = 0.0002;

function createFeature(
  classification: Classification,
  shape: Shape,
  labels?: Pick<MapFeature, 'name' | 'heightM'>,
): MapFeature {
  return {
    layer: classification.layer,
    class: classification.class,
    minZoom: classification.minZoom,
    name: labels?.name,
    heightM: labels?.heightM,
    shape,
    bounds: calculateShapeBounds(shape),
  };
}

function parseName(value: unknown): string | undefined {
  return (typeof value === 'string' && restrictToPackagedGlyphs(value)) || undefined;
}

/** `ele` is in metres unless it states another unit. */
function parseHeightM(ele: unknown): number | undefined {
  const match = /^(\d{1,4}(\.\d+)?) ?m?$/.exec(String(ele));
  return match ? Math.round(Number(match[1])) : undefined;
}

function createPointFeatures(shape: Shape, tags: OsmTags): MapFeature[] {
  const classification = classifyPoint(tags);
  const name = classification && parseName(tags.name);
  if (!classification || !name) {
    return [];
  }
  const heightM = classification.class === 'peak' ? parseHeightM(tags.ele) : undefined;
  return [createFeature(classification, shape, { name, heightM })];
}

function createLineFeatures(shape: Shape, tags: OsmTags): MapFeature[] {
  const classification = classifyLine(tags);
  if (!classification) {
    return [];
  }
  const name = classification.layer === 'barrier' ? undefined : parseName(tags.name);
  return [createFeature(classification, shape, { name })];
}

/** An area, and later its label, appears at the zoom where it is wide enough to be seen. */
function createAreaFeatures(shape: Area, tags: OsmTags): MapFeature[] {
  const classification = classifyArea(tags);
  if (!classification) {
    return [];
  }
  const largestPart = listPolygons(shape)
    .map((rings) => ({ rings, areaM2: Math.max(1, calculatePolygonAreaM2(rings)) }))
    .reduce((largest, part) => (part.areaM2 > largest.areaM2 ? part : largest));
  const [[[, lat]]] = largestPart.rings;
  const widthPtAtZoom0 =
    (Math.sqrt(largestPart.areaM2) / calculateTileWidthM(0, lat)) * TILE_WIDTH_PT;
  const findMinZoom = (minWidthPt: number): number =>
    Math.min(
      MAX_VECTOR_ZOOM,
      Math.max(classification.minZoom, Math.ceil(Math.log2(minWidthPt / widthPtAtZoom0))),
    );

  const features = [
    createFeature({ ...classification, minZoom: findMinZoom(MIN_AREA_WIDTH_PT) }, shape),
  ];
  const name = parseName(tags.name);
  const isLake = classification.class === 'water' && tags.water !== 'river' && !tags.waterway;
  if (name && (isLake || classification.class === 'wood')) {
    const [labelLon, labelLat] = polylabel(largestPart.rings, LABEL_PRECISION_DEG);
    const minZoom = findMinZoom(MIN_LABELLED_AREA_WIDTH_PT);
    const point: Shape = { type: 'Point', coordinates: [labelLon, labelLat] };
    features.push(
      createFeature({ layer: 'label', class: classification.class, minZoom }, point, { name }),
    );
  }
  return features;
}

/** Returns what the map draws for one OpenStreetMap feature, which is often nothing. */
export function createMapFeatures(shape: Shape, tags: OsmTags): MapFeature[] {
  if (shape.type === 'Point') {
    return createPointFeatures(shape, tags);
  }
  return isArea(shape) ? createAreaFeatures(shape, tags) : createLineFeatures(shape, tags);
}
