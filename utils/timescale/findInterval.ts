import { TIME_INTERVALS, type TimeInterval } from '@/constants/timescale/intervals';

/** The periods, and the eras and eons that have no subdivision. Oldest first. */
export const LEAF_INTERVALS: TimeInterval[] = TIME_INTERVALS.filter(
  (interval) => !TIME_INTERVALS.some((child) => child.parentId === interval.id),
);

/** Returns the period, or else the era or eon. A boundary age belongs to the older interval. */
export function findPeriodAtAge(ageMa: number): TimeInterval {
  return (
    LEAF_INTERVALS.find((interval) => ageMa >= interval.endMa) ??
    LEAF_INTERVALS[LEAF_INTERVALS.length - 1]
  );
}

export function findIntervalById(id: string): TimeInterval | undefined {
  return TIME_INTERVALS.find((interval) => interval.id === id);
}

/** The intervals that contain `interval`, from its parent outwards. */
export function findAncestors(interval: TimeInterval): TimeInterval[] {
  const parent = TIME_INTERVALS.find(({ id }) => id === interval.parentId);
  return parent ? [parent, ...findAncestors(parent)] : [];
}
