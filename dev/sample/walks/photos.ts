import { sampleRaster } from '../geometry/raster';
import type { Light, Side, ViewFeature } from '../pictures/types';
import { hashText } from '../random';
import { createCaptionWriter, describeTurn } from './captions';
import { findVisibleSummit, measureSkyline } from './skyline';
import { createMinorSight, findMappedSights, type Sight } from './surroundings';
import type { PlannedPhoto, RouteEvent, WalkContext } from './types';
import { getSide, getViewpoint, type Viewpoint } from './viewpoint';

/** In photos. */
const HEIGHT_REMARK_INTERVAL = 10;
const DISTANCE_REMARK_INTERVAL = 5;

/** The light over one day of walking. */
const LIGHT_SEQUENCE: Light[] = [
  'morning',
  'morning',
  'midday',
  'midday',
  'overcast',
  'midday',
  'evening',
];

/** One photo for each of `events`, which are in walking order. */
export function planPhotos(
  context: WalkContext,
  events: RouteEvent[],
  stageEndsM: number[],
): PlannedPhoto[] {
  const { world, walk, route } = context;
  const writeCaption = createCaptionWriter();
  return events.map((event, index) => {
    const viewpoint = getViewpoint(world, route, event.distanceAlongM);
    const { camera, bearingDeg, cameraBearingDeg, turnDeg, surface, setting } = viewpoint;
    const sights = selectSights(context, event, viewpoint);
    const file = `${String(index + 1).padStart(3, '0')}.jpg`;
    return {
      file,
      point: camera,
      bearingDeg,
      cameraBearingDeg,
      caption: writeCaption({
        event,
        viewpoint,
        sightRemarks: [
          ...sights.map(({ remark }) => remark),
          ...describeSummit(context, viewpoint),
        ],
        areaRemarks: describeArea(context, viewpoint, events.slice(index), index),
      }),
      scene: {
        seed: hashText(`${walk.walkId}/${file}`),
        season: walk.season,
        light: getLight(event.distanceAlongM, stageEndsM),
        skyline: measureSkyline(world.heights, camera, cameraBearingDeg),
        bendDeg: turnDeg,
        surface,
        setting,
        features: [
          ...(event.feature ? [event.feature] : []),
          ...sights.map(({ feature }) => feature),
        ],
      },
    };
  });
}

/** At most one sight on each side that neither the event's feature nor a bend needs. */
function selectSights(
  { world, random }: WalkContext,
  event: RouteEvent,
  viewpoint: Viewpoint,
): Sight[] {
  if (event.waypoint?.type === 'footbridge') return [];
  const bendSide = describeTurn(viewpoint.turnDeg) ? getSide(viewpoint.turnDeg) : undefined;
  const mappedSights = findMappedSights(world, viewpoint);
  const minorSight =
    event.feature || mappedSights.length > 0 ? undefined : createMinorSight(viewpoint, random);
  const sights = minorSight ? [minorSight] : mappedSights;
  return (['left', 'right'] as const)
    .filter((side) => side !== bendSide && !occupiesSide(event.feature, side))
    .flatMap((side) => sights.find(({ feature }) => feature.side === side) ?? []);
}

function occupiesSide(feature: ViewFeature | undefined, side: Side): boolean {
  return feature !== undefined && 'side' in feature && feature.side === side;
}

function describeSummit(
  { world }: WalkContext,
  { camera, cameraBearingDeg, setting }: Viewpoint,
): string[] {
  if (setting === 'wood' || setting === 'village') return [];
  const summit = findVisibleSummit(world.heights, camera, cameraBearingDeg);
  return summit ? [`Ahead is ${summit.name}, ${summit.heightM} m high.`] : [];
}

/** Only some photos get a figure: each one is a new sentence, so they would displace all others. */
function describeArea(
  { world }: WalkContext,
  { camera }: Viewpoint,
  [event, ...laterEvents]: RouteEvent[],
  photoIndex: number,
): string[] {
  if (photoIndex % HEIGHT_REMARK_INTERVAL === 3) {
    const heightM = Math.round(sampleRaster(world.heights, camera) / 5) * 5;
    return [`You are about ${heightM} m above sea level.`];
  }
  const next = laterEvents.find(({ waypoint }) => waypoint?.type === 'pointOfInterest');
  if (photoIndex % DISTANCE_REMARK_INTERVAL !== 1 || !next?.waypoint) return [];
  return [
    `It is ${formatDistance(next.distanceAlongM - event.distanceAlongM)} to ${next.waypoint.title}.`,
  ];
}

function formatDistance(distanceM: number): string {
  return distanceM < 950
    ? `${Math.ceil(distanceM / 50) * 50} m`
    : `${(distanceM / 1000).toFixed(1)} km`;
}

function getLight(distanceAlongM: number, stageEndsM: number[]): Light {
  const stageIndex = stageEndsM.findIndex((endM) => distanceAlongM <= endM);
  const startM = stageEndsM[stageIndex - 1] ?? 0;
  const fraction = (distanceAlongM - startM) / (stageEndsM[stageIndex] - startM);
  return LIGHT_SEQUENCE[Math.round(fraction * (LIGHT_SEQUENCE.length - 1))];
}
