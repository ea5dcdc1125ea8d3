import { getCompassPoint } from '@/utils/geodesy/bearing';

import {
  COMPASS_NAMES,
  SETTING_PHRASES,
  SETTING_REMARKS,
  SLOPE_VERBS,
} from '../content/captionTexts';
import { describeRockAge, ROCK_UNITS, type RockUnitId } from '../content/rockUnits';
import { MIN_BEND_DEG, MIN_TURN_DEG } from './pathEvents';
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

/** Call it for each photo in walking order: it remembers what it has said, to avoid repeats. */
export type CaptionWriter = (input: CaptionInput) => string;

const SLOPE_GRADIENT = 0.06;

export function createCaptionWriter(): CaptionWriter {
  const lastUseIndexes = new Map<string, number>();
  let useCount = 0;
  let describedRockUnitId: RockUnitId | undefined;

  const pickLeastRecent = (texts: string[]): string => {
    const getLastUse = (text: string): number => lastUseIndexes.get(text) ?? -1;
    const text = texts.reduce((best, other) =>
      getLastUse(other) < getLastUse(best) ? other : best,
    );
    lastUseIndexes.set(text, useCount++);
    return text;
  };

  const writeHeading = ({ turnDeg, gradient, setting, surface }: Viewpoint): string => {
    const phrase =
      surface === 'lane' ? 'along the lane' : pickLeastRecent(SETTING_PHRASES[setting]);
    return `${describeTurn(turnDeg) ?? pickLeastRecent(SLOPE_VERBS[getSlope(gradient)])} ${phrase}`;
  };

  const writeRemark = ({ viewpoint, sightRemarks, areaRemarks }: CaptionInput): string => {
    const { rockUnitId, setting } = viewpoint;
    if (rockUnitId !== describedRockUnitId) {
      describedRockUnitId = rockUnitId;
      return `You are now on the ${ROCK_UNITS[rockUnitId].name}, ${describeRockAge(rockUnitId).ageText} old.`;
    }
    const generalRemarks = [
      ...areaRemarks,
      ...listRockRemarks(rockUnitId),
      ...SETTING_REMARKS[setting],
    ];
    const recentUseIndex = useCount - 12;
    const newSightRemark = sightRemarks.find(
      (text) => (lastUseIndexes.get(text) ?? -Infinity) < recentUseIndex,
    );
    return pickLeastRecent(newSightRemark ? [newSightRemark] : generalRemarks);
  };

  return (input) => {
    const { event, viewpoint } = input;
    const compassName = COMPASS_NAMES[getCompassPoint(viewpoint.bearingDeg)];
    const turn = event.heading && !event.isTurnStated ? describeTurn(viewpoint.turnDeg) : undefined;
    const direction = turn
      ? `Then ${lowerFirstLetter(turn)}, heading ${compassName}.`
      : pickLeastRecent([
          `Head ${compassName}.`,
          `The way leads ${compassName}.`,
          `Go ${compassName}.`,
        ]);
    if (!event.heading) return `${writeHeading(viewpoint)}. ${direction} ${writeRemark(input)}`;
    if (event.isFinish) return `${event.heading}. ${event.note}`;
    const caption = `${event.heading}. ${event.note} ${direction}`;
    return event.feature?.kind === 'fork' ? `${caption} ${writeRemark(input)}` : caption;
  };
}

function describeTurn(turnDeg: number): string | undefined {
  if (Math.abs(turnDeg) < MIN_BEND_DEG) return undefined;
  return `${Math.abs(turnDeg) < MIN_TURN_DEG ? 'Bear' : 'Turn'} ${getSide(turnDeg)}`;
}

function getSlope(gradient: number): keyof typeof SLOPE_VERBS {
  if (Math.abs(gradient) < SLOPE_GRADIENT) return 'level';
  return gradient > 0 ? 'uphill' : 'downhill';
}

function listRockRemarks(rockUnitId: RockUnitId): string[] {
  const { lithology, environment } = ROCK_UNITS[rockUnitId];
  const { period } = describeRockAge(rockUnitId);
  return [
    `Beneath your feet is ${lowerFirstLetter(lithology)}.`,
    `Here in the ${period.name}, ${lowerFirstLetter(environment)}`,
  ];
}

function lowerFirstLetter(text: string): string {
  return text[0].toLowerCase() + text.slice(1);
}
