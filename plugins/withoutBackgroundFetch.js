const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the `fetch` background mode that expo-task-manager always adds. The app's one task
 * needs only `location`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
