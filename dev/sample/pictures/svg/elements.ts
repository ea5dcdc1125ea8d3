/**
 * SVG element builders. Rasterisation time grows with the element count, and with filters and group
 * opacity, so callers merge shapes of one colour into one path and use colours with alpha.
 */
import { hashText } from '../../random';
import type { Circle, Point } from './geometry';
import { formatPoint, traceCircles } from './pathData';

/** SVG source, or nested arrays of it in painting order. */
export type Markup = string | Markup[];

export interface Placement {
  at: Point;
  scale?: number;
  rotationDeg?: number;
  isMirrored?: boolean;
}

export function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function createDocument(
  viewBox: [x: number, y: number, width: number, height: number],
  widthPx: number,
  content: Markup,
): string {
  const heightPx = Math.round((widthPx * viewBox[3]) / viewBox[2]);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}" ` +
    `viewBox="${viewBox.join(' ')}" stroke-linecap="round" stroke-linejoin="round">` +
    `${joinMarkup(content)}</svg>`
  );
}

export function fillPath(pathData: Markup, color: string): string {
  return `<path d="${joinMarkup(pathData)}" fill="${color}"/>`;
}

export function strokePath(pathData: Markup, color: string, width: number): string {
  return outlinePath(pathData, 'none', color, width);
}

export function outlinePath(
  pathData: Markup,
  fillColor: string,
  strokeColor: string,
  width: number,
): string {
  const paint = `fill="${fillColor}" stroke="${strokeColor}" stroke-width="${width}"`;
  return `<path d="${joinMarkup(pathData)}" ${paint}/>`;
}

export function dashPath(pathData: Markup, color: string, width: number, dashes: number[]): string {
  return `<g stroke-dasharray="${dashes.join(' ')}">${strokePath(pathData, color, width)}</g>`;
}

export function fillCircles(circles: Circle[], color: string, aspectRatio = 1): string {
  return fillPath(traceCircles(circles, aspectRatio), color);
}

export function fillRectangle(
  [x, y]: Point,
  [width, height]: Point,
  color: string,
  cornerRadius = 0,
): string {
  const size = `width="${width}" height="${height}" rx="${cornerRadius}"`;
  return `<rect x="${x}" y="${y}" ${size} fill="${color}"/>`;
}

function fillWithGradient(pathData: Markup, tag: string, axis: string, colors: string[]): string {
  const id = `gradient-${hashText(tag + colors.join())}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<${tag} id="${id}" ${axis}>${stops.join('')}</${tag}>${fillPath(pathData, `url(#${id})`)}`;
}

/** Fills the path with evenly spaced `colors`, from its top to its bottom. */
export function fillGradient(pathData: Markup, colors: string[]): string {
  return fillWithGradient(pathData, 'linearGradient', 'x2="0" y2="1"', colors);
}

/** Fills the circle with a `#rrggbb` colour that fades to transparent at its edge. */
export function fillGlow(circle: Circle, color: string): string {
  const colors = ['e6', '70', '26', '00'].map((alpha) => color + alpha);
  return fillWithGradient(traceCircles([circle]), 'radialGradient', '', colors);
}

export function clipMarkup(pathData: string, content: Markup): string {
  const id = `clip-${hashText(pathData)}`;
  const definition = `<clipPath id="${id}"><path d="${pathData}"/></clipPath>`;
  return `${definition}<g clip-path="url(#${id})">${joinMarkup(content)}</g>`;
}

export function placeMarkup(
  { at, scale = 1, rotationDeg = 0, isMirrored = false }: Placement,
  content: Markup,
): string {
  const scaling = `scale(${isMirrored ? -scale : scale} ${scale})`;
  const transform = `translate(${formatPoint(at)}) rotate(${rotationDeg}) ${scaling}`;
  return `<g transform="${transform}">${joinMarkup(content)}</g>`;
}

/** Returns `content` together with its reflection in the vertical axis. */
export function mirrorMarkup(content: Markup): Markup {
  return [content, placeMarkup({ at: [0, 0], isMirrored: true }, content)];
}
