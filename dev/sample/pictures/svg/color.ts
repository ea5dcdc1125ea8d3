import { formatChannel, mixColors } from '@/utils/color/mixColors';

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
