import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';

import type { BoundingBox, LatLon } from '@/utils/geodesy/types';

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source with its layers. A renderer sends it to the map only when its reference changes. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A renderer moves the map when the reference changes. Without `zoom`, the zoom is kept. */
export type MapCamera =
  | { bounds: BoundingBox; padding?: MapPadding }
  | { center: LatLon; zoom?: number; padding?: MapPadding };

export interface MapRendererProps {
  baseStyle: StyleSpecification;
  overlays: MapOverlay[];
  /** Bundled PNG assets by `icon-image` name. */
  icons: Record<string, number>;
  camera: MapCamera;
  interactive: boolean;
  /** `features` are the overlay features within a thumb's reach of `position`. */
  onPress?(position: LatLon, features: Feature[]): void;
  /** Called when a gesture moves the map's centre, and not when it only zooms. */
  onUserPan?(): void;
}

export type MapRenderer = ComponentType<MapRendererProps>;
