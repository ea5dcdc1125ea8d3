import { clamp } from '@/utils/geodesy/interpolate';
import type { Facility } from '@/utils/walkPackage/catalogueSchema';

import { parseLocation } from '../content/gazetteer';
import { LANDMARK_ROWS, type LandmarkAppearance } from '../content/landmarks';
import { ROCK_UNITS, type RockUnitId } from '../content/rockUnits';
import { FACILITY_TEXTS } from '../content/waypointTexts';
import { measureDistance, movePoint } from '../geometry/plane';
import { findDistanceAlong, getPointAlong } from '../geometry/polyline';
import { getRockUnitIdAt } from '../landscape/geology';
import type { RockStructure, Side, ViewFeature } from '../pictures/types';
import type { PlannedStage, RouteEvent, WalkContext } from './types';
import { getSideOf, getViewpoint } from './viewpoint';

const FACILITY_SPACING_M = 65;
const FACILITY_OFFSET_M = 28;
const MAX_LANDMARK_OFFSET_M = 190;
/** Keeps the photo of a landmark at the start or finish apart from those of the facilities. */
const LANDMARK_END_MARGIN_M = 35;
/** These mark a place that the route passes through. */
const AREA_MARKERS: LandmarkAppearance[] = [
  'trigPoint',
  'toposcope',
  'ramparts',
  'bench',
  'informationBoard',
];

/** Facilities follow the start, and precede the end of each stage. */
export function createTerminusEvents(context: WalkContext, stages: PlannedStage[]): RouteEvent[] {
  const { walk, route } = context;
  const startEvents = walk.start.facilities.map((facility, index) =>
    createFacilityEvent(
      context,
      facility,
      walk.start.name,
      index * FACILITY_SPACING_M,
      index === 0 ? `Start at ${walk.start.name}` : undefined,
    ),
  );

  const stageEvents = walk.stages.flatMap(({ end }, stageIndex) => {
    const isLast = stageIndex === stages.length - 1;
    const endM = stages[stageIndex].endM - (isLast ? 2 * FACILITY_SPACING_M : 0);
    const heading = isLast ? undefined : `Stage ${stageIndex + 1} ends at ${end.name}`;
    return end.facilities.map((facility, index) =>
      createFacilityEvent(
        context,
        facility,
        end.name,
        endM - index * FACILITY_SPACING_M,
        index === 0 ? heading : undefined,
      ),
    );
  });

  const finishEvent: RouteEvent = {
    distanceAlongM: route.lengthM,
    heading: `Finish at ${walk.stages[walk.stages.length - 1].end.name}`,
    isFinish: true,
    note: `That completes ${walk.title}.`,
    feature: { kind: 'informationBoard', side: 'right' },
  };
  return [...startEvents, ...stageEvents, finishEvent];
}

function createFacilityEvent(
  { world, route, random }: WalkContext,
  facility: Facility,
  placeName: string,
  distanceAlongM: number,
  heading: string | undefined,
): RouteEvent {
  const { appearance, title, texts } = FACILITY_TEXTS[facility];
  const noun = title.toLowerCase();
  const side = random.pickItem<Side>(['left', 'right']);
  const text = random.pickItem(texts);
  const { cameraBearingDeg } = getViewpoint(world, route, distanceAlongM);
  const point = movePoint(
    getPointAlong(route, distanceAlongM),
    cameraBearingDeg + (side === 'left' ? -90 : 90),
    FACILITY_OFFSET_M,
  );
  return {
    distanceAlongM,
    heading: heading ?? `Pass the ${noun} on your ${side}`,
    note: heading ? `Look for the ${noun} on your ${side}. ${text}` : text,
    feature: { kind: appearance, side },
    waypoint: { type: facility, title: `${title} near ${placeName}`, text, point },
  };
}

export function createLandmarkEvents({ world, route }: WalkContext): RouteEvent[] {
  return LANDMARK_ROWS.flatMap(([title, appearance, text, location = title]): RouteEvent[] => {
    const point = parseLocation(location);
    const nearestM = findDistanceAlong(route, point);
    if (measureDistance(getPointAlong(route, nearestM), point) > MAX_LANDMARK_OFFSET_M) return [];
    const distanceAlongM = clamp(
      nearestM,
      LANDMARK_END_MARGIN_M,
      route.lengthM - LANDMARK_END_MARGIN_M,
    );
    const side = getSideOf(getViewpoint(world, route, distanceAlongM), point);
    return [
      {
        distanceAlongM,
        heading: describeLandmark(title, appearance, side),
        note: text,
        feature: createLandmarkFeature(appearance, side, getRockUnitIdAt(world.geology, point)),
        waypoint: { type: 'pointOfInterest', title, text, point },
      },
    ];
  });
}

function describeLandmark(title: string, appearance: LandmarkAppearance, side: Side): string {
  return AREA_MARKERS.includes(appearance)
    ? `You have reached ${title}`
    : `Pass ${title} on your ${side}`;
}

export function createLandmarkFeature(
  kind: LandmarkAppearance,
  side: Side,
  rockUnitId: RockUnitId,
): ViewFeature & { side: Side } {
  if (kind !== 'quarry' && kind !== 'outcrop') return { kind, side };
  return {
    kind,
    side,
    colorHex: ROCK_UNITS[rockUnitId].stoneColorHex,
    structure: getStructure(rockUnitId),
  };
}

function getStructure(rockUnitId: RockUnitId): RockStructure {
  const { pattern, scene } = ROCK_UNITS[rockUnitId];
  if (pattern === 'igneous' || pattern === 'lava') return 'massive';
  return scene === 'desertDunes' || scene === 'braidedRiver' ? 'crossBedded' : 'bedded';
}
