import { createRaster, mapRaster } from '../../geometry/raster';
import { describeFork } from '../pathEvents';
import { addSpreadEvents } from '../selectEvents';
import { measureSkyline } from '../skyline';

describe('describeFork', () => {
  it.each([
    [0, 50, 'Keep left at the fork', 'right'],
    [35, 330, 'Bear right at the fingerpost', 'left'],
    [-80, 0, 'Turn left at the fingerpost', 'right'],
  ])('describes a turn of %i° beside a branch at %i°', (turnDeg, bearingDeg, heading, side) => {
    expect(
      describeFork(
        { cameraBearingDeg: 0, turnDeg, surface: 'earth' },
        { wayClass: 'path', bearingDeg },
      ),
    ).toMatchObject({
      heading,
      feature: { side },
    });
  });

  it('shows a road as a lane', () => {
    expect(
      describeFork(
        { cameraBearingDeg: 0, turnDeg: 0, surface: 'earth' },
        { wayClass: 'unclassified', bearingDeg: 50 },
      ),
    ).toMatchObject({ feature: { branchSurface: 'lane' } });
  });

  it('omits a branch behind the camera', () => {
    expect(
      describeFork(
        { cameraBearingDeg: 0, turnDeg: 0, surface: 'earth' },
        { wayClass: 'path', bearingDeg: 160 },
      ),
    ).toBeUndefined();
  });
});

describe('addSpreadEvents', () => {
  const createEvents = (...distancesM: number[]) =>
    distancesM.map((distanceAlongM) => ({ distanceAlongM }));

  it('fills the widest gap first', () => {
    expect(addSpreadEvents(createEvents(0, 1000), createEvents(100, 480, 900), 1, 0)).toEqual(
      createEvents(0, 480, 1000),
    );
  });

  it('leaves out a candidate that is too near', () => {
    expect(addSpreadEvents(createEvents(0), createEvents(40, 300), 2, 50)).toEqual(
      createEvents(0, 300),
    );
  });
});

it('raises the skyline on the side of the higher ground', () => {
  const heights = mapRaster(createRaster({ x: 4000, y: 4000 }, 100), ({ x }) => x * 0.1);
  const [{ anglesDeg }] = measureSkyline(heights, { x: 2000, y: 2000 }, 0);
  expect([Math.sign(anglesDeg[0]), Math.sign(anglesDeg.at(-1)!)]).toEqual([-1, 1]);
});
