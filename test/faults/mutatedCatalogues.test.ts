import * as fc from 'fast-check';

import { createMemoryKeyValueStore } from '@/test/fakes/memoryKeyValueStore';
import { packWalk } from '@/test/fixtures/packWalk';
import { createTestWalk } from '@/test/fixtures/testWalk';
import {
  CACHED_CATALOGUE_KEY,
  fetchCatalogue,
  loadCachedCatalogue,
} from '@/utils/catalogue/catalogueSource';
import { parseCatalogue } from '@/utils/catalogue/parseCatalogue';
import { catalogueEntrySchema } from '@/utils/walkPackage/catalogueSchema';

const RUN_OPTIONS = { seed: 425, numRuns: 200 };
const [firstEntry, secondEntry] = ['first', 'second'].map(
  (walkId) => packWalk(createTestWalk({ walkId })).entry,
);
const catalogueText = JSON.stringify([firstEntry, secondEntry]);

const mutatedTextArbitrary = fc
  .tuple(fc.nat(catalogueText.length), fc.nat(40), fc.string({ maxLength: 3 }))
  .map(
    ([offset, deleteCount, insertedText]) =>
      catalogueText.slice(0, offset) + insertedText + catalogueText.slice(offset + deleteCount),
  );

test('any value in any field of one entry leaves the other listed, and no invalid entry', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(secondEntry)), fc.jsonValue(), (field, value) => {
      const text = JSON.stringify([firstEntry, { ...secondEntry, [field]: value }]);

      const { entries } = parseCatalogue(text);

      expect(entries[0]).toEqual(firstEntry);
      expect(catalogueEntrySchema.array().safeParse(entries).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});

test('a mutated response never leaves the phone without a cached list', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedTextArbitrary, async (text) => {
      const keyValueStore = createMemoryKeyValueStore({ [CACHED_CATALOGUE_KEY]: catalogueText });
      const catalogueApi = { catalogueUrl: '', fetchCatalogueText: async () => text };

      const expected = await fetchCatalogue(catalogueApi, keyValueStore).catch(() =>
        parseCatalogue(catalogueText),
      );

      expect(await loadCachedCatalogue(keyValueStore)).toEqual(expected);
    }),
    RUN_OPTIONS,
  );
});

test('a mutated cached copy loads as valid entries or as nothing', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedTextArbitrary, async (text) => {
      const keyValueStore = createMemoryKeyValueStore({ [CACHED_CATALOGUE_KEY]: text });

      const entries = (await loadCachedCatalogue(keyValueStore))?.entries ?? [];

      expect(catalogueEntrySchema.array().safeParse(entries).error).toBeUndefined();
    }),
    RUN_OPTIONS,
  );
});
