import { findPhotoIndexAtDistance } from '../photoAtDistance';

test.each([
  [-50, 0],
  [149, 0],
  [151, 1],
  [499, 2],
  [9000, 2],
])('the photo nearest to %d m has index %d', (distanceAlongM, expectedIndex) => {
  expect(findPhotoIndexAtDistance([100, 200, 500], distanceAlongM)).toBe(expectedIndex);
});
