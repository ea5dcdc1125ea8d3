import { join } from 'node:path';

import { FORMAT_VERSION } from '@/utils/walkPackage/catalogueSchema';
import type { HistoryFeature, RockProfile, Waypoint } from '@/utils/walkPackage/contentSchemas';
import { COVER_FILE } from '@/utils/walkPackage/packageLayout';
import type { Manifest } from '@/utils/walkPackage/packageSchema';

import { COORDINATE_DECIMALS, roundTo } from '../geometry/rounding';
import { calculateShapeBounds } from '../geometry/shapes';
import type { IssueLog } from '../IssueLog';
import { readGlyphEntries } from '../map/glyphs';
import type { MapFeature } from '../map/mapFeatures';
import { createTerrainTiles } from '../map/terrainTiles';
import { createCoverageFilter, type MapExtent } from '../map/tileCoverage';
import { createVectorTiles } from '../map/vectorTiles';
import type { RegionSource } from '../source/readRegion';
import type { WalkSource } from '../source/readWalk';
import { readTerrain } from '../terrain/terrainFile';
import { clipGeology } from './clipGeology';
import { createCover } from './cover';
import { formatPhotoId, packageImages } from './packageImages';
import { createRockProfile } from './rockProfile';
import { sampleRouteHeights } from './routeHeights';
import { createRouteLines } from './routeLines';
import { createWalkDetails } from './walkDetails';
import { zipPackage } from './zipPackage';

export interface ArchiveSource {
  walk: WalkSource;
  region: RegionSource;
  extent: MapExtent;
  basemapFeatures: MapFeature[];
}

/** History features are kept, whole, as far out as the map reaches at this zoom: about 4 km. */
const HISTORY_ZOOM = 13;
/** A shorter gap is a sliver between two polygons. */
const MIN_GEOLOGY_GAP_M = 20;

function createWaypoints({ walkId, waypoints, photos }: WalkSource): Waypoint[] {
  return waypoints.map(({ photoPath, ...waypoint }, index) => {
    const seq = photos.findIndex((photo) => photo.image.path === photoPath);
    const photoId = seq < 0 ? undefined : formatPhotoId(seq);
    return { id: `waypoint-${index + 1}`, walkId, ...waypoint, photoId };
  });
}

function selectHistoryFeatures({ walk, region, extent }: ArchiveSource): HistoryFeature[] {
  const isCovered = createCoverageFilter(extent.vectorCoverage);
  return region.historyFeatures
    .filter(({ geometry }) => isCovered(HISTORY_ZOOM, calculateShapeBounds(geometry)))
    .map((feature, index) => ({ id: `history-${index + 1}`, walkId: walk.walkId, ...feature }));
}

function warnAboutCoverage(source: ArchiveSource, { spans }: RockProfile, log: IssueLog): void {
  const location = { path: join(source.walk.directory, 'route.gpx') };
  const gaps = spans.filter(
    ({ rockUnitId, startM, endM }) => rockUnitId === null && endM - startM >= MIN_GEOLOGY_GAP_M,
  );
  if (gaps.length > 0) {
    const gapLengthM = gaps.reduce((total, { startM, endM }) => total + endM - startM, 0);
    log.addWarning(
      location,
      `${gapLengthM} m of the route has no geology, first at ${gaps[0].startM} m from the start. ` +
        'Extend geology.geojson to cover it.',
    );
  }
  if (source.basemapFeatures.length === 0) {
    log.addWarning(
      location,
      'The map has no paths or roads. Add a basemap.geojson that covers the route.',
    );
  }
}

function describeMap(extent: MapExtent, hasTerrain: boolean): Manifest['map'] {
  const { vectorCoverage, terrainCoverage } = extent;
  const [west, south, east, north] = extent.corridorBounds.map((degrees) =>
    roundTo(degrees, COORDINATE_DECIMALS),
  );
  return {
    bounds: [west, south, east, north],
    vectorTiles: { minZoom: vectorCoverage.minZoom, maxZoom: vectorCoverage.maxZoom },
    terrainTiles: hasTerrain
      ? { minZoom: terrainCoverage.minZoom, maxZoom: terrainCoverage.maxZoom }
      : null,
  };
}

/** Returns the bytes of the walk's package, or null if an image or the region's settings are invalid. */
export async function buildArchive(
  source: ArchiveSource,
  log: IssueLog,
): Promise<Uint8Array | null> {
  const { walk, region, extent, basemapFeatures } = source;
  const rockUnits = clipGeology(region.rockUnits.rows, region.outcrops, extent.routeBounds);
  const usedIllustrationIds = new Set(
    [walk.settings, ...rockUnits].flatMap(({ illustrationIds }) => illustrationIds),
  );
  const illustrations = region.illustrations.rows.filter(({ id }) => usedIllustrationIds.has(id));
  const images = await packageImages(walk, illustrations, log);
  if (!images || !region.settings) {
    return null;
  }

  const terrain = region.terrainPath
    ? await readTerrain(region.terrainPath, extent.terrainBounds)
    : null;
  const heightsM = sampleRouteHeights(walk, terrain, log);
  const rockProfile = createRockProfile(walk.routeIndex, heightsM, rockUnits);
  warnAboutCoverage(source, rockProfile, log);

  const { entries: imageEntries, ...imageData } = images;
  const data = {
    manifest: {
      formatVersion: FORMAT_VERSION,
      details: createWalkDetails(walk, rockProfile),
      ...region.settings,
      illustrationIds: walk.settings.illustrationIds,
      map: describeMap(extent, terrain !== null),
    } satisfies Manifest,
    routeLines: createRouteLines(walk),
    rockProfile,
    waypoints: createWaypoints(walk),
    historyFeatures: selectHistoryFeatures(source),
    rockUnits,
    ...imageData,
  };
  const fileEntries = {
    [COVER_FILE]: await createCover(walk, heightsM, terrain, basemapFeatures),
    ...imageEntries,
    ...createVectorTiles(basemapFeatures, terrain, extent.vectorCoverage),
    ...(terrain && (await createTerrainTiles(terrain, extent.terrainCoverage))),
    ...(await readGlyphEntries()),
  };
  return zipPackage(data, fileEntries, { path: walk.directory });
}
