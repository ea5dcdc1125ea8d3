import { MAP_COLORS } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import type { MapOverlay } from '@/services/MapRenderer';
import type { TrackChunk } from '@/utils/recording/types';

import { interpolateByZoom, ROUND_LINE } from '../expressions';
import { createFeatureCollection } from '../geoJson';
import { LAYER_ANCHORS } from '../layerAnchors';

/** Narrower than the route, which therefore shows on both sides where the walker kept to it. */
function createTrackOverlay(chunk: TrackChunk, index: number, scheme: ColorScheme): MapOverlay {
  const id = `track-${index}`;
  return {
    id,
    beforeLayerId: LAYER_ANCHORS.track,
    data: createFeatureCollection([chunk]),
    layers: [
      {
        id: `${id}-line`,
        type: 'line',
        layout: ROUND_LINE,
        paint: {
          'line-color': MAP_COLORS[scheme].walker,
          'line-width': interpolateByZoom([10, 2.5], [14, 3.5], [17, 4.5]),
        },
      },
    ],
  };
}

/**
 * Returns a function that gives one overlay for each chunk. An unchanged chunk keeps its overlay,
 * so the renderer sends only the last chunk again.
 */
export function createTrackOverlayFactory(
  scheme: ColorScheme,
): (chunks: TrackChunk[]) => MapOverlay[] {
  let previousChunks: TrackChunk[] = [];
  let overlays: MapOverlay[] = [];
  return (chunks) => {
    overlays = chunks.map((chunk, index) =>
      chunk === previousChunks[index] ? overlays[index] : createTrackOverlay(chunk, index, scheme),
    );
    previousChunks = chunks;
    return overlays;
  };
}
