/** A line or a ring, in tile units. */
export type TileLine = [x: number, y: number][];

/** `coordinates` alternates x and y. `offset` is added to both. */
export function createTileLine(coordinates: ArrayLike<number>, offset = 0): TileLine {
  const line: TileLine = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    line.push([coordinates[index] + offset, coordinates[index + 1] + offset]);
  }
  return line;
}
