import { useState } from 'react';

import type { TimeInterval } from '@/constants/timescale/intervals';
import { findIntervalById } from '@/utils/timescale/findInterval';

import type { TimescaleMarker } from './useTimescaleMarker';

interface Selection {
  /** `marker` shows whichever period the marker is in, and null closes the sheet. */
  interval: TimeInterval | 'marker' | null;
  /** A new object for each request to scroll. */
  scrollTarget: { ageMa: number } | null;
  /** Whether the sheet covers the chart. */
  isExpanded: boolean;
}

interface TimescaleSelection extends Omit<Selection, 'interval'> {
  selectedInterval: TimeInterval | null;
  selectInterval(interval: TimeInterval): void;
  setIsExpanded(isExpanded: boolean): void;
  followMarker(): void;
  clearSelection(): void;
}

const EMPTY_SELECTION: Selection = { interval: null, scrollTarget: null, isExpanded: false };

function createIntervalSelection(interval: TimeInterval, isExpanded: boolean): Selection {
  return { interval, scrollTarget: { ageMa: (interval.startMa + interval.endMa) / 2 }, isExpanded };
}

function createMarkerSelection(ageMa: number | undefined): Selection {
  const scrollTarget = ageMa === undefined ? null : { ageMa };
  return { interval: 'marker', scrollTarget, isExpanded: false };
}

/** The open period and the scroll position follow the marker, except while the user reads one. */
export function useTimescaleSelection(
  marker: TimescaleMarker | null,
  initialIntervalId: string | undefined,
): TimescaleSelection {
  const markerAgeMa = marker?.ageMa;
  const [followedAgeMa, setFollowedAgeMa] = useState(markerAgeMa);
  const [selection, setSelection] = useState(() => {
    const interval = initialIntervalId && findIntervalById(initialIntervalId);
    return interval ? createIntervalSelection(interval, false) : createMarkerSelection(markerAgeMa);
  });
  const { interval, scrollTarget, isExpanded } = selection;
  const selectedInterval = interval === 'marker' ? (marker?.period ?? null) : interval;

  if (markerAgeMa !== followedAgeMa) {
    setFollowedAgeMa(markerAgeMa);
    if (interval === 'marker' || interval === null) {
      setSelection({ ...createMarkerSelection(markerAgeMa), interval });
    }
  }

  return {
    selectedInterval,
    scrollTarget,
    isExpanded,
    selectInterval: (selected) => setSelection(createIntervalSelection(selected, isExpanded)),
    // Expanding fixes the interval, so that a new rock cannot replace the text being read.
    setIsExpanded: (shouldExpand) =>
      setSelection((current) =>
        shouldExpand
          ? { ...current, interval: selectedInterval, isExpanded: true }
          : { ...current, isExpanded: false },
      ),
    followMarker: () => setSelection(createMarkerSelection(markerAgeMa)),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
