export type PairExtent = [minFirst: number, minSecond: number, maxFirst: number, maxSecond: number];

/**
 * Returns the range of each element of the pairs from `startIndex` to `endIndex`, both inclusive.
 * The loop is indexed, because an iterator costs several times more per pair on an interpreter.
 */
export function calculatePairExtent(
  pairs: [number, number][],
  startIndex: number,
  endIndex: number,
): PairExtent {
  let minFirst = pairs[startIndex][0];
  let minSecond = pairs[startIndex][1];
  let maxFirst = minFirst;
  let maxSecond = minSecond;
  for (let index = startIndex + 1; index <= endIndex; index++) {
    const pair = pairs[index];
    const first = pair[0];
    const second = pair[1];
    if (first < minFirst) minFirst = first;
    else if (first > maxFirst) maxFirst = first;
    if (second < minSecond) minSecond = second;
    else if (second > maxSecond) maxSecond = second;
  }
  return [minFirst, minSecond, maxFirst, maxSecond];
}
