import { randomUUID } from 'expo-crypto';
import { createAdProvider } from './adProvider.service';
import { createBackupArchive } from './backupArchive.service';
import { DateTimePicker } from './DateTimePicker';
import { createErrorLog } from './errorLog';
import { createFilePicker } from './filePicker.service';
import { createFileSharing } from './fileSharing.service';
import { createKeyValueStorage } from './keyValueStorage.service';
import { createPdfRenderer } from './pdfRenderer.service';
import { createPhotoPicker } from './photoPicker.service';
import { createPhotoStorage } from './photoStorage.service';
import { createReminderScheduler } from './reminderScheduler.service';
import type { Services } from './services';
import { createSystemSettings } from './systemSettings.service';
import { createTextFile } from './textFile.service';
import { createTrackingConsent } from './trackingConsent.service';
import { createViewCapture } from './viewCapture.service';

export function createDeviceServices(): Services {
  return {
    keyValueStorage: createKeyValueStorage(),
    deletionMarker: createTextFile('deletion-marker.txt'),
    errorLog: createErrorLog(createTextFile('error-log.txt')),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
    reminderScheduler: createReminderScheduler(),
    adProvider: createAdProvider(),
    trackingConsent: createTrackingConsent(),
    fileSharing: createFileSharing(),
    filePicker: createFilePicker(),
    backupArchive: createBackupArchive(),
    pdfRenderer: createPdfRenderer(),
    viewCapture: createViewCapture(),
    systemSettings: createSystemSettings(),
    DateTimePicker,
    generateId: randomUUID,
  };
}
