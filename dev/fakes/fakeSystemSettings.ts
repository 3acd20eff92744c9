import type { SystemSettings } from '@/services/systemSettings.service';

export interface FakeSystemSettings extends SystemSettings {
  openedPages: ('app' | 'exact_alarm')[];
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openedPages: FakeSystemSettings['openedPages'] = [];
  return {
    openedPages,
    hasExactAlarmSetting: false,
    openAppSettings: async () => {
      openedPages.push('app');
    },
    openExactAlarmSettings: async () => {
      openedPages.push('exact_alarm');
    },
  };
}
