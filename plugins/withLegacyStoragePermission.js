const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * expo-image-picker opens the camera on Android 9 and earlier only with this permission, so it is
 * limited to those versions instead of being blocked.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withLegacyStoragePermission = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const permissions = manifest['uses-permission'] ?? [];
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...permissions.filter(({ $ }) => $['android:name'] !== PERMISSION_NAME),
      { $: attributes },
    ];
    return modConfig;
  });

module.exports = withLegacyStoragePermission;
