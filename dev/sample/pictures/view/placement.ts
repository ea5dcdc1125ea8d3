import { interpolate } from '@/utils/geodesy/interpolate';

import { createArray, type Point } from '../svg/geometry';
import type { Range } from '../svg/scatter';
import type { ViewFeature } from '../types';
import { getSideSign, type ViewContext } from './context';
import { isNearRoute, type RouteLayout } from './route';
import { isInCrossedWater, isInWater } from './water';

export interface Clearance {
  /** The distance to keep from the edge of the route. */
  marginM: number;
  /** A tall object also keeps off each side that has a feature, which it would hide. */
  isTall: boolean;
}

function isFeatureHidden(feature: ViewFeature, x: number): boolean {
  if (!('side' in feature) || feature.kind === 'fork') return false;
  const distance = x * getSideSign(feature.side);
  return distance > -60 && distance < 720;
}

export function isGroundFree(
  context: ViewContext,
  layout: RouteLayout,
  point: Point,
  { marginM, isTall }: Clearance,
): boolean {
  const [x, y] = point;
  return (
    y > context.getCrestY(x) &&
    !isNearRoute(layout, point, marginM) &&
    !isInWater(context, point) &&
    !isInCrossedWater(context, point) &&
    !(isTall && context.scene.features.some((feature) => isFeatureHidden(feature, x)))
  );
}

/** Returns those of `count` random ground points that are free, biased towards the distance. */
export function scatterOnGround(
  context: ViewContext,
  layout: RouteLayout,
  count: number,
  yRange: Range,
  clearance: Clearance,
): Point[] {
  const { random, halfWidth } = context;
  const candidates = createArray(Math.round((count * halfWidth) / 600), (): Point => [
    random.getNumber(-halfWidth - 30, halfWidth + 30),
    interpolate(...yRange, random.getFraction() ** 1.4),
  ]);
  return candidates.filter((point) => isGroundFree(context, layout, point, clearance));
}
