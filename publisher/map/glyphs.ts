import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { FONT_STACKS, GLYPH_TEMPLATE } from '@/utils/walkPackage/packageLayout';

const GLYPH_RANGES = ['0-255', '256-511', '7680-7935', '8192-8447'];
const LICENCE_ENTRY_NAME = 'glyphs/OFL.txt';
const PUBLISHER_DIRECTORY = join(__dirname, '..');

/** Everything but Latin-1, Latin Extended-A, the Welsh W and Y accents, dashes and quotation marks. */
const UNSUPPORTED_CHARACTER_PATTERN = /[^ -~\u00a1-\u017fẀ-ẅỲỳ–—‘’“”…]/gu;

/**
 * A glyph range that is not packaged blocks the whole tile on a phone, so a character without a
 * glyph is replaced by its base letter, or else dropped.
 */
export function restrictToPackagedGlyphs(text: string): string {
  return text
    .normalize()
    .replace(/\s/g, ' ')
    .replace(UNSUPPORTED_CHARACTER_PATTERN, (character) =>
      character.normalize('NFKD').replace(UNSUPPORTED_CHARACTER_PATTERN, ''),
    )
    .replace(/ +/g, ' ')
    .trim();
}

/** The committed files have the same paths under the publisher's directory as in a package. */
export async function readGlyphEntries(): Promise<Record<string, Uint8Array>> {
  const entryNames = Object.values(FONT_STACKS).flatMap((fontStack) =>
    GLYPH_RANGES.map((range) =>
      GLYPH_TEMPLATE.replace('{fontstack}', fontStack).replace('{range}', range),
    ),
  );
  const entries: Record<string, Uint8Array> = {};
  for (const entryName of [...entryNames, LICENCE_ENTRY_NAME]) {
    entries[entryName] = await readFile(join(PUBLISHER_DIRECTORY, entryName));
  }
  return entries;
}
