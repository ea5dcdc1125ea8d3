import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';

import { getGeoidHeightM } from '@/utils/geodesy/geoid';
import type { LocationFix } from '@/utils/geodesy/types';

/** Neither platform reports a missing altitude as null, and each uses its own datum. */
function getAltitudeAboveSeaLevelM({
  altitude,
  altitudeAccuracy,
  latitude,
  longitude,
}: LocationObjectCoords): number | null {
  if (altitude === null) return null;
  if (Platform.OS === 'ios')
    return altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null;

  if (altitude === 0 && !altitudeAccuracy) return null;
  // Android measures from the WGS84 ellipsoid.
  const geoidHeightM = getGeoidHeightM({ lat: latitude, lon: longitude });
  return geoidHeightM === null ? null : altitude - geoidHeightM;
}

/** Returns null for a reading that the platform marks as invalid. */
export function convertToFix({ coords, timestamp }: LocationObject): LocationFix | null {
  if (coords.accuracy === null || coords.accuracy <= 0) return null;
  return {
    t: new Date(timestamp).toISOString(),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: getAltitudeAboveSeaLevelM(coords),
    accM: coords.accuracy,
  };
}
