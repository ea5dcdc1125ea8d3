import { strFromU8, strToU8, zipSync, type Zippable } from 'fflate';

import { createArchiveParser } from '@/utils/walkPackage/archiveParser';
import { MAX_ENTRY_COUNT, MAX_JSON_FILE_BYTES } from '@/utils/walkPackage/packageLimits';

const UNCOMPRESSED_SIZE_OFFSET = 22;
const CONTENT = strToU8('content');

const createArchive = (files: Zippable) => zipSync(files, { level: 0 });

function parseArchive(archive: Uint8Array, { maxUnpackedBytes = 1e9, chunkBytes = 65_536 } = {}) {
  const parser = createArchiveParser(maxUnpackedBytes);
  const texts: Record<string, string> = {};
  for (let offset = 0; offset < archive.length + chunkBytes; offset += chunkBytes) {
    const chunks = parser.parseChunk(archive.subarray(offset, offset + chunkBytes));
    for (const { entryName, bytes } of chunks) {
      texts[entryName] = (texts[entryName] ?? '') + strFromU8(bytes);
    }
  }
  return texts;
}

function setDeclaredSize(archive: Uint8Array, sizeBytes: number) {
  new DataView(archive.buffer).setUint32(UNCOMPRESSED_SIZE_OFFSET, sizeBytes, true);
  return archive;
}

test.each([1, 7, 65_536])(
  'reads files and skips directories in chunks of %i bytes',
  (chunkBytes) => {
    const archive = createArchive({ 'empty.pbf': new Uint8Array(), photos: { 'a.jpg': CONTENT } });

    expect(parseArchive(archive, { chunkBytes })).toEqual({
      'empty.pbf': '',
      'photos/a.jpg': 'content',
    });
  },
);

test('inflates a deflated entry', () => {
  expect(parseArchive(zipSync({ 'a.pbf': CONTENT }, { level: 9 }))).toEqual({ 'a.pbf': 'content' });
});

test.each([
  '../a.jpg',
  'photos/../../a.jpg',
  '/a.jpg',
  'photos\\a.jpg',
  'C:/a.jpg',
  '%2e%2e/a.jpg',
])('refuses the entry name %s', (entryName) => {
  expect(() => parseArchive(createArchive({ [entryName]: CONTENT }))).toThrow(
    'not a safe relative path',
  );
});

test('refuses an entry name that occurs twice', () => {
  const text = Buffer.from(createArchive({ 'a.jpg': CONTENT, 'b.jpg': CONTENT })).toString(
    'latin1',
  );
  const archive = Buffer.from(text.replaceAll('b.jpg', 'a.jpg'), 'latin1');

  expect(() => parseArchive(archive)).toThrow('"a.jpg" occurs twice');
});

test('refuses more than 50,000 entries', () => {
  const entries = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => [`t${index}`, CONTENT]);

  expect(() => parseArchive(createArchive(Object.fromEntries(entries)))).toThrow(
    'Entry count 50001 exceeds 50000',
  );
});

test('refuses a JSON file over 32 MB from its header', () => {
  const archive = setDeclaredSize(createArchive({ 'a.json': CONTENT }), MAX_JSON_FILE_BYTES + 1);

  expect(() => parseArchive(archive)).toThrow('Size of "a.json" 32000001 exceeds 32000000');
});

test('refuses data beyond maxUnpackedBytes that the header understates', () => {
  const archive = setDeclaredSize(zipSync({ 'a.pbf': new Uint8Array(10_000) }, { level: 9 }), 10);

  expect(() => parseArchive(archive, { maxUnpackedBytes: 100 })).toThrow('exceeds 100');
});

test('refuses an archive that ends inside an entry', () => {
  const archive = createArchive({ 'a.pbf': new Uint8Array(1000) }).subarray(0, 500);

  expect(() => parseArchive(archive)).toThrow('not a valid zip file');
});
