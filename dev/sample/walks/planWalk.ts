import { parseLocation } from '../content/gazetteer';
import type { WalkDefinition } from '../content/walks/types';
import type { World } from '../createWorld';
import { measureBearing } from '../geometry/plane';
import { findDistanceAlong, getPointAlong } from '../geometry/polyline';
import type { Route } from '../network/route';
import type { ViewScene } from '../pictures/types';
import { createRandom, hashText } from '../random';
import {
  createEnclosureEvents,
  createFootbridgeEvents,
  createForkEvents,
  createHedgeEvents,
} from './pathEvents';
import { planPhotos } from './photos';
import { createLandmarkEvents, createTerminusEvents } from './placeEvents';
import { selectPhotoEvents, selectWaypointEvents } from './selectEvents';
import { createSelfieEvent, planSelfieSpots } from './selfieSpots';
import { measureSkyline } from './skyline';
import type { PlannedStage, WalkContext, WalkPlan } from './types';

export function planWalk(world: World, walk: WalkDefinition, route: Route): WalkPlan {
  const context = { world, walk, route, random: createRandom(walk.walkId) };
  const stages = planStages(context);
  const selfieSpots = planSelfieSpots(context);
  const footbridgeEvents = createFootbridgeEvents(context);
  const boundaryEvents = [...createHedgeEvents(context), ...createEnclosureEvents(context)];
  const events = selectPhotoEvents(
    context,
    [
      ...createTerminusEvents(context, stages),
      ...createLandmarkEvents(context),
      ...selfieSpots.map((spot) => createSelfieEvent(context, spot)),
    ],
    [
      [footbridgeEvents, 0.16],
      [createForkEvents(context), 0.34],
      [boundaryEvents, 0.2],
    ],
  );
  const photos = planPhotos(
    context,
    events,
    stages.map(({ endM }) => endM),
  );
  const waypoints = selectWaypointEvents(events, [...footbridgeEvents, ...boundaryEvents]).flatMap(
    (event) =>
      event.waypoint ? [{ ...event.waypoint, photoFile: photos[events.indexOf(event)]?.file }] : [],
  );
  return { walk, route, stages, waypoints, selfieSpots, photos, cover: planCover(context) };
}

function planStages({ walk, route }: WalkContext): PlannedStage[] {
  return walk.stages.map(({ end }, index) => {
    const isLast = index === walk.stages.length - 1;
    const endM = isLast ? route.lengthM : findDistanceAlong(route, parseLocation(end.name));
    const start = walk.stages[index - 1]?.end ?? walk.start;
    return { title: `${start.name} to ${end.name}`, end: getPointAlong(route, endM), endM };
  });
}

function planCover({ world, walk }: WalkContext): ViewScene {
  const { light, setting, features } = walk.cover;
  const camera = parseLocation(walk.cover.camera);
  const bearingDeg = measureBearing(camera, parseLocation(walk.cover.target));
  return {
    seed: hashText(walk.walkId),
    season: walk.season,
    light,
    skyline: measureSkyline(world.heights, camera, bearingDeg),
    bendDeg: -20,
    surface: 'earth',
    setting,
    features,
  };
}
