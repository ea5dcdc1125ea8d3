import type { Photo } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

import type { ImageFile } from '../formats/imageFiles';
import type { IssueLog } from '../IssueLog';
import { mapConcurrently } from '../mapConcurrently';
import type { SourceIllustration } from '../source/readIllustrations';
import type { WalkSource } from '../source/readWalk';
import { encodeArtwork, type EncodedImage, encodePhoto } from './encodeImage';

export interface PackagedImages extends Pick<
  PackageData,
  'photos' | 'illustrations' | 'selfieSpots'
> {
  entries: Record<string, Uint8Array>;
}

type ImageFields = Pick<Photo, 'file' | 'widthPx' | 'heightPx'>;

export function formatPhotoId(seq: number): string {
  return `photo-${seq + 1}`;
}

/** Encodes the walk's images under numbered entry names. Returns null if any is damaged. */
export async function packageImages(
  walk: WalkSource,
  illustrations: SourceIllustration[],
  log: IssueLog,
): Promise<PackagedImages | null> {
  const entries: PackagedImages['entries'] = {};
  const addImages = async (
    directoryName: string,
    images: ImageFile[],
    encode: (image: ImageFile) => Promise<EncodedImage>,
  ): Promise<ImageFields[] | null> => {
    const results = await mapConcurrently(images, (image) =>
      log.captureErrors(() => encode(image)),
    );
    const fields = results.flatMap((encoded, index) => {
      if (!encoded) {
        return [];
      }
      const file = `${directoryName}/${String(index + 1).padStart(4, '0')}.${encoded.extension}`;
      entries[file] = encoded.bytes;
      return [{ file, widthPx: encoded.widthPx, heightPx: encoded.heightPx }];
    });
    return fields.length === images.length ? fields : null;
  };

  const { walkId, photos, selfieSpots } = walk;
  const photoFields = await addImages(
    'photos',
    photos.map(({ image }) => image),
    encodePhoto,
  );
  const illustrationFields = await addImages(
    'illustrations',
    illustrations.map(({ image }) => image),
    encodeArtwork,
  );
  const overlayFields = await addImages(
    'overlays',
    selfieSpots.map(({ overlay }) => overlay),
    encodeArtwork,
  );
  if (!photoFields || !illustrationFields || !overlayFields) {
    return null;
  }
  return {
    entries,
    photos: photos.map(({ image, ...photo }, seq) => ({
      id: formatPhotoId(seq),
      walkId,
      seq,
      ...photo,
      ...photoFields[seq],
    })),
    illustrations: illustrations.map(({ image, ...illustration }, index) => ({
      ...illustration,
      ...illustrationFields[index],
    })),
    selfieSpots: selfieSpots.map(({ overlay, ...spot }, index) => ({
      id: `selfie-${index + 1}`,
      walkId,
      ...spot,
      overlayFile: overlayFields[index].file,
    })),
  };
}
