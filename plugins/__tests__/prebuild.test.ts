import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const directory = mkdtempSync(join(tmpdir(), 'prebuild-'));

const readOutput = (path) => readFileSync(join(directory, path), 'utf8');

function runExpo(expoArguments, environment = {}) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: directory,
    encoding: 'utf8',
    // Expo keeps an inherited NODE_ENV, which Jest sets to `test`.
    env: {
      ...process.env,
      NODE_ENV: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
  });
}

function findElements(path, tagName) {
  return Array.from(
    new DOMParser().parseFromString(readOutput(path), 'text/xml').getElementsByTagName(tagName),
  );
}

const findManifestElements = (tagName) =>
  findElements('android/app/src/main/AndroidManifest.xml', tagName);
const isRemoved = (element) => element.getAttribute('tools:node') === 'remove';
const getShortName = (element) =>
  element.getAttribute('android:name').replace('android.permission.', '');

/** Maps each key of Info.plist to the lines of its value. */
function readInfoPlist() {
  return Object.fromEntries(
    findElements('ios/TrilobiteWay/Info.plist', 'key').map((key) => [
      key.textContent,
      key.nextSibling.nextSibling.textContent.trim().split(/\s*\n\s*/),
    ]),
  );
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'index.ts', 'plugins', 'assets']) {
    cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
  const { status, stderr } = runExpo(['prebuild', '--no-install']);
  if (status !== 0) throw new Error(`expo prebuild failed: ${stderr}`);
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('Android', () => {
  test('declares exactly the permissions that the app uses', () => {
    const declaredPermissions = findManifestElements('uses-permission').filter(
      (element) => !isRemoved(element),
    );
    expect(declaredPermissions.map(getShortName)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the microphone and media permissions that libraries would merge in', () => {
    expect(findManifestElements('uses-permission').filter(isRemoved).map(getShortName)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('has backups off', () => {
    expect(findManifestElements('application')[0].getAttribute('android:allowBackup')).toBe(
      'false',
    );
  });

  test('has barcode scanning off', () => {
    expect(readOutput('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(findManifestElements('meta-data').filter(isRemoved).map(getShortName)).toEqual([
      'com.google.mlkit.vision.DEPENDENCIES',
    ]);
  });

  test('embeds each weight of the text font', () => {
    const fonts = findElements('android/app/src/main/res/font/xml_roboto.xml', 'font');
    expect(fonts.map((font) => font.getAttribute('app:fontWeight'))).toEqual(['400', '500', '700']);
  });
});

describe('iOS', () => {
  test('has exactly the expected purpose strings', () => {
    expect(Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      // From expo-dev-client, whose build phase strips it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("keeps none of the libraries' default purpose strings", () => {
    expect(readOutput('ios/TrilobiteWay/Info.plist')).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('runs in the background for location only', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['location']);
  });

  test('excludes the document directory from backup at launch', () => {
    expect(readOutput('ios/TrilobiteWay/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('has barcode scanning off', () => {
    expect(
      JSON.parse(readOutput('ios/Podfile.properties.json'))['expo.camera.barcode-scanner-enabled'],
    ).toBe('false');
  });

  test('embeds the fonts', () => {
    expect(readInfoPlist().UIAppFonts).toEqual([
      'Merriweather_700Bold.ttf',
      'Roboto_400Regular.ttf',
      'Roboto_500Medium.ttf',
      'Roboto_700Bold.ttf',
    ]);
  });
});

// Gradle and Xcode run `export:embed` in a release build.
test.each(['', 'http://walks.example/catalogue.json'])(
  'a release bundle is refused with the catalogue URL "%s"',
  (url) => {
    const { status, stdout, stderr } = runExpo(
      ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', 'bundle.js'],
      { EXPO_PUBLIC_CATALOGUE_URL: url },
    );
    expect(status).not.toBe(0);
    expect(stdout + stderr).toContain('A release build needs EXPO_PUBLIC_CATALOGUE_URL');
  },
);
