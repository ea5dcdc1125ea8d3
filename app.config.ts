import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'org.trilobiteway.app';
const ICON_BACKGROUND_COLOR = '#b4491a';

const PURPOSE_STRINGS = {
  location:
    'Your location shows where you are on the map and which rock is under your feet. It stays on this phone.',
  backgroundLocation:
    'While you record a walk, your track continues with the screen locked. It stays on this phone.',
  camera: 'The camera takes selfies at selfie spots, and photos of path problems that you report.',
  pickPhoto: 'You can attach one of your photos to a report of a path problem.',
  savePhoto: 'Your selfies are saved to your photo library.',
  // expo-location links Core Motion, so the App Store expects a string. The app never asks.
  motion: 'Trilobite Way does not use your motion or fitness data.',
};

const FONT_FAMILIES = [
  {
    fontFamily: 'Merriweather',
    fontDefinitions: [
      { weight: 700, path: '@expo-google-fonts/merriweather/700Bold/Merriweather_700Bold.ttf' },
    ],
  },
  {
    fontFamily: 'Roboto',
    fontDefinitions: [
      { weight: 400, path: '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf' },
      { weight: 500, path: '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf' },
      { weight: 700, path: '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf' },
    ],
  },
];

// Expo sets NODE_ENV to production whenever it bundles for a release.
const catalogueUrl = process.env.EXPO_PUBLIC_CATALOGUE_URL ?? '';
if (
  process.env.NODE_ENV === 'production' &&
  !(catalogueUrl.startsWith('https://') && URL.canParse(catalogueUrl))
) {
  throw new Error(
    `A release build needs EXPO_PUBLIC_CATALOGUE_URL set to the HTTPS URL of catalogue.json, but it is "${catalogueUrl}". See docs/releasing.md.`,
  );
}

const config: ExpoConfig = {
  name: 'Trilobite Way',
  slug: 'trilobite-way',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/branding/icon.png',
  primaryColor: ICON_BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/branding/adaptive-icon.png',
      monochromeImage: './assets/branding/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // expo-task-manager persists its jobs, and Android crashes on that without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    [
      'expo-camera',
      {
        cameraPermission: PURPOSE_STRINGS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-font',
      {
        android: { fonts: FONT_FAMILIES },
        ios: {
          fonts: FONT_FAMILIES.flatMap((family) => family.fontDefinitions.map(({ path }) => path)),
        },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PURPOSE_STRINGS.camera,
        photosPermission: PURPOSE_STRINGS.pickPhoto,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSE_STRINGS.location,
        locationAlwaysAndWhenInUsePermission: PURPOSE_STRINGS.backgroundLocation,
        locationAlwaysPermission: PURPOSE_STRINGS.backgroundLocation,
        motionUsagePermission: PURPOSE_STRINGS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PURPOSE_STRINGS.pickPhoto,
        savePhotosPermission: PURPOSE_STRINGS.savePhoto,
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/branding/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#ffffff',
        dark: { image: './assets/branding/splash-dark.png', backgroundColor: '#131211' },
      },
    ],
    './plugins/withoutBackgroundFetch',
    './plugins/withoutCloudBackup',
    './plugins/withoutMlKit',
  ],
  experiments: { reactCompiler: true },
};

export default config;
