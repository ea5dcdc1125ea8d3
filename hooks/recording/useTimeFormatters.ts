import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';

import { padToTwoDigits, splitDuration } from '@/utils/recording/duration';

/** Timestamps are ISO 8601, and are shown in the device's time zone. */
interface TimeFormatters {
  /** `Today`, `Yesterday`, `Sat 2 Jan`, or `2 Jan 2026` in another year. */
  formatDay(timestamp: string): string;
  formatTimeOfDay(timestamp: string): string;
  formatPeriod(startTimestamp: string, endTimestamp: string): string;
  /** `2 h 04 min`, or `12 min`. */
  formatDuration(durationMs: number): string;
  /** `2:04` and `h`, or `12` and `min`, to spread into `Figure`. */
  formatDurationFigure(durationMs: number): { value: string; unit: string };
}

function formatTimeOfDay(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

export function useTimeFormatters(): TimeFormatters {
  const { t } = useTranslation();

  function formatDay(timestamp: string): string {
    if (isToday(timestamp)) return t('session.today');
    if (isYesterday(timestamp)) return t('session.yesterday');
    return format(timestamp, isThisYear(timestamp) ? 'EEE d MMM' : 'd MMM yyyy');
  }

  return {
    formatDay,
    formatTimeOfDay,
    formatPeriod(startTimestamp, endTimestamp) {
      const startDay = formatDay(startTimestamp);
      const times = { start: formatTimeOfDay(startTimestamp), end: formatTimeOfDay(endTimestamp) };
      return isSameDay(startTimestamp, endTimestamp)
        ? t('session.period', { day: startDay, ...times })
        : t('session.periodOfDays', { startDay, endDay: formatDay(endTimestamp), ...times });
    },
    formatDuration(durationMs) {
      const { hours, minutes } = splitDuration(durationMs);
      return hours > 0
        ? t('session.hoursAndMinutes', { hours, minutes: padToTwoDigits(minutes) })
        : t('session.minutes', { minutes });
    },
    formatDurationFigure(durationMs) {
      const { hours, minutes } = splitDuration(durationMs);
      return hours > 0
        ? { value: `${hours}:${padToTwoDigits(minutes)}`, unit: t('units.h') }
        : { value: String(minutes), unit: t('session.minutesUnit') };
    },
  };
}
