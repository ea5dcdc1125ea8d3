import { findLastIndexAtMost } from './binarySearch';

/** Keeps GPS drift at a stage boundary from switching between the two stages. */
const STAGE_HYSTERESIS_M = 50;

/**
 * Returns the index of the current stage. A walker who joins the route at a boundary is setting
 * out, so without `previousIndex` the later stage wins.
 */
export function findStageIndex(
  stageEndsM: number[],
  distanceAlongM: number,
  previousIndex: number | undefined,
): number {
  const findIndexAt = (distanceM: number): number =>
    Math.min(findLastIndexAtMost(stageEndsM, distanceM) + 1, stageEndsM.length - 1);
  const latestIndex = findIndexAt(distanceAlongM + STAGE_HYSTERESIS_M);
  if (previousIndex === undefined || previousIndex >= latestIndex) return latestIndex;
  return Math.max(previousIndex, findIndexAt(distanceAlongM - STAGE_HYSTERESIS_M));
}
