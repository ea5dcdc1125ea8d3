import { zipSync } from 'fflate';

import { DATA_FILES } from '@/utils/walkPackage/packageLayout';
import {
  MAX_ENTRY_COUNT,
  MAX_JSON_FILE_BYTES,
  MAX_UNPACKED_BYTES,
} from '@/utils/walkPackage/packageLimits';
import { type PackageData, packageDataSchema } from '@/utils/walkPackage/packageSchema';

import { SourceError, type SourceLocation } from '../IssueLog';

/** Zip stores local time, so a local date gives the same bytes in every time zone. */
const ENTRY_DATE = new Date(2000, 0, 1);

/** Throws if the app would refuse a package with these entries. */
export function assertPackageLimits(
  entrySizes: [name: string, byteCount: number][],
  location: SourceLocation,
): void {
  const assertAtMost = (subject: string, value: number, limit: number, advice: string): void => {
    if (value > limit) {
      throw new SourceError(
        location,
        `${subject} is ${value}, and the limit is ${limit}. ${advice}`,
      );
    }
  };
  const splitAdvice = 'Use fewer photos, or divide the walk into several walks.';
  const totalBytes = entrySizes.reduce((total, [, byteCount]) => total + byteCount, 0);
  assertAtMost("The package's file count", entrySizes.length, MAX_ENTRY_COUNT, splitAdvice);
  assertAtMost("The package's size in bytes", totalBytes, MAX_UNPACKED_BYTES, splitAdvice);
  for (const [name, byteCount] of entrySizes.filter(([name]) => name.endsWith('.json'))) {
    const advice = 'Simplify the geometry that it is made from.';
    assertAtMost(`The size in bytes of ${name}`, byteCount, MAX_JSON_FILE_BYTES, advice);
  }
}

/** Entries are stored, not deflated, because inflating is over 100 times slower on a phone. */
export function zipPackage(
  data: PackageData,
  fileEntries: Record<string, Uint8Array>,
  location: SourceLocation,
): Uint8Array {
  const validData = packageDataSchema.parse(data);
  const dataEntries = Object.entries(DATA_FILES).map(([key, name]): [string, Uint8Array] => [
    name,
    new TextEncoder().encode(JSON.stringify(validData[key as keyof PackageData])),
  ]);
  const entries = [...dataEntries, ...Object.entries(fileEntries)];
  assertPackageLimits(
    entries.map(([name, bytes]) => [name, bytes.length]),
    location,
  );
  return zipSync(Object.fromEntries(entries), { level: 0, mtime: ENTRY_DATE });
}
