// Import this before @maplibre/maplibre-react-native, which ships no mocks and requires its native
// modules as soon as it loads.
import { NativeModules } from 'react-native';

const UNUSED_MODULE_NAMES = [
  'GeoJSONSource',
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];

export const nativeCameraModule = { setStop: jest.fn(async () => undefined) };

for (const name of UNUSED_MODULE_NAMES) NativeModules[`MLRN${name}Module`] = {};
NativeModules.MLRNCameraModule = nativeCameraModule;
NativeModules.MLRNLogModule = { onLog: () => ({ remove: () => undefined }) };
