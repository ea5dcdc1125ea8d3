/**
 * View coordinates: x is 0 at the centre, and y runs from 0 at the top to `VIEW_HEIGHT`. The
 * foreground is a plane in perspective that ends at a crest; the skyline stands behind it.
 */
import { createRandom, type Random } from '../../random';
import { type Markup, placeMarkup } from '../svg/elements';
import type { Point } from '../svg/geometry';
import { createWave } from '../svg/scatter';
import type { Setting, Side, ViewScene } from '../types';
import { createPalette, type Palette } from './palette';

export const VIEW_HEIGHT = 1200;
export const CREST_Y = 700;
/** The sky and the skyline extend below the lowest crest. */
export const BACKDROP_BOTTOM_Y = CREST_Y + 110;
/** The row at which a gate, stile or stream crosses the route. */
export const CROSSING_Y = 890;
const VANISHING_Y = 610;
const CAMERA_HEIGHT_M = 2.6;

export interface ViewContext {
  scene: ViewScene;
  random: Random;
  palette: Palette;
  halfWidth: number;
  /** -1 if the sun is on the left, 1 if it is on the right. */
  sunSign: number;
  getCrestY(x: number): number;
}

/** An upright object. Sprites are painted in ascending order of `baseY`. */
export interface Sprite {
  baseY: number;
  markup: Markup;
}

export function isOpenHill(setting: Setting): boolean {
  return setting === 'hilltop' || setting === 'heath';
}

export function createViewContext(scene: ViewScene, halfWidth: number): ViewContext {
  const random = createRandom(scene.seed);
  const getWave = createWave(random, 1700);
  const amplitude = isOpenHill(scene.setting) ? 22 : 10;
  // An open hill falls away at both sides, unless a feature needs level ground.
  const isDomed = isOpenHill(scene.setting) && scene.features.every(({ kind }) => kind === 'fork');
  const edgeDrop = isDomed ? random.getNumber(20, 80) : 0;
  return {
    scene,
    random,
    palette: createPalette(scene),
    halfWidth,
    sunSign: random.pickItem([-1, 1]),
    getCrestY: (x) =>
      CREST_Y + getWave(x) * amplitude + edgeDrop * Math.min(1, (x / halfWidth) ** 2),
  };
}

export function getSideSign(side: Side): number {
  return side === 'left' ? -1 : 1;
}

/** Returns the view units per metre of an object that stands at `baseY`. */
export function getUnitsPerMetre(baseY: number): number {
  return (baseY - VANISHING_Y) / CAMERA_HEIGHT_M;
}

export function createSprite(at: Point, scale: number, markup: Markup, isMirrored = false): Sprite {
  return { baseY: at[1], markup: placeMarkup({ at, scale, isMirrored }, markup) };
}

/** Creates a sprite from `markup` in centimetres, scaled for its distance. */
export function createScaledSprite(at: Point, markup: Markup, isMirrored = false): Sprite {
  return createSprite(at, getUnitsPerMetre(at[1]) / 100, markup, isMirrored);
}
