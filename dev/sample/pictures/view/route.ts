import { mixColors } from '@/utils/color/mixColors';
import { clamp } from '@/utils/geodesy/interpolate';

import { darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillGradient, fillPath, type Markup } from '../svg/elements';
import {
  type Circle,
  createArray,
  interpolatePolyline,
  type Point,
  sampleBezier,
} from '../svg/geometry';
import { tracePolygon } from '../svg/pathData';
import { createWave } from '../svg/scatter';
import { MIN_TURN_DEG, type PathSurface } from '../types';
import { getSideSign, getUnitsPerMetre, VIEW_HEIGHT, type ViewContext } from './context';

/** The largest bend towards a feature that keeps the route clear of it. */
const CLEAR_BEND_DEG = 20;
const FORK_ANGLE_DEG = 80;
/** The apparent depth of a ground circle, as a fraction of its width. */
const FORESHORTENING = 0.36;
const WATER_KINDS = ['river', 'canal'];

const SURFACES: Record<PathSurface, { color: string; halfWidthM: number }> = {
  earth: { color: '#c89a6c', halfWidthM: 0.72 },
  gravel: { color: '#dfcaa2', halfWidthM: 0.85 },
  grass: { color: '#d0c888', halfWidthM: 0.75 },
  lane: { color: '#94918e', halfWidthM: 1.15 },
};

export interface RouteLayout {
  /** The centre line of the route, from the camera into the distance. */
  line: Point[];
  /** The other branch of a fork. */
  branch?: { line: Point[]; surface: PathSurface };
  /** Of the wider branch. */
  halfWidthM: number;
}

function limitBend({ scene }: ViewContext): number {
  return scene.features.reduce((bendDeg, feature) => {
    if (!('side' in feature)) return bendDeg;
    const sign = getSideSign(feature.side);
    const canPassInFront = feature.kind !== 'fork' && !WATER_KINDS.includes(feature.kind);
    if (canPassInFront && bendDeg * sign >= MIN_TURN_DEG) return bendDeg;
    return sign * Math.min(bendDeg * sign, CLEAR_BEND_DEG);
  }, scene.bendDeg);
}

/** A turn leaves by the side of the frame, beyond any crossing; a bend runs over the crest. */
function createCenterLine(context: ViewContext, bendDeg: number, sway: number): Point[] {
  const start: Point = [sway * 0.3, VIEW_HEIGHT + 50];
  if (Math.abs(bendDeg) >= MIN_TURN_DEG) {
    const sign = Math.sign(bendDeg);
    const endX = sign * (context.halfWidth + 60);
    const hasCrossing = context.scene.features.some((feature) => !('side' in feature));
    return hasCrossing
      ? sampleBezier([start, [-sign * 40, 770], [-sign * 80, 750], [endX, 745]], 48)
      : sampleBezier([start, [-sign * 40, 900], [sign * 20, 850], [endX, 830]], 48);
  }
  const endX = bendDeg * 7;
  const end: Point = [endX, context.getCrestY(endX) - 8];
  return sampleBezier([start, [-sway - bendDeg, 930], [sway + bendDeg * 1.6, 810], end], 48);
}

export function createRouteLayout(context: ViewContext): RouteLayout {
  const { scene, random } = context;
  const { halfWidthM } = SURFACES[scene.surface];
  if (scene.features.some(({ kind }) => kind === 'riverBridge')) {
    return { line: createCenterLine(context, 0, 0), halfWidthM };
  }

  const bendDeg = limitBend(context);
  const fork = scene.features.find((feature) => feature.kind === 'fork');
  if (!fork)
    return { line: createCenterLine(context, bendDeg, random.getNumber(-90, 90)), halfWidthM };

  const sign = getSideSign(fork.side);
  const branchDeg = sign * Math.max(bendDeg * sign + FORK_ANGLE_DEG, 30);
  return {
    line: createCenterLine(context, bendDeg, 0),
    branch: { line: createCenterLine(context, branchDeg, 0), surface: fork.branchSurface },
    halfWidthM: Math.max(halfWidthM, SURFACES[fork.branchSurface].halfWidthM),
  };
}

