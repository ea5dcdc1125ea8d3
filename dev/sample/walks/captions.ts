import { getCompassPoint } from '@/utils/geodesy/bearing';

import {
  COMPASS_NAMES,
  LANE_REMARKS,
  SETTING_PHRASES,
  SETTING_REMARKS,
  SLOPE_VERBS,
} from '../content/captionTexts';
import { ROCK_REMARKS } from '../content/rocks/rockRemarks';
import { describeRockAge, ROCK_UNITS, type RockUnitId } from '../content/rockUnits';
import { CROSSING_KINDS, MIN_TURN_DEG, type ViewFeature } from '../pictures/types';
import type { RouteEvent } from './types';
import { getSide, type Viewpoint } from './viewpoint';

export interface CaptionInput {
  event: RouteEvent;
  viewpoint: Viewpoint;
  /** Sentences about what the picture shows. */
  sightRemarks: string[];
  /** Sentences about the wider area, such as the distance to the next landmark. */
  areaRemarks: string[];
}

/** Call it for each photo in walking order: it tracks the phrases used, to avoid repeats. */
export type CaptionWriter = (input: CaptionInput) => string;

/** Their notes recur along a walk, so their captions add a remark. */
const ROUTINE_FEATURE_KINDS: ViewFeature['kind'][] = ['fork', ...CROSSING_KINDS];
const SLOPE_GRADIENT = 0.06;
const MIN_BEND_DEG = 20;
const MIN_SHARP_TURN_DEG = 120;
/** The number of phrases that must follow a sight remark before it is used again. */
const SIGHT_REMARK_INTERVAL = 12;

export function createCaptionWriter(): CaptionWriter {
  const lastUseIndexes = new Map<string, number>();
  let useCount = 0;
  let describedRockUnitId: RockUnitId | undefined;
  let previousCompassName: string | undefined;

  const getLastUseIndex = (text: string): number => lastUseIndexes.get(text) ?? -Infinity;

  const pickLeastRecent = (texts: string[]): string => {
    const text = texts.reduce((best, other) =>
      getLastUseIndex(other) < getLastUseIndex(best) ? other : best,
    );
    lastUseIndexes.set(text, useCount++);
    return text;
  };

  const writeRemark = ({ viewpoint, sightRemarks, areaRemarks }: CaptionInput): string => {
    const { rockUnitId, setting, surface } = viewpoint;
    if (rockUnitId !== describedRockUnitId) {
      describedRockUnitId = rockUnitId;
      const { name, lithology } = ROCK_UNITS[rockUnitId];
      const { ageText } = describeRockAge(rockUnitId);
      return `You are now on the ${name}: ${lowerFirstLetter(lithology)}, ${ageText} old.`;
    }
    const sightRemark = sightRemarks.find(
      (text) => getLastUseIndex(text) < useCount - SIGHT_REMARK_INTERVAL,
    );
    if (sightRemark) return pickLeastRecent([sightRemark]);
    const localRemarks = surface === 'lane' ? LANE_REMARKS : SETTING_REMARKS[setting];
    return pickLeastRecent([...areaRemarks, ...listRockRemarks(rockUnitId), ...localRemarks]);
  };

  const writePlainHeading = (viewpoint: Viewpoint, compassName: string): string => {
    const { turnDeg, gradient, setting, surface } = viewpoint;
    const instruction =
      describeTurn(turnDeg) ?? `${pickLeastRecent(SLOPE_VERBS[getSlope(gradient)])} ${compassName}`;
    const phrase =
      surface === 'lane' ? 'along the lane' : pickLeastRecent(SETTING_PHRASES[setting]);
    return `${instruction} ${phrase}`;
  };

  /** Returns undefined if the heading or the previous caption already gives the direction. */
  const writeDirection = (
    { event, viewpoint }: CaptionInput,
    compassName: string,
  ): string | undefined => {
    const turn = describeTurn(viewpoint.turnDeg);
    if (event.isFinish || (!event.heading && !turn)) return undefined;
    if (turn && event.heading && !event.isTurnStated) {
      return `Then ${lowerFirstLetter(turn)}, heading ${compassName}.`;
    }
    if (compassName === previousCompassName) return undefined;
    return pickLeastRecent([`The way leads ${compassName}.`, `Follow the route ${compassName}.`]);
  };

  return (input) => {
    const { event, viewpoint } = input;
    const compassName = COMPASS_NAMES[getCompassPoint(viewpoint.bearingDeg)];
    const hasRemark = !event.feature || ROUTINE_FEATURE_KINDS.includes(event.feature.kind);
    const sentences = [
      `${event.heading ?? writePlainHeading(viewpoint, compassName)}.`,
      event.note,
      writeDirection(input, compassName),
      hasRemark ? writeRemark(input) : undefined,
    ];
    previousCompassName = compassName;
    return sentences.filter((sentence) => sentence !== undefined).join(' ');
  };
}

/** Returns an instruction such as "Bear left", or undefined if the route is nearly straight. */
export function describeTurn(turnDeg: number): string | undefined {
  const angleDeg = Math.abs(turnDeg);
  if (angleDeg < MIN_BEND_DEG) return undefined;
  if (angleDeg < MIN_TURN_DEG) return `Bear ${getSide(turnDeg)}`;
  return `${angleDeg < MIN_SHARP_TURN_DEG ? 'Turn' : 'Turn sharp'} ${getSide(turnDeg)}`;
}

function getSlope(gradient: number): keyof typeof SLOPE_VERBS {
  if (Math.abs(gradient) < SLOPE_GRADIENT) return 'level';
  return gradient > 0 ? 'uphill' : 'downhill';
}

function listRockRemarks(rockUnitId: RockUnitId): string[] {
  const { environment } = ROCK_UNITS[rockUnitId];
  const { period } = describeRockAge(rockUnitId);
  return [
    ...ROCK_REMARKS[rockUnitId],
    `Here in the ${period.name}, ${lowerFirstLetter(environment)}`,
  ];
}

function lowerFirstLetter(text: string): string {
  return text[0].toLowerCase() + text.slice(1);
}
