import type { Services } from '@/services/services';
import { createFakeAdProvider, type FakeAdProvider } from './fakeAdProvider';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDisk } from './fakeDisk';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoStorage, type FakePhotoStorage } from './fakePhotoStorage';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fakeReminderScheduler';
import { createFakeSystemSettings, type FakeSystemSettings } from './fakeSystemSettings';
import { createFakeTrackingConsent, type FakeTrackingConsent } from './fakeTrackingConsent';

export interface FakeServices extends Services {
  disk: FakeDisk;
  photoPicker: FakePhotoPicker;
  photoStorage: FakePhotoStorage;
  reminderScheduler: FakeReminderScheduler;
  adProvider: FakeAdProvider;
  trackingConsent: FakeTrackingConsent;
  fileSharing: FakeFileSharing;
  systemSettings: FakeSystemSettings;
}

export function createFakeServices(disk = new FakeDisk()): FakeServices {
  return {
    disk,
    keyValueStorage: createFakeKeyValueStorage(disk),
    photoPicker: createFakePhotoPicker(disk),
    photoStorage: createFakePhotoStorage(disk),
    reminderScheduler: createFakeReminderScheduler(),
    adProvider: createFakeAdProvider(),
    trackingConsent: createFakeTrackingConsent(),
    fileSharing: createFakeFileSharing(disk),
    systemSettings: createFakeSystemSettings(),
    DateTimePicker: FakeDateTimePicker,
    generateId: () => crypto.randomUUID(),
  };
}
