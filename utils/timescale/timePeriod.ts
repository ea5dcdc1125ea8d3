import { CLIMATE_MEANS, type ClimateValues } from '@/constants/timescale/climate';
import { TIME_EVENTS, type TimeEvent } from '@/constants/timescale/events';
import { EXTINCTION_RATES, type ExtinctionRate } from '@/constants/timescale/extinctionRates';
import type { TimeInterval } from '@/constants/timescale/intervals';

import { findAncestors, LEAF_INTERVALS } from './findInterval';

/** An interval with its figures. A figure without a reliable mean is absent, never 0. */
export interface TimePeriod extends TimeInterval, Partial<ClimateValues> {
  extinctionRate?: ExtinctionRate;
  events: TimeEvent[];
}

function isEventOfLeaf(event: TimeEvent, leaf: TimeInterval): boolean {
  if (event.intervalIds.includes(leaf.id)) return true;
  const isListedUnderAncestor = findAncestors(leaf).some(({ id }) =>
    event.intervalIds.includes(id),
  );
  return isListedUnderAncestor && event.startMa > leaf.endMa && event.endMa <= leaf.startMa;
}

/** The events of `interval` and its subdivisions, oldest first. */
function findEvents(interval: TimeInterval): TimeEvent[] {
  const leaves = LEAF_INTERVALS.filter(
    (leaf) => leaf.startMa <= interval.startMa && leaf.endMa >= interval.endMa,
  );
  return TIME_EVENTS.filter((event) => leaves.some((leaf) => isEventOfLeaf(event, leaf)));
}

export function getTimePeriod(interval: TimeInterval): TimePeriod {
  return {
    ...interval,
    ...CLIMATE_MEANS[interval.id],
    extinctionRate: EXTINCTION_RATES[interval.id],
    events: findEvents(interval),
  };
}
