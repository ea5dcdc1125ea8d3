import { createTestWalk } from '@/test/fixtures/testWalk';
import {
  filterWalks,
  getDistanceBand,
  listRegions,
  NO_FILTERS,
} from '@/utils/catalogue/walkFilters';

const createListing = (region: string) => ({
  details: createTestWalk({ region }).manifest.details,
});

test.each([
  [7.99, 'short'],
  [8, 'medium'],
  [16, 'medium'],
  [16.01, 'long'],
])('%d km is in the %s band', (distanceKm, expectedBand) => {
  expect(getDistanceBand(distanceKm)).toBe(expectedBand);
});

test('a walk that crosses several regions matches each of them', () => {
  const trail = createListing('Shropshire, Herefordshire');
  const listings = [trail, createListing('Shropshire')];

  expect(filterWalks(listings, { ...NO_FILTERS, region: 'Herefordshire' })).toEqual([trail]);
});

test('each region is offered once, in alphabetical order', () => {
  const listings = [createListing('Shropshire,Herefordshire, '), createListing('Shropshire')];

  expect(listRegions(listings)).toEqual(['Herefordshire', 'Shropshire']);
});
