/**
 * View coordinates: x is 0 at the centre, and y runs from 0 at the top to `VIEW_HEIGHT`. The
 * foreground is a plane in perspective that ends at a crest; the skyline stands behind it.
 */
import { createRandom, type Random } from '../../random';
import { type Markup, placeMarkup } from '../svg/elements';
import type { Point } from '../svg/geometry';
import { createWave } from '../svg/scatter';
import type { Side, ViewScene } from '../types';
import { createPalette, type Palette } from './palette';

export const VIEW_HEIGHT = 1200;
export const CREST_Y = 700;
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

export function createViewContext(scene: ViewScene, halfWidth: number): ViewContext {
  const random = createRandom(scene.seed);
  const getWave = createWave(random, 1700);
  const amplitude = scene.setting === 'hilltop' || scene.setting === 'heath' ? 24 : 10;
  return {
    scene,
    random,
    palette: createPalette(scene),
    halfWidth,
    sunSign: random.pickItem([-1, 1]),
    getCrestY: (x) => CREST_Y + getWave(x) * amplitude,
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
