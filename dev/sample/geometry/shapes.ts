import { createNoise } from './noise';
import { measureBearing, movePoint, type Point } from './plane';

const BLOB_VERTEX_COUNT = 24;

const blobNoise = createNoise('blob', 1.4, 2);

/** A closed, irregular ring whose mean radius is about `radiusM`. */
export function createBlob(centre: Point, radiusM: number): Point[] {
  const ring = Array.from({ length: BLOB_VERTEX_COUNT }, (_, index) => {
    const bearingDeg = (index / BLOB_VERTEX_COUNT) * 360;
    const scale = 1 + 0.5 * blobNoise(movePoint(centre, bearingDeg, 0.6));
    return movePoint(centre, bearingDeg, radiusM * scale);
  });
  return [...ring, ring[0]];
}

/** A closed ring. The sides of `lengthM` run along `bearingDeg`. */
export function createRectangle(
  centre: Point,
  bearingDeg: number,
  lengthM: number,
  widthM: number,
): Point[] {
  const corners = [
    [1, 1],
    [1, -1],
    [-1, -1],
    [-1, 1],
    [1, 1],
  ];
  return corners.map(([along, across]) =>
    movePoint(
      movePoint(centre, bearingDeg, (along * lengthM) / 2),
      bearingDeg + 90,
      (across * widthM) / 2,
    ),
  );
}

/** A closed ring of `widthM` around `line`, whose bends must be wider than that. */
export function createRibbon(line: Point[], widthM: number): Point[] {
  const offsetLine = (turnDeg: number): Point[] =>
    line.map((point, index) => {
      const bearingDeg = measureBearing(line[index - 1] ?? point, line[index + 1] ?? point);
      return movePoint(point, bearingDeg + turnDeg, widthM / 2);
    });
  const rightBank = offsetLine(90);
  return [...rightBank, ...offsetLine(-90).reverse(), rightBank[0]];
}
