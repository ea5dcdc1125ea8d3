import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import { readGeoJson, type SourceFeature } from '../formats/readGeoJson';
import type { IssueLog, SourceLocation } from '../IssueLog';
import { createMapFeatures, type MapFeature } from '../map/mapFeatures';
import { createCoverageFilter, type TileCoverage } from '../map/tileCoverage';

const FILE_NAMES = ['basemap.geojson', 'basemap.geojsonseq'].flatMap((name) => [
  name,
  `${name}.gz`,
]);

export function findBasemapPath(sourceDirectory: string, log: IssueLog): string | null {
  const paths = FILE_NAMES.map((name) => join(sourceDirectory, name)).filter(existsSync);
  for (const path of paths.slice(1)) {
    log.addError({ path }, `${basename(paths[0])} is also a base map. Keep only one of the two.`);
  }
  return paths[0] ?? null;
}

/** Returns the features of each coverage. The rest of the file is never held in memory. */
export async function readBasemap(
  path: string | null,
  coverages: TileCoverage[],
  log: IssueLog,
): Promise<MapFeature[][]> {
  const featureLists = coverages.map((): MapFeature[] => []);
  if (!path) {
    return featureLists;
  }
  const coverageFilters = coverages.map(createCoverageFilter);
  const addFeature = ({ shape, values }: SourceFeature): void => {
    for (const feature of createMapFeatures(shape, values)) {
      coverageFilters.forEach((isCovered, index) => {
        if (isCovered(feature.minZoom, feature.bounds)) {
          featureLists[index].push(feature);
        }
      });
    }
  };
  // The publisher's user did not draw this data, so a broken feature must not stop the build.
  const invalidLocations: SourceLocation[] = [];
  await readGeoJson(path, log, addFeature, (location) => invalidLocations.push(location));
  if (invalidLocations.length > 0) {
    log.addWarning(
      invalidLocations[0],
      `The geometry is missing or invalid, so it is left out (${invalidLocations.length} in all).`,
    );
  }
  return featureLists;
}
