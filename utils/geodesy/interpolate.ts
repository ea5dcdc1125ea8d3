/** Interpolates linearly: `fraction` 0 gives `start` and 1 gives `end`. */
export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
