import type { Feature, GeoJsonProperties } from 'geojson';

import { parseLocations, SETTLEMENTS, SITES, STATIONS, SUMMITS } from '../content/gazetteer';
import { COMMONS, WOODS } from '../content/vegetation';
import type { World } from '../createWorld';
import { findNearestLine } from '../geometry/lineIndex';
import { interpolatePoint, movePoint, type Point } from '../geometry/plane';
import { measureLine } from '../geometry/polyline';
import { type Raster, tracePolygons } from '../geometry/raster';
import { createBlob, createRibbon } from '../geometry/shapes';
import { getCoverAt } from '../landscape/landCover';
import { MIN_RIVER_WIDTH_M } from '../landscape/rivers';
import { createRandom } from '../random';
import { createLineFeature, createPointFeature, createPolygonFeature } from './geoJson';

const MIN_AREA_PERIMETER_M = 330;
const QUARRY_RADIUS_M = 95;

/** The features of the base map, with OpenStreetMap tags. */
export function createBasemap(world: World): Feature[] {
  return [
    ...createLandFeatures(world),
    ...createWaterFeatures(world),
    ...world.hedges.map(({ points }) => createLineFeature(points, { barrier: 'hedge' })),
    ...world.ways.map(({ points, wayClass, name }) =>
      createLineFeature(points, { highway: wayClass, ref: name }),
    ),
    ...world.railways.map(({ points }) => createLineFeature(points, { railway: 'rail' })),
    ...world.buildings.map((ring) => createPolygonFeature([ring], { building: 'yes' })),
    ...createLabelFeatures(world),
  ];
}

function createLandFeatures({ landCover, orchards, history, isMapped }: World): Feature[] {
  const traceAreas = (depths: Raster, tags: GeoJsonProperties): Feature[] =>
    tracePolygons(depths)
      .map((rings) => rings.filter((ring) => measureLine(ring).lengthM > MIN_AREA_PERIMETER_M))
      .filter(([outerRing]) => outerRing?.some(isMapped))
      .map((rings) => createPolygonFeature(rings, tags));
  return [
    ...traceAreas(landCover.builtUp, { landuse: 'residential' }),
    ...traceAreas(landCover.common, { natural: 'heath' }),
    ...traceAreas(landCover.wood, { natural: 'wood' }),
    ...orchards.map((ring) => createPolygonFeature([ring], { landuse: 'orchard' })),
    ...history
      .filter(({ kind }) => kind === 'quarry')
      .map(({ points }) =>
        createPolygonFeature([createBlob(points[0], QUARRY_RADIUS_M)], { landuse: 'quarry' }),
      ),
  ];
}

function createWaterFeatures(world: World): Feature[] {
  const { rivers, streams, lakes, history, isMapped } = world;
  return [
    ...rivers.map(({ points, name, widthM }) =>
      createLineFeature(points, {
        waterway: widthM >= MIN_RIVER_WIDTH_M ? 'river' : 'stream',
        name,
      }),
    ),
    ...rivers
      .filter(({ widthM }) => widthM > 2 * MIN_RIVER_WIDTH_M)
      .map(({ points, widthM }) =>
        createPolygonFeature([createRibbon(points, widthM)], { natural: 'water', water: 'river' }),
      ),
    ...streams
      .filter(({ points }) => points.some(isMapped))
      .map(({ points }) => createLineFeature(points, { waterway: 'stream' })),
    ...history
      .filter(({ kind }) => kind === 'canal')
      .map(({ points }) => createLineFeature(points, { waterway: 'canal' })),
    ...lakes.map((lake) =>
      createPolygonFeature([createBlob(lake, lake.value)], { natural: 'water', name: lake.name }),
    ),
    ...createPonds(world).map((ring) =>
      createPolygonFeature([ring], { natural: 'water', water: 'pond' }),
    ),
  ];
}

/** A pond near most farms, and one at the source of some streams. */
function createPonds({ farms, streams, landCover, wayIndex, isMapped }: World): Point[][] {
  const random = createRandom('ponds');
  return [
    ...farms.map((farm) => movePoint(farm, random.getNumber(0, 360), 120)),
    ...streams.map(({ points }) => points[0]),
  ]
    .filter((centre) => random.getBoolean(0.5) && isMapped(centre))
    .filter(
      (centre) =>
        getCoverAt(landCover, centre) === 'farmland' && !findNearestLine(wayIndex, centre, 45),
    )
    .map((centre) => createBlob(centre, random.getNumber(12, 30)));
}

function createLabelFeatures({ farms }: World): Feature[] {
  return [
    ...SETTLEMENTS.map((place) =>
      createPointFeature(place, { place: place.kind, name: place.name }),
    ),
    ...SUMMITS.map((summit) =>
      createPointFeature(summit, {
        natural: 'peak',
        name: summit.name,
        ele: String(summit.heightM),
      }),
    ),
    ...STATIONS.map((station) =>
      createPointFeature(station, { railway: 'station', name: station.name }),
    ),
    ...[...SITES, ...farms].map((site) =>
      createPointFeature(site, { place: 'locality', name: site.name }),
    ),
    ...[...WOODS, ...COMMONS].map(({ name, axis }) => {
      const [first, second = first] = parseLocations(axis);
      return createPointFeature(interpolatePoint(first, second, 0.5), { place: 'locality', name });
    }),
  ];
}
