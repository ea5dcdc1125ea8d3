import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import { packWalk } from '@/test/fixtures/packWalk';
import { createTestWalk } from '@/test/fixtures/testWalk';
import { InstallError } from '@/utils/download/InstallError';
import { installWalk } from '@/utils/download/installWalk';
import { loadWalkContent } from '@/utils/walkPackage/loadWalkContent';
import { packageDataSchema } from '@/utils/walkPackage/packageSchema';

import { createLibraryHarness } from './libraryHarness';

const RUN_OPTIONS = { seed: 425, numRuns: 150 };
const LOCAL_HEADER_BYTES = 50;
const { entry, archive } = packWalk(createTestWalk());

const headerOffsets = [
  ...Buffer.from(archive)
    .toString('latin1')
    .matchAll(/PK\u0003\u0004/g),
].map((match) => match.index);

/** Half of the offsets fall in a local header, where a change alters names and sizes. */
const offsetArbitrary = fc.oneof(
  fc.nat(archive.length - 1),
  fc
    .tuple(fc.constantFrom(...headerOffsets), fc.nat(LOCAL_HEADER_BYTES))
    .map(([headerOffset, fieldOffset]) => headerOffset + fieldOffset),
);

const mutatedArchiveArbitrary = fc.oneof(
  fc.tuple(offsetArbitrary, fc.integer({ min: 1, max: 255 })).map(([offset, mask]) => {
    const bytes = archive.slice();
    bytes[offset] ^= mask;
    return bytes;
  }),
  offsetArbitrary.map((offset) => archive.slice(0, offset + 1).subarray(0, archive.length - 1)),
  fc
    .tuple(offsetArbitrary, fc.integer({ min: 1, max: 500 }))
    .map(([offset, length]) =>
      Buffer.concat([archive.subarray(0, offset), archive.subarray(offset + length)]),
    ),
);

async function installArchive(bytes: Uint8Array, catalogueEntry: typeof entry) {
  const harness = await createLibraryHarness();
  harness.host.archives.set(entry.packageUrl, bytes);
  const outcome = await installWalk(harness.services, catalogueEntry).catch(
    (error: InstallError) => error,
  );
  return { ...harness, outcome };
}

test('an archive that differs from the published one is refused and leaves no file', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedArchiveArbitrary, async (bytes) => {
      const { outcome, listFiles } = await installArchive(bytes, entry);

      expect(outcome).toMatchObject({ failureReason: 'invalidPackage' });
      expect(listFiles()).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('a mutated archive with a matching digest is refused cleanly or installs a valid walk', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedArchiveArbitrary, async (bytes) => {
      const packageMd5 = createHash('md5').update(bytes).digest('hex');
      const { outcome, listFiles, fileStore } = await installArchive(bytes, {
        ...entry,
        packageBytes: bytes.length,
        packageMd5,
      });

      if (outcome instanceof InstallError) {
        expect(outcome.failureReason).toBe('invalidPackage');
        expect(listFiles()).toEqual([]);
      } else {
        const walk = await loadWalkContent(fileStore, outcome.directory);
        expect(packageDataSchema.safeParse(walk).error).toBeUndefined();
        expect(listFiles().filter((path) => !path.startsWith(`${walk.directory}/`))).toEqual([]);
      }
    }),
    RUN_OPTIONS,
  );
});
