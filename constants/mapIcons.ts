import type { MapIconName } from '@/utils/mapStyle/mapFeatures';

/** Drawn by `dev/commands/drawMapIcons.ts`. */
export const MAP_ICONS: Record<MapIconName, number> = {
  cafe: require('../assets/map/cafe.png'),
  canal: require('../assets/map/canal.png'),
  'chevron-dark': require('../assets/map/chevron-dark.png'),
  'chevron-light': require('../assets/map/chevron-light.png'),
  finish: require('../assets/map/finish.png'),
  footbridge: require('../assets/map/footbridge.png'),
  gate: require('../assets/map/gate.png'),
  kiln: require('../assets/map/kiln.png'),
  mine: require('../assets/map/mine.png'),
  parking: require('../assets/map/parking.png'),
  'photo-pin': require('../assets/map/photo-pin.png'),
  pointOfInterest: require('../assets/map/pointOfInterest.png'),
  'problem-pin': require('../assets/map/problem-pin.png'),
  quarry: require('../assets/map/quarry.png'),
  railway: require('../assets/map/railway.png'),
  selfie: require('../assets/map/selfie.png'),
  start: require('../assets/map/start.png'),
  stile: require('../assets/map/stile.png'),
  toilet: require('../assets/map/toilet.png'),
};
