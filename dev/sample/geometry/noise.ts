import { createNoise2D } from 'simplex-noise';

import { createRandom } from '../random';
import type { Point } from './plane';

/** A smooth function of position, between -1 and 1. */
export type Noise = (point: Point) => number;

const OCTAVE_GAIN = 0.45;

/** Fractal simplex noise. Each octave has half the wavelength of the one before. */
export function createNoise(seed: string, wavelengthM: number, octaveCount = 1): Noise {
  const sampleSimplex = createNoise2D(createRandom(seed).getFraction);
  const totalAmplitude = (1 - OCTAVE_GAIN ** octaveCount) / (1 - OCTAVE_GAIN);
  return ({ x, y }) => {
    let sum = 0;
    let amplitude = 1;
    let frequency = 1 / wavelengthM;
    for (let octave = 0; octave < octaveCount; octave++) {
      sum += amplitude * sampleSimplex(x * frequency, y * frequency);
      amplitude *= OCTAVE_GAIN;
      frequency *= 2;
    }
    return sum / totalAmplitude;
  };
}

/** A function that displaces points smoothly, by at most `amplitudeM` on each axis. */
export function createWarp(
  seed: string,
  wavelengthM: number,
  amplitudeM: number,
): (point: Point) => Point {
  const noiseX = createNoise(`${seed} x`, wavelengthM);
  const noiseY = createNoise(`${seed} y`, wavelengthM);
  return (point) => ({
    x: point.x + noiseX(point) * amplitudeM,
    y: point.y + noiseY(point) * amplitudeM,
  });
}
