import {
  addDrift,
  calculateLargestJumpM,
  createFix,
  createPath,
  createRouteFixes,
  createWalk,
  getPosition,
  repeatFix,
  replayFixes,
  resolveLastFix,
} from './positionFixtures';

const line = createWalk(createPath([0, 0], [0, 3000]));
/** 5 km, finishing 11 m east of its start. */
const loop = createWalk(createPath([0, 0], [0, 1250], [1255, 1250], [1255, 0], [11, 0]));
/** The spur leaves at 500 m, turns at 800 m and rejoins at 1,100 m. */
const spur = createWalk(createPath([0, 0], [0, 500], [300, 500], [0, 500], [0, 1000]));

const createFixAt = (eastM, northM, accM?) => createFix(getPosition(eastM, northM), accM);
const getDistanceAlongM = (walk, fixes) => resolveLastFix(walk, fixes).progress.distanceAlongM;

describe('progress on a loop', () => {
  it('has 5 km to go on setting out 3 m from the end and 8 m from the start', () => {
    expect(resolveLastFix(loop, [createFixAt(8, 0)]).progress.remainingM).toBeCloseTo(5000, -1);
  });

  it.each([1, 2, 3])('stays at the start through ten minutes of drift, seed %i', (seed) => {
    const positions = replayFixes(loop, addDrift(repeatFix(createFixAt(2, 0), 600), seed));
    expect(Math.min(...positions.map(({ progress }) => progress.remainingM))).toBeGreaterThan(4950);
  });

  it('has nothing to go on arriving at the finish', () => {
    const fixes = [...createRouteFixes(loop, 4800, 4999), createFixAt(2, 0)];
    expect(resolveLastFix(loop, fixes).progress.remainingM).toBeCloseTo(0);
  });

  it('follows a walker who sets out backwards', () => {
    expect(getDistanceAlongM(loop, createRouteFixes(loop, 4999, 4900))).toBeCloseTo(4900, 0);
  });
});

describe('progress on an out-and-back spur', () => {
  it('keeps rising on the way back', () => {
    const distancesM = replayFixes(spur, createRouteFixes(spur, 400, 1200)).map(
      ({ progress }) => progress.distanceAlongM,
    );
    expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
    expect(distancesM.at(-1)).toBeCloseTo(1200, 0);
  });

  it.each([1, 2, 3, 4, 5])('never jumps by 100 m under drift, seed %i', (seed) => {
    const positions = replayFixes(spur, addDrift(createRouteFixes(spur, 0, 1600), seed));
    expect(calculateLargestJumpM(positions)).toBeLessThan(100);
  });

  it('moves to the return leg when the walker turns 40 m short of the tip', () => {
    const fixes = [...createRouteFixes(spur, 400, 760), ...createRouteFixes(spur, 840, 900)];
    expect(getDistanceAlongM(spur, fixes)).toBeCloseTo(900, 0);
  });

  it('stays on the return leg through a ten-minute stop', () => {
    const approach = createRouteFixes(spur, 400, 950);
    const fixes = addDrift([...approach, ...repeatFix(approach.at(-1), 600)], 1);
    expect(getDistanceAlongM(spur, fixes)).toBeCloseTo(950, -2);
  });

  it('infers the return leg from the direction of a walker who joins there', () => {
    expect(getDistanceAlongM(spur, createRouteFixes(spur, 900, 950))).toBeCloseTo(950, 0);
  });

  it('keeps falling for a walker who is going backwards', () => {
    expect(getDistanceAlongM(spur, createRouteFixes(spur, 1300, 650))).toBeCloseTo(650, 0);
  });
});

describe('joining the route', () => {
  it('has no progress more than 30 m from the route', () => {
    expect(resolveLastFix(line, [createFixAt(31, 1000)]).progress).toBeNull();
  });

  it('follows a walker who joins midway', () => {
    expect(getDistanceAlongM(line, [createFixAt(29, 1000)])).toBeCloseTo(1000, 0);
  });

  it('follows within three fixes after a gap', () => {
    const fixes = [...createRouteFixes(loop, 0, 100), ...createRouteFixes(loop, 3000, 3002)];
    expect(getDistanceAlongM(loop, fixes)).toBeCloseTo(3002, 0);
  });

  it('ignores a fix with an accuracy worse than 50 m', () => {
    expect(getDistanceAlongM(line, [createFixAt(0, 100), createFixAt(0, 900, 51)])).toBeCloseTo(
      100,
    );
  });
});

