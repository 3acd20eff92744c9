import { Linking, Platform } from 'react-native';
import { createSystemSettings } from './systemSettings.service';

afterEach(() => jest.restoreAllMocks());

describe('createSystemSettings', () => {
  it('opens the settings page of the app', async () => {
    await createSystemSettings().openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the exact-alarm page with an intent', async () => {
    await createSystemSettings().openExactAlarmSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it.each([
    [false, 'android', 30],
    [true, 'android', 31],
    [false, 'ios', '31.0'],
  ] as const)('sets hasExactAlarmSetting to %s on %s %s', (expectedValue, platform, version) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(createSystemSettings().hasExactAlarmSetting).toBe(expectedValue);
  });
});
