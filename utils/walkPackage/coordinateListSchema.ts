import { z } from 'zod';

type CoordinatePair = [number, number];

const AXIS_LIMITS_DEG = { latLon: [90, 180], lonLat: [180, 90] } as const;

/**
 * A list of at least `minLength` pairs. A plain loop checks them, because a tuple schema for each
 * of a long trail's vertices would take most of the time and memory of an install.
 */
export function createCoordinateListSchema(
  axisOrder: keyof typeof AXIS_LIMITS_DEG,
  minLength: number,
): z.ZodType<CoordinatePair[], CoordinatePair[]> {
  const [firstLimitDeg, secondLimitDeg] = AXIS_LIMITS_DEG[axisOrder];

  function isCoordinatePair(pair: unknown): boolean {
    return (
      Array.isArray(pair) &&
      pair.length === 2 &&
      typeof pair[0] === 'number' &&
      typeof pair[1] === 'number' &&
      Math.abs(pair[0]) <= firstLimitDeg &&
      Math.abs(pair[1]) <= secondLimitDeg
    );
  }

  return z.custom<CoordinatePair[]>(
    (value) => Array.isArray(value) && value.length >= minLength && value.every(isCoordinatePair),
    `Expected at least ${minLength} pairs within ±${firstLimitDeg} and ±${secondLimitDeg}`,
  );
}
