import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

import {
  calculateTrackDistanceM,
  selectStoredPoints,
  setFixInterval,
  WALKING_SPEED_M_PER_S,
} from '@/test/support/trackFixtures';
import { calculateDistanceM } from '@/utils/geodesy/distance';
import { buildFinishedTrack } from '@/utils/recording/track';
import { createRouteIndex, getRoutePointAt } from '@/utils/route/routeIndex';

/** A stop is at least 2 minutes within 15 m of one position. */
const MIN_STOP_DURATION_MS = 120_000;
const STOP_RADIUS_M = 15;

function readFixes(path: string, accM: number) {
  const text = readFileSync(join(process.env.REFERENCE_DIRECTORY, path), 'utf8');
  const elements = new DOMParser().parseFromString(text, 'text/xml').getElementsByTagName('trkpt');
  return Array.from(elements, (element) => ({
    lat: Number(element.getAttribute('lat')),
    lon: Number(element.getAttribute('lon')),
    t: element.getElementsByTagName('time')[0]?.textContent,
    altM: null,
    accM,
  }));
}

function findStops(fixes) {
  const stops = [];
  for (let start = 0; start < fixes.length; start++) {
    let end = start;
    while (fixes[end + 1] && calculateDistanceM(fixes[start], fixes[end + 1]) <= STOP_RADIUS_M)
      end++;
    const [startMs, endMs] = [fixes[start], fixes[end]].map(({ t }) => Date.parse(t));
    if (endMs - startMs >= MIN_STOP_DURATION_MS) stops.push({ startMs, endMs });
  }
  return stops;
}

/** The length of the steps that end during the stop. */
function calculateStopDistanceM(anchors, { startMs, endMs }) {
  return anchors.slice(1).reduce((sumM, anchor, index) => {
    const timeMs = Date.parse(anchor.t);
    const isDuringStop = timeMs > startMs && timeMs <= endMs;
    return isDuringStop ? sumM + calculateDistanceM(anchors[index], anchor) : sumM;
  }, 0);
}

describe.each(['maemo_walk_1s_gpx10.gpx', 'osmand_walk_5s.gpx'])('%s', (fileName) => {
  it.each([5, 10, 20])('adds under 35 m in any stop at an accuracy of %i m', (accM) => {
    const fixes = readFixes(`gpx/${fileName}`, accM);
    const [{ anchors }] = buildFinishedTrack(selectStoredPoints(fixes)).segments;

    const distancesM = findStops(fixes).map((stop) => calculateStopDistanceM(anchors, stop));

    expect(distancesM).not.toHaveLength(0);
    expect(Math.max(...distancesM)).toBeLessThan(35);
  });
});

describe('the first kilometre of British Camp', () => {
  const coords = readFixes('source/walks/british-camp/route.gpx', 5).map(({ lat, lon }) => [
    lat,
    lon,
  ]);
  const routeIndex = createRouteIndex([{ coords }]);

  it.each([5, 10, 20])('measures 1 km to 3%% at an accuracy of %i m', (accM) => {
    const fixes = Array.from(
      { length: Math.round(1000 / WALKING_SPEED_M_PER_S) + 1 },
      (_, elapsedS) => ({
        ...getRoutePointAt(routeIndex, elapsedS * WALKING_SPEED_M_PER_S),
        accM,
      }),
    );

    const distanceM = calculateTrackDistanceM(selectStoredPoints(setFixInterval(fixes, 1)));

    expect(Math.abs(distanceM - 1000)).toBeLessThanOrEqual(30);
  });
});
