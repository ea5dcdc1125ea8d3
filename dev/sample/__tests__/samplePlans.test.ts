import { calculateTurnDeg } from '@/utils/geodesy/bearing';
import { DIFFICULTIES } from '@/utils/walkPackage/catalogueSchema';
import { HISTORY_KINDS, WAYPOINT_TYPES } from '@/utils/walkPackage/contentSchemas';

import { SUMMITS } from '../content/gazetteer';
import { describeRockAge, ROCK_UNITS } from '../content/rockUnits';
import { WALKS } from '../content/walks/allWalks';
import { createWorld } from '../createWorld';
import { findNearestLine } from '../geometry/lineIndex';
import { sampleRaster } from '../geometry/raster';
import { getRockUnitIdAt } from '../landscape/geology';
import { planWalk } from '../walks/planWalk';
import type { WalkPlan } from '../walks/types';

const world = createWorld();
const plans = WALKS.map((walk, index) => planWalk(world, walk, world.routes[index]));
const [trail, ...dayWalks] = plans;
const photos = plans.flatMap((plan) => plan.photos);
const waypoints = plans.flatMap((plan) => plan.waypoints);

const listRockUnitIds = ({ route }: WalkPlan) => [
  ...new Set(route.points.map((point) => getRockUnitIdAt(world.geology, point))),
];
const getHeading = (caption: string) => caption.slice(0, caption.indexOf('. '));

describe('the long trail', () => {
  it('is about 175 km long', () => {
    expect(Math.abs(trail.route.lengthM - 175_000)).toBeLessThan(2000);
  });

  it('has 17 stages of a day each', () => {
    const lengthsM = trail.stages.map(
      ({ endM }, index) => endM - (trail.stages[index - 1]?.endM ?? 0),
    );
    expect(lengthsM.filter((lengthM) => lengthM > 6000 && lengthM < 16_000)).toHaveLength(17);
  });

  it('has at least 200 photos', () => {
    expect(trail.photos.length).toBeGreaterThanOrEqual(200);
  });
});

describe('the day walks', () => {
  it('cover the four counties', () => {
    expect(dayWalks.map(({ walk }) => walk.region).sort()).toEqual([
      'Gloucestershire',
      'Herefordshire',
      'Shropshire',
      'Worcestershire',
    ]);
  });

  it('cover every difficulty', () => {
    expect(new Set(dayWalks.map(({ walk }) => walk.difficulty))).toEqual(new Set(DIFFICULTIES));
  });

  it('cover the distance bands under 8 km and from 8 to 16 km', () => {
    const bandIndexes = dayWalks.map(({ route }) => Math.floor(route.lengthM / 8000));
    expect(new Set(bandIndexes)).toEqual(new Set([0, 1]));
  });

  it('include British Camp, which crosses a rock aged 425 Ma', () => {
    const britishCamp = dayWalks.find(({ walk }) => walk.walkId === 'british-camp')!;
    expect(listRockUnitIds(britishCamp).map((id) => ROCK_UNITS[id].ageRangeMa)).toContainEqual([
      425.5, 424.5,
    ]);
  });

  describe.each(dayWalks)('$walk.walkId', (plan) => {
    it('has over 100 photos', () => {
      expect(plan.photos.length).toBeGreaterThan(100);
    });

    it('crosses at least three rock units', () => {
      expect(listRockUnitIds(plan).length).toBeGreaterThanOrEqual(3);
    });

    it('ends at its start', () => {
      expect(plan.route.points.at(-1)).toEqual(plan.route.points[0]);
    });
  });
});

describe('the map', () => {
  it('has a way under every route', () => {
    const points = plans.flatMap(({ route }) => route.points);
    expect(points.filter((point) => !findNearestLine(world.wayIndex, point, 0.5))).toEqual([]);
  });

  it('raises each summit to within 15 m of its height', () => {
    const errorsM = SUMMITS.map((summit) =>
      Math.abs(sampleRaster(world.heights, summit) - summit.heightM),
    );
    expect(Math.max(...errorsM)).toBeLessThan(15);
  });

  it('has every kind of history feature', () => {
    expect(new Set(world.history.map(({ kind }) => kind))).toEqual(new Set(HISTORY_KINDS));
  });
});

describe('waypoints and selfie spots', () => {
  it('include every waypoint type', () => {
    expect(new Set(waypoints.map(({ type }) => type))).toEqual(new Set(WAYPOINT_TYPES));
  });

  it('put every footbridge on a watercourse', () => {
    const footbridges = waypoints.filter(({ type }) => type === 'footbridge');
    expect(
      footbridges.filter(({ point }) => !findNearestLine(world.watercourseIndex, point, 1)),
    ).toEqual([]);
  });

  it('put each organism on a rock of its period', () => {
    const spots = plans.flatMap(({ selfieSpots }) => selfieSpots);
    const periodIds = spots.map(
      ({ point }) => describeRockAge(getRockUnitIdAt(world.geology, point)).period.id,
    );
    expect(periodIds).toEqual(spots.map(({ periodId }) => periodId));
  });
});

describe('captions', () => {
  it('start with a heading of under 45 characters', () => {
    expect(
      photos.map(({ caption }) => getHeading(caption)).filter(({ length }) => length >= 45),
    ).toEqual([]);
  });

  it('name the turn that the arrow shows', () => {
    const contradictions = photos.filter(({ caption, bearingDeg, cameraBearingDeg }) => {
      const side = /(?:bear|turn|sharp) (left|right)/i.exec(caption)?.[1];
      return side === (calculateTurnDeg(cameraBearingDeg, bearingDeg) < 0 ? 'right' : 'left');
    });
    expect(contradictions).toEqual([]);
  });

  it('mention a stile only when the picture shows one', () => {
    const stilePhotos = photos.filter(({ caption }) => caption.includes('stile'));
    expect(new Set(stilePhotos.map(({ scene }) => scene.features[0].kind))).toEqual(
      new Set(['stile']),
    );
  });

  it('cross the Severn only with a picture of a river bridge', () => {
    const severnPhotos = photos.filter(({ caption }) =>
      caption.startsWith('Cross the River Severn'),
    );
    expect(new Set(severnPhotos.map(({ scene }) => scene.features[0].kind))).toEqual(
      new Set(['riverBridge']),
    );
  });

  it('differ from the previous caption', () => {
    expect(photos.filter(({ caption }, index) => caption === photos[index - 1]?.caption)).toEqual(
      [],
    );
  });
});
