import { interpolate } from '@/utils/geodesy/interpolate';

function formatChannel(value: number): string {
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

/** Mixes towards a warm white, like sunlight. */
export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, '#fff8dc', fraction);
}

/** Mixes towards a dark blue, like shade under an open sky. */
export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, '#14202e', fraction);
}

export function addAlpha(color: string, alpha: number): string {
  return `${color}${formatChannel(alpha * 255)}`;
}
