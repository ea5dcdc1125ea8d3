import { calculateBoundingBox } from '@/utils/geodesy/boundingBox';
import { calculateDistanceM } from '@/utils/geodesy/distance';
import { calculateAscentM } from '@/utils/route/ascent';
import { FACILITIES, type Stage, type WalkDetails } from '@/utils/walkPackage/catalogueSchema';
import type { RockProfile } from '@/utils/walkPackage/contentSchemas';

import { roundPosition, roundTo } from '../geometry/rounding';
import type { WalkSource } from '../source/readWalk';
import { coarsenRockProfile } from './rockProfile';
import { sampleRoute } from './routeLines';

/** Naismith's rule, at the pace of someone who stops to look at rocks. */
const DISTANCE_PER_HOUR_M = 4000;
const ASCENT_PER_HOUR_M = 500;
const ASCENT_NOISE_THRESHOLD_M = 3;
const MAX_CIRCUIT_GAP_M = 250;
const OUTLINE_INTERVAL_COUNT = 160;
const OUTLINE_DECIMALS = 5;

interface Effort {
  ascentM: number;
  hours: number;
}

function calculateEffort(
  { elevationsM, lengthM }: RockProfile,
  startM: number,
  endM: number,
): Effort {
  const findIndex = (distanceM: number): number =>
    Math.round((distanceM / lengthM) * (elevationsM.length - 1));
  const heightsM = elevationsM.slice(findIndex(startM), findIndex(endM) + 1);
  const ascentM = Math.round(calculateAscentM(heightsM, ASCENT_NOISE_THRESHOLD_M));
  return { ascentM, hours: (endM - startM) / DISTANCE_PER_HOUR_M + ascentM / ASCENT_PER_HOUR_M };
}

/** Half hours up to a day's walking, and whole hours beyond it. */
function roundHours(hours: number): number {
  return hours > 10 ? Math.round(hours) : Math.max(0.5, Math.round(hours * 2) / 2);
}

export function createWalkDetails(walk: WalkSource, rockProfile: RockProfile): WalkDetails {
  const { settings, routePoints, routeIndex } = walk;
  const { lengthM } = routeIndex;
  const [start, finish] = [routePoints[0], routePoints[routePoints.length - 1]].map(roundPosition);
  const effort = calculateEffort(rockProfile, 0, lengthM);
  const paceFactor = (settings.estHours ?? effort.hours) / effort.hours;
  const stages = walk.stages.map(({ title, startM, endM }): Stage => {
    const { ascentM, hours } = calculateEffort(rockProfile, startM, endM);
    const estHours = roundHours(hours * paceFactor);
    return { title, startM: Math.round(startM), endM: Math.round(endM), ascentM, estHours };
  });

  return {
    walkId: walk.walkId,
    version: settings.version,
    title: settings.title,
    region: settings.region,
    distanceKm: roundTo(lengthM / 1000, 2),
    estHours: settings.estHours ?? roundHours(effort.hours),
    difficulty: settings.difficulty,
    bbox: calculateBoundingBox(routePoints),
    hasSelfies: walk.selfieSpots.length > 0,
    summary: settings.summary,
    notice: settings.notice,
    start,
    finish,
    isCircular: calculateDistanceM(start, finish) <= Math.min(MAX_CIRCUIT_GAP_M, lengthM / 10),
    facilities: FACILITIES.filter((facility) =>
      walk.waypoints.some(({ type }) => type === facility),
    ),
    ascentM: effort.ascentM,
    photoCount: walk.photos.length,
    stages,
    outline: sampleRoute(routeIndex, OUTLINE_INTERVAL_COUNT).map(({ lat, lon }) => [
      roundTo(lat, OUTLINE_DECIMALS),
      roundTo(lon, OUTLINE_DECIMALS),
    ]),
    rockProfile: coarsenRockProfile(rockProfile),
  };
}