describe('the off-route alert', () => {
  const onRoute = createFixAt(0, 1000);
  const offRoute = createFixAt(60, 1000);
  const raiseAlert = [onRoute, ...repeatFix(offRoute, 3)];
  const listAlerts = (fixes) =>
    replayFixes(line, fixes).map((position) => position.offRoute !== null);

  it('is raised on the third fix more than 50 m from the route', () => {
    expect(listAlerts(raiseAlert)).toEqual([false, false, false, true]);
  });

  it('gives the way back', () => {
    expect(resolveLastFix(line, raiseAlert).offRoute).toEqual({
      distanceM: expect.closeTo(60, 0),
      bearingDeg: expect.closeTo(270, 0),
    });
  });

  it('holds the progress', () => {
    expect(getDistanceAlongM(line, [...raiseAlert, createFixAt(200, 1500)])).toBeCloseTo(1000);
  });

  it('clears only within 30 m', () => {
    const alerts = listAlerts([...raiseAlert, createFixAt(31, 1000), createFixAt(29, 1000)]);
    expect(alerts.slice(-2)).toEqual([true, false]);
  });

  it.each([
    ['49 m from the route', [onRoute, ...repeatFix(createFixAt(49, 1000), 5)]],
    ['before the walker has joined', repeatFix(offRoute, 5)],
    ['by poor fixes', [onRoute, ...repeatFix(createFixAt(60, 1000, 51), 5)]],
    ['by fixes that are not consecutive', [onRoute, offRoute, offRoute, onRoute, offRoute]],
    ['by walking backwards', createRouteFixes(line, 3000, 2500)],
  ])('is not raised %s', (_name, fixes) => {
    expect(listAlerts(fixes)).not.toContain(true);
  });
});

describe('stages', () => {
  const stages = [
    { startM: 0, endM: 1000 },
    { startM: 1000, endM: 3000 },
  ];
  const staged = createWalk(createPath([0, 0], [0, 3000]), { stages });
  const getProgress = (fromM, toM) =>
    resolveLastFix(staged, createRouteFixes(staged, fromM, toM)).progress;

  it('counts the distance to the end of the current stage', () => {
    expect(getProgress(390, 400)).toMatchObject({ stageIndex: 0, remainingM: expect.closeTo(600) });
  });

  it('keeps the finished stage just past its end', () => {
    expect(getProgress(900, 1020)).toMatchObject({ stageIndex: 0, remainingM: 0 });
  });

  it('starts the next stage further on', () => {
    expect(getProgress(900, 1100)).toMatchObject({
      stageIndex: 1,
      remainingM: expect.closeTo(1900),
    });
  });

  it('starts the later stage on setting out from a boundary', () => {
    expect(getProgress(990, 995).stageIndex).toBe(1);
  });

  it('returns to the earlier stage when walking backwards', () => {
    expect(getProgress(1100, 900).stageIndex).toBe(0);
  });

  it('stays in the last stage at the finish', () => {
    expect(getProgress(2990, 3000).stageIndex).toBe(1);
  });
});

describe('the next waypoint', () => {
  const waypoints = [
    { id: 'cafe', ...getPosition(-200, 800) },
    { id: 'stile', ...getPosition(0, 200) },
    { id: 'gate', ...getPosition(100, 503) },
  ];
  const walk = { ...spur, waypoints };
  const getNextWaypoint = (fromM, toM) =>
    resolveLastFix(walk, createRouteFixes(walk, fromM, toM)).progress.nextWaypoint;

  it.each([
    ['ahead', 0, 50, 'stile', 150],
    ['passed for the second time on a spur', 400, 900, 'gate', 100],
    ['beside the route', 1150, 1200, 'cafe', 200],
    ['behind, when walking backwards', 450, 300, 'stile', 100],
  ])('is the one %s', (_name, fromM, toM, id, distanceM) => {
    expect(getNextWaypoint(fromM, toM)).toMatchObject({
      waypoint: { id },
      distanceM: expect.closeTo(distanceM, 0),
    });
  });

  it('is null after the last one', () => {
    expect(getNextWaypoint(1500, 1510)).toBeNull();
  });
});
