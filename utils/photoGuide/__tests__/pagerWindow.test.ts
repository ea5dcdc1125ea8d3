import * as fc from 'fast-check';

import { PAGER_WINDOW_SIZE, updatePagerWindow } from '../pagerWindow';

test('the window stays while it holds both neighbours', () => {
  expect(updatePagerWindow(0, PAGER_WINDOW_SIZE - 2, 2000)).toBe(0);
});

test('after any sequence of jumps, the window holds the photo and its neighbours', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), fc.array(fc.nat()), (photoCount, jumps) => {
      let windowStart = 0;
      for (const index of jumps.map((jump) => jump % photoCount)) {
        windowStart = updatePagerWindow(windowStart, index, photoCount);
        expect(windowStart).toBeLessThanOrEqual(Math.max(0, index - 1));
        expect(windowStart + PAGER_WINDOW_SIZE).toBeGreaterThan(
          Math.min(photoCount - 1, index + 1),
        );
      }
    }),
    { seed: 1 },
  );
});
