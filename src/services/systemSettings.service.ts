import { Linking, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export interface SystemSettings {
  openAppSettings: () => Promise<void>;
  /** True on Android 12 and later, where reminders can be late without this permission. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSettings: () => Promise<void>;
}

export function createSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => Linking.openSettings(),
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    // sendIntent cannot pass a package URI, so the page lists every app that uses alarms.
    openExactAlarmSettings: () => Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION),
  };
}
