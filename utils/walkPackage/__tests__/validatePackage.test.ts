import { strToU8 } from 'fflate';

import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { createPackageFiles, type PackageFiles } from '@/test/fixtures/packWalk';
import { createTestWalk } from '@/test/fixtures/testWalk';
import { validatePackage } from '@/utils/walkPackage/validatePackage';

const WALK = createTestWalk();

function validateFiles(files: PackageFiles) {
  const fileStore = createMemoryFileStore();
  Object.entries(files).forEach(([name, bytes]) => fileStore.files.set(`walk/${name}`, bytes));
  return validatePackage(fileStore, {
    directory: 'walk',
    entryNames: new Set(Object.keys(files)),
    expected: WALK.manifest.details,
    checkpoint: async () => undefined,
  });
}

test('resolves with the manifest of a valid package', async () => {
  await expect(validateFiles(createPackageFiles(WALK))).resolves.toEqual(WALK.manifest);
});

test.each([
  'manifest.json',
  'cover.webp',
  'photos/3.jpg',
  'illustrations/section.jpg',
  'overlays/trilobite.png',
])('refuses a package without %s', async (entryName) => {
  const files = createPackageFiles(WALK);
  delete files[entryName];

  await expect(validateFiles(files)).rejects.toThrow(`no entry "${entryName}"`);
});

test.each([
  ['photos.json', '[{', 'is not valid JSON'],
  ['photos.json', JSON.stringify([WALK.photos[0], { ...WALK.photos[1], lat: 91 }]), 'is invalid'],
  ['route.json', '[]', 'is invalid'],
  ['manifest.json', JSON.stringify([WALK.manifest]), 'is invalid'],
])('refuses a damaged %s (case %#)', async (fileName, text, expectedMessage) => {
  const files = { ...createPackageFiles(WALK), [fileName]: strToU8(text) };

  await expect(validateFiles(files)).rejects.toThrow(`${fileName} ${expectedMessage}`);
});

test('refuses an invalid item at the end of a long list', async () => {
  const photos = [...Array(500).fill(WALK.photos[0]), { ...WALK.photos[0], lat: 91 }];

  await expect(validateFiles(createPackageFiles({ ...WALK, photos }))).rejects.toThrow(
    'photos.json is invalid',
  );
});

test.each([{ walkId: 'other-walk' }, { version: 2 }])(
  'refuses a package with %j',
  async (change) => {
    await expect(validateFiles(createPackageFiles(createTestWalk(change)))).rejects.toThrow(
      'expected beacon-ridge version 1',
    );
  },
);
