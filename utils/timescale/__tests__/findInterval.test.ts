import { findAncestors, findPeriodAtAge } from '../findInterval';

test.each([
  [0, 'Quaternary'],
  [425, 'Silurian'],
  [675, 'Cryogenian'],
  [4600, 'Hadean'],
])('%d Ma is in the %s', (ageMa, expectedName) => {
  expect(findPeriodAtAge(ageMa).name).toBe(expectedName);
});

test('a boundary age belongs to the older interval', () => {
  expect(findPeriodAtAge(66).name).toBe('Cretaceous');
  expect(findPeriodAtAge(65.99).name).toBe('Paleogene');
});

test('an age without a period falls back to its era, then its eon', () => {
  expect(findPeriodAtAge(3000)).toMatchObject({ name: 'Mesoarchean', rank: 'era' });
  expect(findPeriodAtAge(4300)).toMatchObject({ name: 'Hadean', rank: 'eon' });
});

test('ancestors run from the era to the eon', () => {
  const ancestors = findAncestors(findPeriodAtAge(425));
  expect(ancestors.map(({ name }) => name)).toEqual(['Paleozoic', 'Phanerozoic']);
});
