import { EARTH_AGE_MA } from '@/constants/timescale/intervals';

const MINUTES_PER_DAY = 24 * 60;

/** The time of day, as HH:mm, at which `ageMa` falls when Earth's history is scaled to one day. */
export function formatAgeAsTimeOfDay(ageMa: number): string {
  const minuteOfDay = Math.floor((1 - ageMa / EARTH_AGE_MA) * MINUTES_PER_DAY);
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
