import { parse } from 'exifr';

import type { LatLon } from '@/utils/geodesy/types';

import { roundPosition } from '../geometry/rounding';
import type { ImageFile } from './imageFiles';

export interface CameraPose {
  position: LatLon | null;
  bearingDeg: number | null;
}

const EXIF_HEADER = Buffer.from('Exif\0\0');
/** Reading only these tags keeps a malformed tag elsewhere from hiding them. */
const PARSE_OPTIONS = {
  pick: ['GPSLatitude', 'GPSLatitudeRef', 'GPSLongitude', 'GPSLongitudeRef', 'GPSImgDirection'],
};

/** Invalid tags give null. Magnetic north is within 3° of true north in Britain. */
export async function readCameraPose({ metadata: { exif } }: ImageFile): Promise<CameraPose> {
  const tiffBytes = exif?.indexOf(EXIF_HEADER) === 0 ? exif.subarray(EXIF_HEADER.length) : exif;
  const tags = tiffBytes && (await parse(tiffBytes, PARSE_OPTIONS).catch(() => undefined));
  const { latitude: lat, longitude: lon, GPSImgDirection: bearingDeg } = tags ?? {};
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return {
    position: hasPosition ? roundPosition({ lat, lon }) : null,
    bearingDeg: bearingDeg >= 0 && bearingDeg <= 360 ? bearingDeg : null,
  };
}
