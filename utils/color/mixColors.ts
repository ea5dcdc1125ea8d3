import { interpolate } from '@/utils/geodesy/interpolate';

/** Formats a value from 0 to 255 as two hexadecimal digits. */
export function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Mixes two `#rrggbb` colours; a `fraction` of 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return formatChannel(interpolate(parseChannel(from), parseChannel(to), fraction));
  });
  return `#${channels.join('')}`;
}
