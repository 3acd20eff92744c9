import { execSync } from 'node:child_process';
import path from 'node:path';

interface XmlElement {
  $: Record<string, string>;
  _?: string;
}

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { android, ios } = config._internal.modResults;

describe('Android configuration', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions: XmlElement[] = manifest['uses-permission'];

  function getPermissionAttributes(name: string) {
    return permissions.find(({ $ }) => $['android:name'] === name)?.$;
  }

  it('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  // Gradle adds the libraries' permissions, such as CAMERA and POST_NOTIFICATIONS, to these.
  it('declares only the permissions that the app needs', () => {
    const declaredNames = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(declaredNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.gms.permission.AD_ID',
  ])('removes %s from the merged manifest', (name) => {
    expect(getPermissionAttributes(name)).toMatchObject({ 'tools:node': 'remove' });
  });

  it('limits WRITE_EXTERNAL_STORAGE to Android 9 and earlier', () => {
    expect(getPermissionAttributes('android.permission.WRITE_EXTERNAL_STORAGE')).toMatchObject({
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  it.each(['fontScale', 'density', 'locale', 'layoutDirection', 'uiMode', 'screenSize'])(
    'declares %s in the configChanges of the main activity',
    (configChange) => {
      const [activity] = application.activity;

      expect(activity.$['android:configChanges'].split('|')).toContain(configChange);
    },
  );

  it('sets the notification icon', () => {
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it.each([
    ['notification_icon_color', '#25683f', 'colors'],
    ['colorAccent', '#25683f', 'colors'],
    ['colorAccent', '#97d67f', 'colorsNight'],
  ])('sets %s to %s in %s', (name, expectedColor, resourceName) => {
    expect(android[resourceName].resources.color).toContainEqual({ $: { name }, _: expectedColor });
  });

  it('applies colorAccent to the app theme', () => {
    const appTheme = android.styles.resources.style.find(
      ({ $ }: XmlElement) => $.name === 'AppTheme',
    );

    expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });
});

describe('iOS configuration', () => {
  it("declares a scene with Expo's scene delegate", () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('has no aps-environment entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('applies the iCloud backup exclusion', () => {
    expect(config.plugins).toContain('./plugins/withICloudBackupExclusion');
  });

  it.each([
    ['NSCameraUsageDescription', 'before and after photos of your plots'],
    ['NSPhotoLibraryUsageDescription', 'the photos you choose to a weeding session'],
    ['NSPhotoLibraryAddUsageDescription', 'when you share it and choose Save Image'],
    ['NSUserTrackingUsageDescription', 'Your weeding records and photos are never shared'],
  ])('declares the purpose of %s', (key, expectedText) => {
    expect(ios.infoPlist[key]).toContain(expectedText);
  });

  it('has no microphone usage description', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('declares no non-exempt encryption', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it('declares no tracking and no collected data in the privacy manifest', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
