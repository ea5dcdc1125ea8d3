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

/**
 * A GeoJSON source with its layers. A renderer sends it to the map only when its reference changes.
 * For one `id`, the layer ids and `beforeLayerId` never change.
 */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
  /** The layer of the base style below which `layers` are inserted. */
  beforeLayerId: string;
  /** Whether `onPress` reports this overlay's features. */
  isPressable?: boolean;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * A renderer moves the map when the reference changes. The map keeps its zoom when `zoom` is absent
 * or equals that of the previous camera, so following a position does not undo the user's zoom.
 */
export type MapCamera =
  | { bounds: BoundingBox; padding?: MapPadding }
  | { center: LatLon; zoom?: number; padding?: MapPadding };

export interface MapViewport {
  bounds: BoundingBox;
  zoom: number;
}

export interface MapRendererProps {
  baseStyle: StyleSpecification;
  overlays: MapOverlay[];
  /** Bundled PNG assets by `icon-image` name. */
  icons: Record<string, number>;
  camera: MapCamera;
  /** Read on mount only: the map opens here, and follows `camera` from its next change. */
  initialCamera?: MapCamera;
  minZoom?: number;
  interactive: boolean;
  /** `features` are those of pressable overlays within a thumb's reach of `position`. */
  onPress?(position: LatLon, features: Feature[]): void;
  /** Called when a gesture moves the map's centre, and not when it only zooms. */
  onUserPan?(): void;
  /** Called at the start, during and at the end of every movement of the map. */
  onViewportChange?(viewport: MapViewport): void;
}

export type MapRenderer = ComponentType<MapRendererProps>;
