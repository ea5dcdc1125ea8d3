import { getWalkSpatialIndex } from '../walkSpatialIndex';
import {
  createFix,
  createPath,
  createRectangle,
  createRock,
  createRouteFixes,
  createWalk,
  getPosition,
  repeatFix,
  replayFixes,
  resolveLastFix,
} from './positionFixtures';

const path = createPath([0, 0], [0, 1000]);
const createFixAt = (northM, accM?) => createFix(getPosition(0, northM), accM);

describe('getWalkSpatialIndex', () => {
  it('builds one index for each walk object', () => {
    const walk = createWalk(path);
    expect(getWalkSpatialIndex(walk)).toBe(getWalkSpatialIndex(walk));
  });
});

describe('the extent of the map', () => {
  it('contains a walker on the route', () => {
    expect(resolveLastFix(createWalk(path), [createFixAt(500)]).isInsideMap).toBe(true);
  });

  it('gives the direction to the start from outside', () => {
    expect(resolveLastFix(createWalk(path), [createFixAt(40_000)])).toMatchObject({
      isInsideMap: false,
      directionToStart: { distanceM: expect.closeTo(40_000), bearingDeg: expect.closeTo(180) },
    });
  });
});

describe('the rock underfoot', () => {
  const rockUnits = [
    createRock('granite', createRectangle(-50, 0, 50, 200)),
    createRock('shale', createRectangle(-50, 200, 50, 400)),
  ];
  const walk = createWalk(path, { rockUnits });
  const onGranite = createFixAt(100);
  const onShale = createFixAt(300);
  const listConfirmedIds = (fixes) =>
    replayFixes(walk, [...repeatFix(onGranite, 3), ...fixes])
      .slice(3)
      .map(({ confirmedRockUnit }) => confirmedRockUnit.id);

  it('changes on the first fix', () => {
    expect(resolveLastFix(walk, [onGranite, onShale]).rockUnit.id).toBe('shale');
  });

  it('is confirmed on the third fix in a row', () => {
    expect(listConfirmedIds(repeatFix(onShale, 3))).toEqual(['granite', 'granite', 'shale']);
  });

  it.each([
    ['fixes that alternate across a boundary', [onShale, onShale, onGranite, onShale, onShale]],
    ['poor fixes', repeatFix(createFixAt(300, 51), 5)],
    ['unmapped ground', repeatFix(createFixAt(900), 5)],
  ])('keeps its confirmed value through %s', (_name, fixes) => {
    expect(listConfirmedIds(fixes)).toEqual(Array(5).fill('granite'));
  });
});

describe('the nearest photo', () => {
  const createPhoto = (id, northM, distanceAlongM = northM) => ({
    id,
    ...getPosition(0, northM),
    distanceAlongM,
  });
  const walk = createWalk(path, { photos: [createPhoto('gate', 100), createPhoto('fork', 120)] });

  it('is the one at the smallest distance', () => {
    expect(resolveLastFix(walk, [createFixAt(112)]).nearestPhoto.photo.id).toBe('fork');
  });

  it('is found at 150 m', () => {
    expect(resolveLastFix(walk, [createFixAt(270)]).nearestPhoto).toMatchObject({
      photo: { id: 'fork' },
      distanceM: expect.closeTo(150),
    });
  });

  it('is null at 151 m', () => {
    expect(resolveLastFix(walk, [createFixAt(271)]).nearestPhoto).toBeNull();
  });

  describe('on an out-and-back route', () => {
    function findPhotoId(returnPhotoNorthM, walkedM) {
      const photos = [
        createPhoto('outbound', 100),
        createPhoto('return', returnPhotoNorthM, 600 - returnPhotoNorthM),
      ];
      const spur = createWalk(createPath([0, 0], [0, 300], [0, 0]), { photos });
      return resolveLastFix(spur, createRouteFixes(spur, 0, walkedM)).nearestPhoto.photo.id;
    }

    it('is on the outbound leg on the way out, although the other is 14 m nearer', () => {
      expect(findPhotoId(114, 114)).toBe('outbound');
    });

    it('is on the return leg on the way back, although the other is 14 m nearer', () => {
      expect(findPhotoId(114, 500)).toBe('return');
    });

    it('is on the other leg when that is 16 m nearer', () => {
      expect(findPhotoId(116, 500)).toBe('outbound');
    });
  });
});

describe('the selfie spot', () => {
  const selfieSpots = [
    { id: 'trilobite', ...getPosition(0, 0), radiusM: 30 },
    { id: 'coral', ...getPosition(0, 800), radiusM: 60 },
  ];
  const walk = createWalk(path, { selfieSpots });
  const listSpotIds = (...fixes) =>
    replayFixes(walk, fixes).map(({ selfieSpot }) => selfieSpot?.id ?? null);

  it('appears within its radius', () => {
    expect(listSpotIds(createFixAt(31), createFixAt(30))).toEqual([null, 'trilobite']);
  });

  it('has a radius of its own', () => {
    expect(listSpotIds(createFixAt(745))).toEqual(['coral']);
  });

  it('needs an accuracy of 50 m or better', () => {
    expect(listSpotIds(createFixAt(0, 51), createFixAt(0, 50))).toEqual([null, 'trilobite']);
  });

  it('leaves 15 m further out', () => {
    expect(listSpotIds(createFixAt(20), createFixAt(44), createFixAt(46))).toEqual([
      'trilobite',
      'trilobite',
      null,
    ]);
  });

  it('leaves on a poor fix only when the whole accuracy circle is out of range', () => {
    expect(listSpotIds(createFixAt(20), createFixAt(100, 80), createFixAt(200, 80))).toEqual([
      'trilobite',
      'trilobite',
      null,
    ]);
  });
});
