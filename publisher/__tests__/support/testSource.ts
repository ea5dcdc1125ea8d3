import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { writeArrayBuffer } from 'geotiff';
import sharp from 'sharp';

import { formatIssue } from '../../formatReport';
import { IssueLog } from '../../IssueLog';
import { readSource } from '../../source/readSource';

const temporaryDirectories: string[] = [];
afterAll(() => temporaryDirectories.forEach((path) => rmSync(path, { recursive: true })));

export function createTemporaryDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'publisher-test-'));
  temporaryDirectories.push(path);
  return path;
}

/** A null content leaves the file out. */
export function writeFiles(directory, files) {
  for (const [name, content] of Object.entries(files)) {
    if (content !== null) {
      mkdirSync(dirname(join(directory, name)), { recursive: true });
      writeFileSync(join(directory, name), content);
    }
  }
}

export function formatPoints(tag, coords) {
  return coords.map(([lat, lon]) => `<${tag} lat="${lat}" lon="${lon}"/>`).join('\n');
}

export function formatGpx(body, version = '1.1') {
  const namespace = `http://www.topografix.com/GPX/${version.replace('.', '/')}`;
  return `<?xml version="1.0"?>\n<gpx version="${version}" xmlns="${namespace}">\n${body}\n</gpx>`;
}

export function formatTrack(coords) {
  return formatGpx(`<trk><trkseg>${formatPoints('trkpt', coords)}</trkseg></trk>`);
}

export function formatWalkYaml(extraLines = '', version = 1) {
  return `title: Ridge\nversion: ${version}\nregion: Herefordshire\ndifficulty: easy\nsummary: A ridge.\n${extraLines}`;
}

/** Due north for 2,224 m. */
export const ROUTE = [
  [52.1, -2.34],
  [52.11, -2.34],
  [52.12, -2.34],
];

/** Writes a valid source with the walk `ridge`, and then `files` over it. */
export function createSource(files = {}) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, {
    'region.yaml': 'reportEmail: paths@example.org\n',
    'walks/ridge/walk.yaml': formatWalkYaml(),
    'walks/ridge/route.gpx': formatTrack(ROUTE),
    ...files,
  });
  return directory;
}

export async function readTestSource(files) {
  const directory = createSource(files);
  const log = new IssueLog(directory);
  const source = await readSource(directory, undefined, log);
  return {
    region: source.region,
    walk: source.walks[0],
    errors: log.errors.map(formatIssue),
    warnings: log.warnings.map(formatIssue),
  };
}

export function createRing(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function createFeature(properties, type, coordinates) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export function formatGeoJson(features, members = {}) {
  return JSON.stringify({ type: 'FeatureCollection', ...members, features });
}

export const ROCK_UNITS_CSV =
  'id,name,ageTopMa,ageBaseMa\nshale,Shale,420,430\ngranite,Granite,670,680\n';

export function createImage(width = 64, height = 48, background = 'green') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** A GeoTIFF of 80 x 80 cells over 4 km of the national grid around `ROUTE`. */
export function createTerrain(getHeightM, metadata = {}) {
  const size = 80;
  const heightsM = Float32Array.from({ length: size * size }, (_, index) =>
    getHeightM(index % size, Math.floor(index / size)),
  );
  return Buffer.from(
    writeArrayBuffer(heightsM, {
      width: size,
      height: size,
      ModelPixelScale: [50, 50, 0],
      ModelTiepoint: [0, 0, 0, 375_000, 248_000, 0],
      GTModelTypeGeoKey: 1,
      ProjectedCSTypeGeoKey: 27700,
      ...metadata,
    }),
  );
}
