import { useState } from 'react';

import type { TimeInterval } from '@/constants/timescale/intervals';
import { findIntervalById } from '@/utils/timescale/findInterval';

import type { TimescaleMarker } from './useTimescaleMarker';

interface Selection {
  /** `marker` shows whichever period the marker is in, and null closes the sheet. */
  interval: TimeInterval | 'marker' | null;
  /** A new object for each request to scroll. */
  scrollTarget: { ageMa: number } | null;
}

interface TimescaleSelection extends Pick<Selection, 'scrollTarget'> {
  selectedInterval: TimeInterval | null;
  selectInterval(interval: TimeInterval): void;
  followMarker(): void;
  clearSelection(): void;
}

function createIntervalSelection(interval: TimeInterval): Selection {
  return { interval, scrollTarget: { ageMa: (interval.startMa + interval.endMa) / 2 } };
}

function createMarkerSelection(ageMa: number | undefined): Selection {
  return { interval: 'marker', scrollTarget: ageMa === undefined ? null : { ageMa } };
}

/** The open period and the scroll position follow the marker, except while the user reads another. */
export function useTimescaleSelection(
  marker: TimescaleMarker | null,
  initialIntervalId: string | undefined,
): TimescaleSelection {
  const markerAgeMa = marker?.ageMa;
  const [followedAgeMa, setFollowedAgeMa] = useState(markerAgeMa);
  const [selection, setSelection] = useState(() => {
    const interval = initialIntervalId && findIntervalById(initialIntervalId);
    return interval ? createIntervalSelection(interval) : createMarkerSelection(markerAgeMa);
  });
  const { interval, scrollTarget } = selection;

  if (markerAgeMa !== followedAgeMa) {
    setFollowedAgeMa(markerAgeMa);
    if (interval === 'marker' || interval === null) {
      setSelection({ ...createMarkerSelection(markerAgeMa), interval });
    }
  }

  return {
    selectedInterval: interval === 'marker' ? (marker?.period ?? null) : interval,
    scrollTarget,
    selectInterval: (selected) => setSelection(createIntervalSelection(selected)),
    followMarker: () => setSelection(createMarkerSelection(markerAgeMa)),
    clearSelection: () => setSelection({ interval: null, scrollTarget: null }),
  };
}
