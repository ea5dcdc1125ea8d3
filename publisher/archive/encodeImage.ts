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
/** The last bytes of a whole file. */
const TRAILERS: Record<string, Buffer> = {
  jpeg: Buffer.from('ffd9', 'hex'),
  png: Buffer.from('49454e44ae426082', 'hex'),
};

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

function hasImageTrailer(bytes: Buffer, format: string): boolean {
  const trailer = TRAILERS[format];
  return bytes.subarray(-trailer.length).equals(trailer);
}

/** Returns the file as it is if re-encoding would gain nothing, or else null. */
async function readIfReady(image: ImageFile, formats: string[]): Promise<EncodedImage | null> {
  const { format, width, height, space, exif, xmp, iptc, icc, comments } = image.metadata;
  const isReady =
    formats.includes(format) &&
    space === 'srgb' &&
    Math.max(width, height) <= MAX_SIZE_PX &&
    ![exif, xmp, iptc, icc, comments].some(Boolean) &&
    (await stat(image.path)).size <= MAX_UNCHANGED_BYTES;
  if (!isReady) {
    return null;
  }
  const bytes = await readFile(image.path);
  // A file that is truncated, or has data after the image, goes to the decoder instead.
  return hasImageTrailer(bytes, format)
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
  return (
    (await readIfReady(image, ['jpeg', 'png'])) ??
    encodeResized(image, MAX_SIZE_PX, (pipeline) =>
      pipeline.webp({ quality: ARTWORK_QUALITY, smartSubsample: true }),
    )
  );
}
