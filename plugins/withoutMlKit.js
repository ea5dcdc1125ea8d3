const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ML_KIT_DEPENDENCIES = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Removes the manifest entry with which expo-camera has Play services download Google's barcode
 * scanner. `buildFromSource` in package.json keeps ML Kit itself, which reports metrics, unlinked.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, ML_KIT_DEPENDENCIES);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      { $: { 'android:name': ML_KIT_DEPENDENCIES, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
