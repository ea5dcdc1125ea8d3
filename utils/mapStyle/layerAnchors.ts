import type { BackgroundLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

/**
 * The ids of hidden layers in the base style, from the bottom up. Each overlay is inserted below
 * its anchor, so the drawing order does not depend on the order in which overlays reach the map.
 */
export const LAYER_ANCHORS = {
  rocks: 'anchor-rocks',
  rockOutline: 'anchor-rock-outline',
  history: 'anchor-history',
  route: 'anchor-route',
  track: 'anchor-track',
  routeEnds: 'anchor-route-ends',
  markers: 'anchor-markers',
  walker: 'anchor-walker',
  pin: 'anchor-pin',
} as const;

export function createAnchorLayer(name: keyof typeof LAYER_ANCHORS): BackgroundLayerSpecification {
  return { id: LAYER_ANCHORS[name], type: 'background', layout: { visibility: 'none' } };
}
