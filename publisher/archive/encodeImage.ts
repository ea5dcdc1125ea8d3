import { readFile, stat } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import type { ImageFile } from '../formats/imageFiles';
import { getErrorMessage, SourceError } from '../IssueLog';

export interface EncodedImage {
  bytes: Uint8Array;
  extension: string;
  widthPx: number;
  heightPx: number;
}

const MAX_SIZE_PX = 1600;
const MAX_UNCHANGED_BYTES = 250_000;
/** Keeps a day walk with 120 photos under 30 MB. */
const MAX_PHOTO_BYTES = 200_000;
/** Tried in turn. Foliage and scree compress poorly, but they also hide the artefacts. */
const PHOTO_ENCODINGS = [
  { sizePx: MAX_SIZE_PX, quality: 70 },
  { sizePx: MAX_SIZE_PX, quality: 50 },
  { sizePx: 1280, quality: 50 },
  { sizePx: 1024, quality: 50 },
];
const ARTWORK_QUALITY = 88;
const EXTENSIONS: Record<string, string> = { jpeg: 'jpg', png: 'png', webp: 'webp' };
/**
 * Matched against a file's bytes as Latin-1. sharp reports only some kinds of metadata, and none
 * that follows the pixels. A chance match in the pixels costs only a re-encoding.
 */
const FORMAT_SYNTAX: Record<string, { metadataPattern: RegExp; trailer: string }> = {
  // The APP1 to APP15 and COM segments.
  jpeg: { metadataPattern: /\xff[\xe1-\xef\xfe]/, trailer: '\xff\xd9' },
  png: { metadataPattern: /eXIf|tEXt|iTXt|zTXt|iCCP|caBX/, trailer: 'IEND\xae\x42\x60\x82' },
};

/** Walks share the region's illustrations, which are slow to encode. */
const encodedArtwork = new WeakMap<ImageFile, EncodedImage>();

/** Turns a decoding failure, such as a truncated file, into an error that names the file. */
export async function decodeImage<Result>(
  { path }: ImageFile,
  runPipeline: (pipeline: Sharp) => Promise<Result>,
): Promise<Result> {
  try {
    // Phone cameras write harmless irregularities that the default level would reject.
    return await runPipeline(sharp(path, { autoOrient: true, failOn: 'error' }));
  } catch (error) {
    throw new SourceError(
      { path },
      `The image is damaged (${getErrorMessage(error)}). Copy or export it again.`,
    );
  }
}

/** False for a file that has metadata, is truncated, or has data after the image. */
function isBareImage(bytes: Buffer, format: string): boolean {
  const { metadataPattern, trailer } = FORMAT_SYNTAX[format];
  const text = bytes.toString('latin1');
  return !metadataPattern.test(text) && text.indexOf(trailer) === text.length - trailer.length;
}

/** Returns the file as it is if re-encoding would gain nothing, or else null. */
async function readIfReady(image: ImageFile, formats: string[]): Promise<EncodedImage | null> {
  const { format, width, height, space } = image.metadata;
  const isCandidate =
    formats.includes(format) &&
    space === 'srgb' &&
    Math.max(width, height) <= MAX_SIZE_PX &&
    (await stat(image.path)).size <= MAX_UNCHANGED_BYTES;
  if (!isCandidate) {
    return null;
  }
  const bytes = await readFile(image.path);
  return isBareImage(bytes, format)
    ? { bytes, extension: EXTENSIONS[format], widthPx: width, heightPx: height }
    : null;
}

async function encodeResized(
  image: ImageFile,
  sizePx: number,
  setFormat: (pipeline: Sharp) => Sharp,
): Promise<EncodedImage> {
  const withoutEnlargement = image.metadata.format !== 'svg';
  const { data, info } = await decodeImage(image, (pipeline) =>
    setFormat(pipeline.resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement })).toBuffer({
      resolveWithObject: true,
    }),
  );
  return {
    bytes: data,
    extension: EXTENSIONS[info.format],
    widthPx: info.width,
    heightPx: info.height,
  };
}

async function compressPhoto(image: ImageFile, encodingIndex: number): Promise<EncodedImage> {
  const { sizePx, quality } = PHOTO_ENCODINGS[encodingIndex];
  const encoded = await encodeResized(image, sizePx, (pipeline) =>
    pipeline.flatten({ background: 'white' }).jpeg({ quality, mozjpeg: true }),
  );
  const isFinal =
    encoded.bytes.length <= MAX_PHOTO_BYTES || encodingIndex === PHOTO_ENCODINGS.length - 1;
  return isFinal ? encoded : compressPhoto(image, encodingIndex + 1);
}

/** Returns an upright JPEG without metadata. */
export async function encodePhoto(image: ImageFile): Promise<EncodedImage> {
  return (await readIfReady(image, ['jpeg'])) ?? compressPhoto(image, 0);
}

/** For illustrations and selfie overlays, which need sharp edges and transparency. */
export async function encodeArtwork(image: ImageFile): Promise<EncodedImage> {
  const encoded =
    encodedArtwork.get(image) ??
    (await readIfReady(image, ['jpeg', 'png'])) ??
    (await encodeResized(image, MAX_SIZE_PX, (pipeline) =>
      pipeline.webp({ quality: ARTWORK_QUALITY, smartSubsample: true }),
    ));
  encodedArtwork.set(image, encoded);
  return encoded;
}
