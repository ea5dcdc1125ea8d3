/** Returns the index of the last element that is at most `limit`, or -1 when there is none. */
export function findLastIndexAtMost(ascendingValues: number[], limit: number): number {
  let low = 0;
  let high = ascendingValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ascendingValues[middle] <= limit) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
