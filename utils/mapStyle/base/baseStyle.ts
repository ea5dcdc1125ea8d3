import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_COLORS, type MapColorTokens } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import { GLYPH_TEMPLATE } from '@/utils/walkPackage/packageLayout';
import type { Manifest } from '@/utils/walkPackage/packageSchema';

import { createAnchorLayer } from '../layerAnchors';
import { createContourLabelLayer, createNameLabelLayers } from './labelLayers';
import { createBuildingLayer, createPathLayers, createRoadLayers } from './roadLayers';
import {
  createBarrierLayers,
  createContourLayers,
  createHillshadeLayer,
  createLandCoverLayers,
  createWaterLayers,
} from './terrainLayers';
import { createTileSources } from './tileSources';

/** `geology` leaves out the detail that would change or clutter the rock colours. */
export type MapVariant = 'walking' | 'geology';

interface BaseStyleOptions {
  /** The URI of the installed walk's directory, without a trailing slash. */
  directoryUri: string;
  map: Manifest['map'];
  scheme: ColorScheme;
  variant: MapVariant;
}

/** All layers, from the bottom up. */
function createLayers(colors: MapColorTokens, variant: MapVariant): LayerSpecification[] {
  const isDetailed = variant === 'walking';
  return [
    { id: 'background', type: 'background', paint: { 'background-color': colors.land } },
    ...(isDetailed ? createLandCoverLayers(colors) : []),
    createAnchorLayer('rocks'),
    createHillshadeLayer(colors),
    ...(isDetailed ? [...createContourLayers(colors), ...createBarrierLayers(colors)] : []),
    ...createWaterLayers(colors),
    ...(isDetailed ? [createBuildingLayer(colors), createContourLabelLayer(colors)] : []),
    ...createPathLayers(colors),
    ...createRoadLayers(colors),
    createAnchorLayer('rockOutline'),
    createAnchorLayer('history'),
    createAnchorLayer('route'),
    createAnchorLayer('track'),
    ...createNameLabelLayers(colors),
    createAnchorLayer('routeEnds'),
    createAnchorLayer('markers'),
    createAnchorLayer('walker'),
    createAnchorLayer('pin'),
  ];
}

function createStyle(
  sources: StyleSpecification['sources'],
  layers: LayerSpecification[],
): StyleSpecification {
  const availableLayers = layers.filter(
    (layer) => layer.type === 'background' || layer.source in sources,
  );
  return { version: 8, sources, layers: availableLayers };
}

/** The URL templates are concatenated, because a URL helper would percent-encode their braces. */
export function createBaseStyle({
  directoryUri,
  map,
  scheme,
  variant,
}: BaseStyleOptions): StyleSpecification {
  return {
    ...createStyle(createTileSources(directoryUri, map), createLayers(MAP_COLORS[scheme], variant)),
    glyphs: `${directoryUri}/${GLYPH_TEMPLATE}`,
  };
}

/** A background without tiles, for the track of a walk that is not installed. */
export function createPlainStyle(scheme: ColorScheme): StyleSpecification {
  return createStyle({}, createLayers(MAP_COLORS[scheme], 'walking'));
}
