const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CONFIG_CHANGES = ['fontScale', 'density', 'locale', 'layoutDirection'];

/**
 * Android recreates the activity for a configuration change that it does not declare, and every
 * Expo picker then throws until the process restarts.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidConfigChanges = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    const configChanges = new Set([...declaredChanges, ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

module.exports = withAndroidConfigChanges;
