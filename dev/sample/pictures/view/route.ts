import { clamp } from '@/utils/geodesy/interpolate';

import { darkenColor, lightenColor, mixColors } from '../svg/color';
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
import type { PathSurface } from '../types';
import { getSideSign, getUnitsPerMetre, VIEW_HEIGHT, type ViewContext } from './context';

/** A larger bend leaves by the side of the frame; a smaller one runs over the crest. */
const SHARP_BEND_DEG = 55;
/** The largest bend towards a feature that keeps the route clear of it. */
const CLEAR_BEND_DEG = 20;
const FORK_ANGLE_DEG = 80;
/** The apparent depth of a ground circle, as a fraction of its width. */
const FORESHORTENING = 0.36;
const WATER_KINDS = ['river', 'canal', 'lake'];

const SURFACES: Record<PathSurface, { color: string; halfWidthM: number }> = {
  earth: { color: '#c89a6c', halfWidthM: 0.72 },
  gravel: { color: '#dfcaa2', halfWidthM: 0.85 },
  grass: { color: '#d0c888', halfWidthM: 0.75 },
  lane: { color: '#94918e', halfWidthM: 1.15 },
};

export interface RouteLayout {
  /** The centre line of the route, from the camera into the distance. */
  line: Point[];
  /** The centre line of the other branch of a fork. */
  branch?: Point[];
  halfWidthM: number;
}

function limitBend({ scene }: ViewContext): number {
  return scene.features.reduce((bendDeg, feature) => {
    if (!('side' in feature)) return clamp(bendDeg, -SHARP_BEND_DEG, SHARP_BEND_DEG);
    const sign = getSideSign(feature.side);
    const canPassInFront = feature.kind !== 'fork' && !WATER_KINDS.includes(feature.kind);
    if (canPassInFront && bendDeg * sign > SHARP_BEND_DEG) return bendDeg;
    return sign * Math.min(bendDeg * sign, CLEAR_BEND_DEG);
  }, scene.bendDeg);
}

function createCenterLine(context: ViewContext, bendDeg: number, sway: number): Point[] {
  const start: Point = [sway * 0.3, VIEW_HEIGHT + 50];
  if (Math.abs(bendDeg) > SHARP_BEND_DEG) {
    const sign = Math.sign(bendDeg);
    const end: Point = [sign * (context.halfWidth + 60), 830];
    return sampleBezier([start, [-sign * 40, 900], [sign * 20, 850], end], 48);
  }
  const endX = bendDeg * 7;
  const end: Point = [endX, context.getCrestY(endX) - 8];
  return sampleBezier([start, [-sway - bendDeg, 930], [sway + bendDeg * 1.6, 810], end], 48);
}

export function createRouteLayout(context: ViewContext): RouteLayout {
  const { scene, random } = context;
  const bendDeg = limitBend(context);
  const fork = scene.features.find((feature) => feature.kind === 'fork');
  const sway = fork ? 0 : random.getNumber(-90, 90);
  const line = createCenterLine(context, bendDeg, sway);
  const { halfWidthM } = SURFACES[scene.surface];
  if (!fork) return { line, halfWidthM };

  const sign = getSideSign(fork.side);
  const branchDeg = sign * Math.max(bendDeg * sign + FORK_ANGLE_DEG, 30);
  return { line, halfWidthM, branch: createCenterLine(context, branchDeg, sway) };
}

/** Returns the x at which a centre line passes `y`. */
export function getLineX(line: Point[], y: number): number {
  return interpolatePolyline(line.map(([pointX, pointY]): Point => [pointY, pointX]).reverse(), y);
}

export function isNearRoute(layout: RouteLayout, [x, y]: Point, marginM: number): boolean {
  const radius = (layout.halfWidthM + marginM) * getUnitsPerMetre(y);
  return [...layout.line, ...(layout.branch ?? [])].some(
    ([lineX, lineY]) => Math.hypot(x - lineX, (y - lineY) / FORESHORTENING) < radius,
  );
}

/** Returns the outline of a strip of ground along `line`, between two lateral offsets. */
function traceStrip(context: ViewContext, line: Point[], fromM: number, toM: number): string {
  const roughness = context.scene.surface === 'lane' ? 0 : 0.07;
  const createEdge = (offsetM: number): Point[] => {
    const getWave = createWave(context.random, 13);
    return line.map(([x, y], index) => {
      const [previous, next] = [line[index - 1] ?? line[0], line[index + 1] ?? line[index]];
      const heading = Math.atan2(next[0] - previous[0], (previous[1] - next[1]) / FORESHORTENING);
      // The route narrows as it falls away over the crest.
      const taper = clamp((y - context.getCrestY(x) + 50) / 130, 0.4, 1);
      const offset = (offsetM + getWave(index) * roughness) * getUnitsPerMetre(y) * taper;
      const edgeX = x + Math.cos(heading) * offset;
      const edgeY = y + Math.sin(heading) * offset * FORESHORTENING;
      return [edgeX, Math.max(edgeY, context.getCrestY(edgeX))];
    });
  };
  return tracePolygon([...createEdge(fromM), ...createEdge(toM).reverse()]);
}

function drawStones({ random }: ViewContext, layout: RouteLayout, color: string): Markup {
  const createStones = (): Circle[] =>
    createArray(34, () => {
      const [x, y] = layout.line[random.getInteger(0, 32)];
      const unit = getUnitsPerMetre(y);
      const offsetX = random.getNumber(-0.8, 0.8) * layout.halfWidthM * unit;
      return [x + offsetX, y + random.getNumber(-6, 6), unit * random.getNumber(0.015, 0.055)];
    });
  return [
    fillCircles(createStones(), darkenColor(color, 0.16), 0.5),
    fillCircles(createStones(), lightenColor(color, 0.4), 0.5),
  ];
}

export function drawRoute(context: ViewContext, layout: RouteLayout): Markup {
  const { scene, palette } = context;
  const { line, branch, halfWidthM } = layout;
  const color = mixColors(SURFACES[scene.surface].color, palette.sun, 0.08);
  const lines = branch ? [branch, line] : [line];
  const traceStrips = (widthM: number): string[] =>
    lines.map((centerLine) => traceStrip(context, centerLine, -widthM, widthM));

  return [
    fillPath(traceStrips(halfWidthM + 0.16), mixColors(palette.ground, color, 0.4)),
    fillGradient(traceStrips(halfWidthM), [lightenColor(color, 0.3), color]),

    drawStones(context, layout, color),
  ];
}