/** Returns the x at which a centre line passes `y`. */
export function getLineX(line: Point[], y: number): number {
  return interpolatePolyline(line.map(([pointX, pointY]): Point => [pointY, pointX]).reverse(), y);
}

export function isNearRoute(layout: RouteLayout, [x, y]: Point, marginM: number): boolean {
  const radius = (layout.halfWidthM + marginM) * getUnitsPerMetre(y);
  return [...layout.line, ...(layout.branch?.line ?? [])].some(
    ([lineX, lineY]) => Math.hypot(x - lineX, (y - lineY) / FORESHORTENING) < radius,
  );
}

/** Returns the outline of a strip of ground along `line`. */
function traceStrip(
  context: ViewContext,
  line: Point[],
  halfWidthM: number,
  roughnessM: number,
): string {
  const createEdge = (offsetM: number): Point[] => {
    const getWave = createWave(context.random, 13);
    return line.map(([x, y], index) => {
      const [previous, next] = [line[index - 1] ?? line[0], line[index + 1] ?? line[index]];
      const heading = Math.atan2(next[0] - previous[0], (previous[1] - next[1]) / FORESHORTENING);
      // The route narrows as it falls away over the crest.
      const taper = clamp((y - context.getCrestY(x) + 50) / 130, 0.4, 1);
      const offset = (offsetM + getWave(index) * roughnessM) * getUnitsPerMetre(y) * taper;
      const edgeX = x + Math.cos(heading) * offset;
      const edgeY = y + Math.sin(heading) * offset * FORESHORTENING;
      return [edgeX, Math.max(edgeY, context.getCrestY(edgeX))];
    });
  };
  return tracePolygon([...createEdge(-halfWidthM), ...createEdge(halfWidthM).reverse()]);
}

function drawStones(
  { random }: ViewContext,
  line: Point[],
  halfWidthM: number,
  color: string,
): Markup {
  const createStones = (): Circle[] =>
    createArray(34, () => {
      const [x, y] = line[random.getInteger(0, 32)];
      const unit = getUnitsPerMetre(y);
      const offsetX = random.getNumber(-0.8, 0.8) * halfWidthM * unit;
      return [x + offsetX, y + random.getNumber(-6, 6), unit * random.getNumber(0.015, 0.055)];
    });
  return [
    fillCircles(createStones(), darkenColor(color, 0.16), 0.5),
    fillCircles(createStones(), lightenColor(color, 0.4), 0.5),
  ];
}

/** Draws `lines` as one shape, so that no edge shows where they meet. */
function drawWays(context: ViewContext, lines: Point[][], surface: PathSurface): Markup {
  const { palette } = context;
  const { halfWidthM } = SURFACES[surface];
  const color = mixColors(SURFACES[surface].color, palette.sun, 0.08);
  const roughnessM = surface === 'lane' ? 0 : 0.07;
  const traceStrips = (marginM: number): string[] =>
    lines.map((line) => traceStrip(context, line, halfWidthM + marginM, roughnessM));

  return [
    fillPath(traceStrips(0.16), mixColors(palette.ground, color, 0.4)),
    fillGradient(traceStrips(0), [lightenColor(color, 0.3), color]),
    drawStones(context, lines[0], halfWidthM, color),
  ];
}

export function drawRoute(context: ViewContext, { line, branch }: RouteLayout): Markup {
  const { surface } = context.scene;
  if (!branch) return drawWays(context, [line], surface);
  if (branch.surface === surface) return drawWays(context, [line, branch.line], surface);
  const ways = [
    drawWays(context, [branch.line], branch.surface),
    drawWays(context, [line], surface),
  ];
  // A path leaves the edge of a lane, so the lane is painted last.
  return branch.surface === 'lane' ? ways.reverse() : ways;
}
