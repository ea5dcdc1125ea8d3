import { findRockPeriod } from '../rockPeriod';

test.each([
  ['within one period', 430, 420, 'Silurian'],
  ['across a boundary', 422, 418, 'Silurian'],
  ['slightly longer than its period', 443.8, 419, 'Silurian'],
  ['over three periods', 1000, 541, 'Neoproterozoic'],
  ['over three eras', 500, 10, 'Phanerozoic'],
  ['longer than its eon', 4000, 600, 'Proterozoic'],
])('a rock with an age range %s (%d–%d Ma) is %s', (_, ageBaseMa, ageTopMa, expectedName) => {
  expect(findRockPeriod({ ageBaseMa, ageTopMa }).name).toBe(expectedName);
});
