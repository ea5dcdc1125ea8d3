import { getDistanceBand } from '@/utils/catalogue/walkFilters';

test.each([
  [7.99, 'short'],
  [8, 'medium'],
  [16, 'medium'],
  [16.01, 'long'],
])('%d km is in the %s band', (distanceKm, expectedBand) => {
  expect(getDistanceBand(distanceKm)).toBe(expectedBand);
});
