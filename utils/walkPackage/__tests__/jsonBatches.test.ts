import * as fc from 'fast-check';

import { parseJsonInBatches } from '@/utils/walkPackage/jsonBatches';

const RUN_OPTIONS = { seed: 425, numRuns: 100 };
const ITEMS = Array.from({ length: 3000 }, (_, index) => ({ index }));

/** Its strings and nested lists contain the same characters as a boundary between items. */
const listArbitrary = fc.array(
  fc.record({
    caption: fc.nat(2000).map((count) => '"},{\\'.repeat(count)),
    spans: fc.nat(500).map((count) => ITEMS.slice(0, count)),
    padding: fc.nat(9000).map((length) => 'x'.repeat(length)),
  }),
);

const listBatches = (text: string) => [...parseJsonInBatches(text)];

test('splits a long list into batches', () => {
  const batches = listBatches(JSON.stringify(ITEMS));

  expect(batches.length).toBeGreaterThan(3);
  expect(batches.flat()).toEqual(ITEMS);
});

test('never splits inside a string or a nested list', () => {
  fc.assert(
    fc.property(listArbitrary, (list) => {
      const text = JSON.stringify(list);

      expect(JSON.stringify(listBatches(text).flat())).toBe(text);
    }),
    RUN_OPTIONS,
  );
});

test('yields an object whole', () => {
  expect(listBatches(JSON.stringify({ spans: ITEMS }))).toEqual([{ spans: ITEMS }]);
});

test('reads an indented list', () => {
  expect(listBatches(JSON.stringify(ITEMS, null, 2)).flat()).toEqual(ITEMS);
});

test.each([
  ['no opening bracket', (text: string) => text.slice(1)],
  ['no closing bracket', (text: string) => text.slice(0, -1)],
  ['a damaged item', (text: string) => text.replace('"index":1500', '"index":')],
  ['a second list', (text: string) => `${text},${text}`],
])('throws for a list with %s', (_, damageText) => {
  expect(() => listBatches(damageText(JSON.stringify(ITEMS)))).toThrow(SyntaxError);
});
