import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

export interface DurationParts {
  /** Not limited to 24: one session can last several days. */
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(durationMs: number): DurationParts {
  return {
    hours: millisecondsToHours(durationMs),
    minutes: millisecondsToMinutes(durationMs) % 60,
    seconds: millisecondsToSeconds(durationMs) % 60,
  };
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `4:09` below an hour and `2:04:09` from then on. */
export function formatStopwatch(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const leadingPart = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : String(minutes);
  return `${leadingPart}:${padToTwoDigits(seconds)}`;
}
