import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export type ZoomStop = [zoom: number, value: number];

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export function matchProperty(name: string, value: string): ExpressionSpecification {
  return ['==', ['get', name], value];
}

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
