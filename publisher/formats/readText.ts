import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

/** Returns the text with plain line feeds and spaces, or null if the file is not UTF-8. */
export async function readUtf8(path: string): Promise<string | null> {
  const bytes = await readFile(path);
  // UTF-16 without a byte-order mark is valid UTF-8 in which every second byte is zero.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    return null;
  }
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
}
