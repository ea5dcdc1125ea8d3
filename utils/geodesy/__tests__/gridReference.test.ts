import * as fc from 'fast-check';
import proj4 from 'proj4';

import { formatGridPosition, formatGridReference, parseGridReference } from '../gridReference';
import { convertToNationalGrid } from '../nationalGrid';

const projection = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894',
);
const gridPosition = fc.record({
  eastingM: fc.integer({ min: 0, max: 699_999 }).map((metres) => metres + 0.5),
  northingM: fc.integer({ min: 0, max: 1_299_999 }).map((metres) => metres + 0.5),
});

function convertToWgs84({ eastingM, northingM }) {
  const [lon, lat] = projection.inverse([eastingM, northingM]);
  return { lat, lon };
}

function calculateErrorM(actual, expected) {
  return Math.hypot(actual.eastingM - expected.eastingM, actual.northingM - expected.northingM);
}

describe('convertToNationalGrid', () => {
  it('agrees with proj4 to 5 cm across the grid', () => {
    const property = fc.property(gridPosition, (expected) => {
      expect(
        calculateErrorM(convertToNationalGrid(convertToWgs84(expected)), expected),
      ).toBeLessThan(0.05);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('formatGridReference', () => {
  it('puts 52.10486, -2.33888 within 5 m of SO 76886 45224', () => {
    const actual = parseGridReference(formatGridReference({ lat: 52.10486, lon: -2.33888 }));
    expect(calculateErrorM(actual, { eastingM: 376_886, northingM: 245_224 })).toBeLessThan(5);
  });

  it('names the metre square of any position on the grid', () => {
    const property = fc.property(gridPosition, (expected) => {
      expect(parseGridReference(formatGridReference(convertToWgs84(expected)))).toEqual(expected);
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });

  it.each([
    ['Paris', 48.857, 2.352],
    ['Galway', 53.271, -9.057],
    ['Sydney', -33.869, 151.209],
    ['0, 0', 0, 0],
    ['the North Pole', 90, 0],
    ['NaN', NaN, NaN],
  ])('returns null for %s', (_name, lat, lon) => {
    expect(formatGridReference({ lat, lon })).toBeNull();
  });
});

describe('formatGridPosition', () => {
  it.each([
    [399_999.7, 245_224, 'SO 99999 45224'],
    [300_042.9, 200_007.9, 'SO 00042 00007'],
    [0, 0, 'SV 00000 00000'],
    [530_000, 180_000, 'TQ 30000 80000'],
    [216_600, 771_200, 'NN 16600 71200'],
    [699_999.9, 1_299_999.9, 'JM 99999 99999'],
  ])('truncates and pads %d, %d to %s', (eastingM, northingM, expectedText) => {
    expect(formatGridPosition({ eastingM, northingM })).toBe(expectedText);
  });

  it.each([
    [-0.1, 0],
    [0, -0.1],
    [700_000, 0],
    [0, 1_300_000],
  ])('returns null outside the extent, at %d, %d', (eastingM, northingM) => {
    expect(formatGridPosition({ eastingM, northingM })).toBeNull();
  });
});

describe('parseGridReference', () => {
  it.each([
    ['so768452', 376_850, 245_250],
    ['SO 7688 4522', 376_885, 245_225],
    [' So  76886 45224 ', 376_886.5, 245_224.5],
  ])('returns the centre of "%s"', (text, eastingM, northingM) => {
    expect(parseGridReference(text)).toEqual({ eastingM, northingM });
  });

  it.each(['', 'SO 76 45', 'SO 7688 452', 'SO 76886 452', 'SI 768 452', 'AA 768 452', '768 452'])(
    'rejects "%s"',
    (text) => {
      expect(parseGridReference(text)).toBeNull();
    },
  );
});
