import { createRandom } from '../random';

const createSequence = (seed: number | string) => {
  const random = createRandom(seed);
  return Array.from({ length: 5 }, () => random.getFraction());
};

describe('createRandom', () => {
  it('repeats its sequence for the same seed', () => {
    expect(createSequence('malvern')).toEqual(createSequence('malvern'));
  });

  it('gives consecutive seeds different sequences', () => {
    expect(createSequence(1)).not.toEqual(createSequence(2));
  });

  it('returns integers from the minimum to the maximum, inclusive', () => {
    const random = createRandom(1);
    const values = Array.from({ length: 100 }, () => random.getInteger(-1, 2));
    expect(new Set(values)).toEqual(new Set([-1, 0, 1, 2]));
  });
});
