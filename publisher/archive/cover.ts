import type { Sharp } from 'sharp';

import { calculateBoundingBox, expandBoundingBox } from '@/utils/geodesy/boundingBox';
import type { BoundingBox } from '@/utils/geodesy/types';
import { getRoutePointAt } from '@/utils/route/routeIndex';
import type { TileClass, TileLayerName } from '@/utils/walkPackage/tileSchema';

import { convertToMercator } from '../geometry/projections';
import { calculateLongestSideM, listPaths, type Path } from '../geometry/shapes';
import type { MapFeature } from '../map/mapFeatures';
import type { WalkSource } from '../source/readWalk';
import type { MercatorRaster, TerrainModel } from '../terrain/terrainModel';
import { decodeImage } from './encodeImage';
import { renderRelief } from './reliefImage';

const WIDTH_PX = 1600;
const HEIGHT_PX = 1000;
const QUALITY = 80;
/** The route stays within a square crop, and clear of a title over the lower edge. */
const ROUTE_SIZE_PX = 620;
const ROUTE_CENTRE_Y_PX = 440;
const MAX_WHOLE_ROUTE_SIZE_M = 15_000;
const STRETCH_RADIUS_M = 3500;
/** The terrain has no detail that half the resolution would lose. */
const RELIEF_SCALE = 2;
const MAP_TILE_WIDTH_PX = 1024;
const ROUTE_COLOR = '#c2185b';

/** SVG attributes, in drawing order. */
const FEATURE_STYLES: [TileClass<TileLayerName>, string][] = [
  ['wood', 'fill="#2f6b43" fill-opacity="0.3"'],
  ['stream', 'stroke="#6aa9cf" stroke-width="2" stroke-opacity="0.8"'],
  ['river', 'stroke="#6aa9cf" stroke-width="5"'],
  ['water', 'fill="#7db7d9"'],
  ['minor', 'stroke="#fffdf4" stroke-width="2" stroke-opacity="0.45"'],
  ['secondary', 'stroke="#fffdf4" stroke-width="2.5" stroke-opacity="0.55"'],
  ['main', 'stroke="#fffdf4" stroke-width="3" stroke-opacity="0.6"'],
];

/** A long trail would be a thread on featureless ground, so its cover shows its highest stretch. */
function selectSubject({ routePoints, routeIndex }: WalkSource, heightsM: number[]): BoundingBox {
  const routeBounds = calculateBoundingBox(routePoints);
  if (calculateLongestSideM(routeBounds) <= MAX_WHOLE_ROUTE_SIZE_M) {
    return routeBounds;
  }
  const highestFraction = heightsM.indexOf(Math.max(...heightsM)) / (heightsM.length - 1);
  const highestPoint = getRoutePointAt(routeIndex, highestFraction * routeIndex.lengthM);
  return expandBoundingBox(calculateBoundingBox([highestPoint]), STRETCH_RADIUS_M);
}

function createFrame([west, south, east, north]: BoundingBox): MercatorRaster {
  const [left, top] = convertToMercator({ lat: north, lon: west });
  const [right, bottom] = convertToMercator({ lat: south, lon: east });
  const pixelSize = Math.max(right - left, bottom - top) / ROUTE_SIZE_PX;
  return {
    left: (left + right) / 2 - (WIDTH_PX / 2) * pixelSize,
    top: (top + bottom) / 2 - ROUTE_CENTRE_Y_PX * pixelSize,
    pixelSize,
    widthPx: WIDTH_PX,
    heightPx: HEIGHT_PX,
  };
}

function projectToFrame(frame: MercatorRaster, [lon, lat]: Path[number]): [x: number, y: number] {
  const [x, y] = convertToMercator({ lat, lon });
  return [(x - frame.left) / frame.pixelSize, (y - frame.top) / frame.pixelSize];
}

function isInFrame(frame: MercatorRaster, [west, south, east, north]: BoundingBox): boolean {
  const [left, top] = projectToFrame(frame, [west, north]);
  const [right, bottom] = projectToFrame(frame, [east, south]);
  return right > 0 && left < WIDTH_PX && bottom > 0 && top < HEIGHT_PX;
}

function drawOverlay(frame: MercatorRaster, route: Path, features: MapFeature[]): string {
  const formatPoint = (position: Path[number]): string =>
    projectToFrame(frame, position)
      .map((value) => value.toFixed(1))
      .join(' ');
  const drawPaths = (paths: Path[], attributes = ''): string =>
    `<path ${attributes} d="${paths.map((path) => `M${path.map(formatPoint).join('L')}`).join('')}"/>`;

  const zoom = -Math.log2(frame.pixelSize * MAP_TILE_WIDTH_PX);
  const visibleFeatures = features.filter(
    ({ layer, minZoom, bounds }) =>
      layer !== 'label' && minZoom <= zoom && isInFrame(frame, bounds),
  );
  const featureGroups = FEATURE_STYLES.map(([tileClass, attributes]) => {
    const elements = visibleFeatures
      .filter((feature) => feature.class === tileClass)
      .map(({ shape }) => drawPaths(listPaths(shape)));
    return `<g ${attributes}>${elements.join('')}</g>`;
  });
  const endMarkers = [route[route.length - 1], route[0]].map(
    (position) =>
      `<circle transform="translate(${formatPoint(position)})" r="16" fill="#fff" stroke="${ROUTE_COLOR}" stroke-width="9"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}"
    fill="none" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round">
    ${featureGroups.join('')}
    ${drawPaths([route], 'stroke="#fff" stroke-width="20"')}
    ${drawPaths([route], `stroke="${ROUTE_COLOR}" stroke-width="11"`)}
    ${endMarkers.join('')}
  </svg>`;
}

function encodeCover(pipeline: Sharp): Promise<Buffer> {
  return pipeline.resize(WIDTH_PX, HEIGHT_PX).webp({ quality: QUALITY }).toBuffer();
}

/** Returns the walk's own cover, or else its route drawn over shaded relief. */
export function createCover(
  walk: WalkSource,
  routeHeightsM: number[],
  terrain: TerrainModel | null,
  features: MapFeature[],
): Promise<Buffer> {
  if (walk.cover) {
    return decodeImage(walk.cover, encodeCover);
  }
  const frame = createFrame(selectSubject(walk, routeHeightsM));
  const relief = renderRelief(terrain, {
    ...frame,
    pixelSize: frame.pixelSize * RELIEF_SCALE,
    widthPx: WIDTH_PX / RELIEF_SCALE,
    heightPx: HEIGHT_PX / RELIEF_SCALE,
  });
  const route: Path = walk.routePoints.map(({ lat, lon }) => [lon, lat]);
  const overlay = Buffer.from(drawOverlay(frame, route, features));
  return encodeCover(relief.composite([{ input: overlay }]));
}
