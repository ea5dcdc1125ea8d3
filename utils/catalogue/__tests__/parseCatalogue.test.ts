import { packWalk } from '@/test/fixtures/packWalk';
import { createTestWalk } from '@/test/fixtures/testWalk';
import { parseCatalogue } from '@/utils/catalogue/parseCatalogue';

const { entry } = packWalk(createTestWalk());
const parseItems = (items: unknown[]) => parseCatalogue(JSON.stringify(items));

test('an invalid entry is skipped', () => {
  const invalidEntry = { ...entry, walkId: 'other-walk', distanceKm: 'far' };

  expect(parseItems([invalidEntry, null, entry])).toEqual({
    entries: [entry],
    unsupportedEntries: [],
  });
});

test('an entry with a newer formatVersion is unsupported', () => {
  const newerEntry = { walkId: 'other-walk', title: 'Other', formatVersion: 2 };

  expect(parseItems([entry, newerEntry]).unsupportedEntries).toEqual([newerEntry]);
});

test('a walk that is listed twice keeps its first readable entry', () => {
  const items = [{ ...entry, formatVersion: 2 }, entry, { ...entry, version: 2 }];

  expect(parseItems(items)).toEqual({ entries: [entry], unsupportedEntries: [] });
});

test('an empty array is a catalogue without walks', () => {
  expect(parseItems([]).entries).toEqual([]);
});

test.each(['<html>Sign in</html>', '{"error":"Sign in"}', '["Sign in"]', ''])(
  '%j is not a catalogue',
  (text) => {
    expect(() => parseCatalogue(text)).toThrow();
  },
);

test('the size limit counts bytes, not characters', () => {
  expect(() => parseItems([{ ...entry, summary: 'é'.repeat(750_000) }])).toThrow(
    'exceeds 1500000 bytes',
  );
});
