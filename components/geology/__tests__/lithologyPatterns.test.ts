import { classifyLithology } from '../lithologyPatterns';

test.each([
  ['Limestone with subordinate sandstone', 'Dinantian Rocks', 'limestone'],
  ['Mudstone, siltstone and sandstone', 'Millstone Grit Group', 'mudstone'],
  ['Nodular, muddy limestone', 'Aymestry Limestone', 'limestone'],
  ['', 'Haffield Breccia', 'conglomerate'],
  ['Mixed rocks', 'Unnamed Formation', 'bedded'],
])('classifies %j of the %s as %s', (lithology, name, expectedClass) => {
  expect(classifyLithology({ lithology, name })).toBe(expectedClass);
});
