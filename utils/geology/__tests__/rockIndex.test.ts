import {
  createRectangle,
  createRock,
  getPosition,
} from '@/utils/position/__tests__/positionFixtures';

import { calculateMidpointAgeMa } from '../rockAge';
import { createRockIndex, findRockUnit } from '../rockIndex';

function findRockId(rocks, eastM, northM) {
  return findRockUnit(createRockIndex(rocks), getPosition(eastM, northM))?.id ?? null;
}

describe('findRockUnit', () => {
  const shale = createRock('shale', createRectangle(0, 0, 1000, 1000));
  const limestone = createRock('limestone', createRectangle(400, 400, 600, 600));

  it('finds the polygon that contains the position', () => {
    expect(findRockId([shale, limestone], 100, 100)).toBe('shale');
  });

  it('finds nothing in a walk without geology', () => {
    expect(findRockId([], 0, 0)).toBeNull();
  });

  it('finds nothing inside the bounding box but outside the polygon', () => {
    const [southWest, southEast, , northWest] = createRectangle(0, 0, 1000, 1000);
    const triangle = createRock('triangle', [southWest, southEast, northWest, southWest]);
    expect(findRockId([triangle], 900, 900)).toBeNull();
  });

  it('finds nothing in a hole', () => {
    const rim = createRock(
      'rim',
      createRectangle(0, 0, 1000, 1000),
      createRectangle(400, 400, 600, 600),
    );
    expect(findRockId([rim], 500, 500)).toBeNull();
  });

  it('prefers the smallest containing polygon, in either order', () => {
    expect(findRockId([shale, limestone], 500, 500)).toBe('limestone');
    expect(findRockId([limestone, shale], 500, 500)).toBe('limestone');
  });

  it('compares the containing part of a multipolygon, not the sum of its parts', () => {
    const coordinates = [[createRectangle(2000, 0, 9000, 9000)], [createRectangle(10, 10, 90, 90)]];
    const granite = { id: 'granite', polygon: { type: 'MultiPolygon', coordinates } };
    expect(findRockId([shale, granite], 50, 50)).toBe('granite');
  });
});

describe('calculateMidpointAgeMa', () => {
  it('gives 425 Ma for a unit of 420 to 430 Ma', () => {
    expect(calculateMidpointAgeMa({ ageTopMa: 420, ageBaseMa: 430 })).toBe(425);
  });
});
