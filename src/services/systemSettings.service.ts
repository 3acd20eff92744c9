export interface SystemSettings {
  openAppSettings: () => Promise<void>;
  /** True on Android 12 and later, where reminders can be late without this permission. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSettings: () => Promise<void>;
}
