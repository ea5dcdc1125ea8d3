import { createNoise } from '../../geometry/noise';
import { createRaster, getCellCentre, mapRaster, sampleRaster } from '../../geometry/raster';
import { carveStreams } from '../drainage';
import { createUniformGeology, getRockUnitIdAt, paintRockUnit, traceRockUnit } from '../geology';

const template = createRaster({ x: 4000, y: 4000 }, 50);

describe('paintRockUnit', () => {
  const geology = createUniformGeology(template, 'lias');
  paintRockUnit(geology, 'penarth', (cell) => 1010 - getCellCentre(template, cell).x);

  it('covers only the cells inside the edge', () => {
    expect([990, 1030].map((x) => getRockUnitIdAt(geology, { x, y: 500 }))).toEqual([
      'penarth',
      'lias',
    ]);
  });

  it('gives the units on both sides the same edge', () => {
    const getEdgeXs = (id: 'lias' | 'penarth') =>
      traceRockUnit(geology, id)[0][0].map(({ x }) => x);
    expect(Math.max(...getEdgeXs('penarth'))).toBeCloseTo(Math.min(...getEdgeXs('lias')));
  });
});

it('leaves no gap where three rock units meet', () => {
  const geology = createUniformGeology(template, 'lias');
  paintRockUnit(geology, 'penarth', (cell) => 1010 - getCellCentre(template, cell).x);
  paintRockUnit(geology, 'helsby', (cell) => 2010 - getCellCentre(template, cell).y);
  for (const id of ['lias', 'penarth', 'helsby'] as const) {
    expect(traceRockUnit(geology, id)[0][0]).toContainEqual({ x: 1000, y: 2000 });
  }
});

describe('carveStreams', () => {
  const noise = createNoise('test', 1500, 2);
  const heights = mapRaster(template, (point) => 50 + point.y * 0.03 + 15 * noise(point));
  const streams = carveStreams(heights, []);

  it('finds streams on a hillside', () => {
    expect(streams.length).toBeGreaterThan(3);
  });

  it('ends every stream below its source', () => {
    const fallsM = streams.map(
      ({ points }) => sampleRaster(heights, points[0]) - sampleRaster(heights, points.at(-1)!),
    );
    expect(Math.min(...fallsM)).toBeGreaterThan(0);
  });
});
