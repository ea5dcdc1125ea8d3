/**
 * Sums the climbs in a series of heights, with hysteresis: a change of direction counts only once
 * the height has moved more than `noiseThresholdM` from the last extreme.
 */
export function calculateAscentM(heightsM: number[], noiseThresholdM: number): number {
  let ascentM = 0;
  let extremeM = heightsM[0];
  let isClimbing = false;
  for (const heightM of heightsM) {
    const riseM = heightM - extremeM;
    if (riseM > (isClimbing ? 0 : noiseThresholdM)) {
      ascentM += riseM;
      extremeM = heightM;
      isClimbing = true;
    } else if (-riseM > (isClimbing ? noiseThresholdM : 0)) {
      extremeM = heightM;
      isClimbing = false;
    }
  }
  return ascentM;
}
