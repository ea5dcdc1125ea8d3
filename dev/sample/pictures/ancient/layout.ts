/** Scene coordinates are pixels. Subjects stay between y = 105 and 615, which a 5:2 crop keeps. */
import { interpolate } from '@/utils/geodesy/interpolate';

import type { Random } from '../../random';
import { darkenColor, lightenColor } from '../svg/color';
import { fillGradient, fillPath, type Markup, placeMarkup } from '../svg/elements';
import { createArray, type Point, sampleRange } from '../svg/geometry';
import { traceArea } from '../svg/pathData';
import { createWave, type Range } from '../svg/scatter';

export const SCENE_WIDTH = 1280;
export const SCENE_HEIGHT = 720;

export interface Population {
  count: number;
  x?: Range;
  y: Range;
  /** The scale at the top of the y range; it grows by half towards the bottom. */
  scale: number;
}

/** Spreads objects evenly from left to right, with jitter, and paints the nearest last. */
export function populateArea(
  random: Random,
  { count, x = [0, SCENE_WIDTH], y, scale }: Population,
  drawObject: (random: Random) => Markup,
): Markup {
  const positions = createArray(count, (index) => ({
    across: (index + random.getNumber(0.25, 0.75)) / count,
    nearness: random.getFraction(),
  })).sort((first, second) => first.nearness - second.nearness);
  return positions.map(({ across, nearness }) =>
    placeMarkup(
      {
        at: [interpolate(...x, across), interpolate(...y, nearness)],
        scale: scale * (1 + nearness / 2),
        isMirrored: random.getBoolean(0.5),
      },
      drawObject(random),
    ),
  );
}

/** Places the main animal of a scene near `[x, y]`. */
export function placeSubject(
  random: Random,
  [x, y]: Point,
  scale: number,
  markup: Markup,
  rotationDeg = 0,
): Markup {
  const at: Point = [x + random.getNumber(-45, 45), y + random.getNumber(-10, 10)];
  return placeMarkup({ at, scale, rotationDeg }, markup);
}

export function createProfile(
  random: Random,
  y: number,
  amplitude: number,
  wavelength: number,
): Point[] {
  const getWave = createWave(random, wavelength);
  return sampleRange(0, SCENE_WIDTH, 48, (x) => [x, y + getWave(x) * amplitude]);
}

/** Draws undulating ground from about `y` to the bottom of the scene. */
export function drawTerrain(random: Random, y: number, amplitude: number, color: string): Markup {
  const area = traceArea(createProfile(random, y, amplitude, 900), SCENE_HEIGHT);
  return fillGradient(area, [lightenColor(color, 0.12), darkenColor(color, 0.14)]);
}

/** Draws a rock about 200 units wide, standing on the origin. */
export function drawRock(random: Random, color: string): Markup {
  const peak = `${random.getInteger(-30, 20)} ${random.getInteger(-130, -85)}`;
  return [
    fillPath(`M-100 0L-82 -62L${peak}L66 -76L104 0Q0 14-100 0Z`, darkenColor(color, 0.16)),
    fillPath(`M-100 0L-82 -62L${peak}L66 -76L10 -52L-30 4Z`, lightenColor(color, 0.14)),
  ];
}
