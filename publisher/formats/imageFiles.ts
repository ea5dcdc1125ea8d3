import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';

import sharp, { type Metadata } from 'sharp';

import type { IssueLog, SourceLocation } from '../IssueLog';

export interface ImageFile {
  path: string;
  metadata: Metadata;
}

export interface ImageDirectory {
  path: string;
  fileNames: string[];
}

const IMAGE_NAME_PATTERN = /^[^.].*\.(jpe?g|png|webp|avif|gif|tiff?|svg|hei[cf])$/i;
const HEIC_NAME_PATTERN = /\.hei[cf]$/i;

/** Sorts 9.jpg before 10.jpg, since the order of the names may be the walking order. */
const FILE_NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

export async function listImages(path: string): Promise<ImageDirectory> {
  const fileNames = existsSync(path) ? await readdir(path) : [];
  const imageNames = fileNames.filter((name) => IMAGE_NAME_PATTERN.test(name));
  return { path, fileNames: imageNames.sort(FILE_NAME_COLLATOR.compare) };
}

/** Windows and macOS ignore case, and macOS may store accents decomposed. */
function normalizeFileName(fileName: string): string {
  return fileName.normalize().toLowerCase();
}

/** Returns the path of the image, whose name may be prefixed with its directory's. */
export function findImagePath(directory: ImageDirectory, name: string): string | undefined {
  const bareName = name.replaceAll('\\', '/').replace(`${basename(directory.path)}/`, '');
  const fileName =
    directory.fileNames.find((candidate) => candidate === bareName) ??
    directory.fileNames.find(
      (candidate) => normalizeFileName(candidate) === normalizeFileName(bareName),
    );
  return fileName && join(directory.path, fileName);
}

/** Reads the header of an image. Returns null after logging an error. */
export async function openImage(
  path: string,
  location: SourceLocation,
  log: IssueLog,
): Promise<ImageFile | null> {
  const metadata = await sharp(path)
    .metadata()
    .catch(() => null);
  if (metadata ? metadata.compression === 'hevc' : HEIC_NAME_PATTERN.test(path)) {
    log.addError(
      location,
      `"${basename(path)}" is a HEIC image. Export it as JPEG, including its location. ` +
        'On an iPhone, choose Settings, Camera, Formats, Most Compatible for new photos.',
    );
    return null;
  }
  if (!metadata) {
    log.addError(location, `"${basename(path)}" is not a readable image. Save it as JPEG or PNG.`);
    return null;
  }
  return { path, metadata };
}

export async function openNamedImage(
  directory: ImageDirectory,
  name: string,
  location: SourceLocation,
  log: IssueLog,
): Promise<ImageFile | null> {
  const path = findImagePath(directory, name);
  if (!path) {
    log.addError(
      location,
      `"${name}" is not an image in ${basename(directory.path)}/. Check its name and extension.`,
    );
    return null;
  }
  return openImage(path, location, log);
}
