import { getGeoidHeightM } from '../geoid';

describe('getGeoidHeightM', () => {
  it('turns 475 m above the ellipsoid into 425 m on Worcestershire Beacon', () => {
    const altitudeM = 475 - getGeoidHeightM({ lat: 52.10486, lon: -2.33888 });
    expect(Math.abs(altitudeM - 425)).toBeLessThanOrEqual(1);
  });

  it('averages the four corners at the centre of a cell', () => {
    expect(getGeoidHeightM({ lat: 52.5, lon: -2.5 })).toBe((52 + 49 + 53 + 51) / 4);
  });

  it('returns the table value at its last row and column', () => {
    expect(getGeoidHeightM({ lat: 61, lon: 2 })).toBe(46);
  });

  it('extends the southern edge to the Lizard', () => {
    expect(getGeoidHeightM({ lat: 49.96, lon: -5.2 })).toBe(53);
  });

  it('returns null far outside Great Britain', () => {
    expect(getGeoidHeightM({ lat: 46, lon: 7 })).toBeNull();
  });
});
