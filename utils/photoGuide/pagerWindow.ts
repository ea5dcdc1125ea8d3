import { clamp } from '@/utils/geodesy/interpolate';

export const PAGER_WINDOW_SIZE = 100;

/** The start of a window of `PAGER_WINDOW_SIZE` photos that is centred on `index` where possible. */
function centerPagerWindow(index: number, photoCount: number): number {
  return clamp(index - PAGER_WINDOW_SIZE / 2, 0, Math.max(0, photoCount - PAGER_WINDOW_SIZE));
}

/** Keeps `windowStart` for as long as its window holds `index` and both neighbours. */
export function updatePagerWindow(windowStart: number, index: number, photoCount: number): number {
  const holdsNeighbors =
    Math.max(0, index - 1) >= windowStart &&
    Math.min(photoCount - 1, index + 1) < windowStart + PAGER_WINDOW_SIZE;
  return holdsNeighbors ? windowStart : centerPagerWindow(index, photoCount);
}
