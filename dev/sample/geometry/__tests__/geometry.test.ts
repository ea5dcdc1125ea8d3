import { measureBufferDistances, measureOutlineDistances } from '../distanceField';
import { createLineIndex, findCrossings } from '../lineIndex';
import { measureDistance } from '../plane';
import { getPointAlong, interpolateSpline, measureLine, splitIntoRuns } from '../polyline';
import { createRaster, mapRaster, sampleRaster, tracePolygons } from '../raster';

const template = createRaster({ x: 1000, y: 1000 }, 20);
const createVertex = (x: number, y: number, value = 0) => ({ x, y, value });

it('passes a spline through its controls', () => {
  const controls = [createVertex(0, 0, 1), createVertex(300, 100, 2), createVertex(320, 900, 3)];
  expect(interpolateSpline(controls, 50)).toEqual(expect.arrayContaining(controls));
});

it('finds a point by its distance along a line', () => {
  const line = measureLine([createVertex(0, 0), createVertex(100, 0), createVertex(100, 100)]);
  expect(getPointAlong(line, 130)).toEqual({ x: 100, y: 30 });
});

it('splits a sequence at the pairs that are not kept', () => {
  expect(splitIntoRuns([1, 2, 3, 7, 9, 10], (from, to) => to - from === 1)).toEqual([
    [1, 2, 3],
    [9, 10],
  ]);
});

it('lists crossings in order along the line', () => {
  const createBarrier = (x: number) => ({ points: [createVertex(x, -10), createVertex(x, 10)] });
  const index = createLineIndex([createBarrier(70), createBarrier(20), createBarrier(150)]);
  const crossings = findCrossings(index, measureLine([createVertex(0, 0), createVertex(100, 0)]));
  expect(crossings.map(({ distanceAlongM }) => distanceAlongM)).toEqual([20, 70]);
});

it('measures the distance to the edge of a buffer', () => {
  const axis = [createVertex(200, 500, 100), createVertex(800, 500, 100)];
  expect(
    sampleRaster(measureBufferDistances(template, [axis], 300), { x: 500, y: 750 }),
  ).toBeCloseTo(150);
});

it('gives the inside of an outline a negative distance', () => {
  const outline = [createVertex(200, 200), createVertex(800, 200), createVertex(500, 900)];
  expect(
    sampleRaster(measureOutlineDistances(template, outline, 300), { x: 500, y: 260 }),
  ).toBeCloseTo(-60);
});

it('traces a polygon where the raster crosses zero', () => {
  const centre = { x: 400, y: 600 };
  const [[ring]] = tracePolygons(
    mapRaster(template, (point) => 150 - measureDistance(point, centre)),
  );
  expect(
    Math.max(...ring.map((point) => Math.abs(measureDistance(point, centre) - 150))),
  ).toBeLessThan(1);
});
