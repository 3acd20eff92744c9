import { createErrorLog } from '@/services/errorLog';
import type { Services } from '@/services/services';
import { createFakeAdProvider, type FakeAdProvider } from './fakeAdProvider';
import { createFakeBackupArchive, type FakeBackupArchive } from './fakeBackupArchive';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDisk } from './fakeDisk';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakePdfRenderer, type FakePdfRenderer } from './fakePdfRenderer';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoStorage, type FakePhotoStorage } from './fakePhotoStorage';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fakeReminderScheduler';
import { createFakeSystemSettings, type FakeSystemSettings } from './fakeSystemSettings';
import { createFakeTextFile } from './fakeTextFile';
import { createFakeTrackingConsent, type FakeTrackingConsent } from './fakeTrackingConsent';
import { createFakeViewCapture } from './fakeViewCapture';

export interface FakeServices extends Services {
  disk: FakeDisk;
  photoPicker: FakePhotoPicker;
  photoStorage: FakePhotoStorage;
  reminderScheduler: FakeReminderScheduler;
  adProvider: FakeAdProvider;
  trackingConsent: FakeTrackingConsent;
  fileSharing: FakeFileSharing;
  filePicker: FakeFilePicker;
  backupArchive: FakeBackupArchive;
  pdfRenderer: FakePdfRenderer;
  systemSettings: FakeSystemSettings;
}

export function createFakeServices(disk = new FakeDisk()): FakeServices {
  return {
    disk,
    keyValueStorage: createFakeKeyValueStorage(disk),
    deletionMarker: createFakeTextFile(disk, 'deletion-marker.txt'),
    errorLog: createErrorLog(createFakeTextFile(disk, 'error-log.txt')),
    photoPicker: createFakePhotoPicker(disk),
    photoStorage: createFakePhotoStorage(disk),
    reminderScheduler: createFakeReminderScheduler(),
    adProvider: createFakeAdProvider(),
    trackingConsent: createFakeTrackingConsent(),
    fileSharing: createFakeFileSharing(disk),
    filePicker: createFakeFilePicker(disk),
    backupArchive: createFakeBackupArchive(disk),
    pdfRenderer: createFakePdfRenderer(disk),
    viewCapture: createFakeViewCapture(),
    systemSettings: createFakeSystemSettings(),
    DateTimePicker: FakeDateTimePicker,
    generateId: () => crypto.randomUUID(),
  };
}
