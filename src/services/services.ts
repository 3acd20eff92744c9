import type { ComponentType } from 'react';
import type { AdProvider } from './adProvider.service';
import type { BackupArchive } from './backupArchive.service';
import type { DateTimePickerProps } from './dateTimePicker.types';
import type { ErrorLog } from './errorLog';
import type { FilePicker } from './filePicker.service';
import type { FileSharing } from './fileSharing.service';
import type { KeyValueStorage } from './keyValueStorage.service';
import type { PdfRenderer } from './pdfRenderer.service';
import type { PhotoPicker } from './photoPicker.service';
import type { PhotoStorage } from './photoStorage.service';
import type { ReminderScheduler } from './reminderScheduler.service';
import type { SystemSettings } from './systemSettings.service';
import type { TextFile } from './textFile.service';
import type { TrackingConsent } from './trackingConsent.service';
import type { ViewCapture } from './viewCapture.service';

/** Everything that the app needs from the device. The entry point passes it to App. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  /** Exists while Delete all data runs. */
  deletionMarker: TextFile;
  errorLog: ErrorLog;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  reminderScheduler: ReminderScheduler;
  adProvider: AdProvider;
  trackingConsent: TrackingConsent;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  backupArchive: BackupArchive;
  pdfRenderer: PdfRenderer;
  viewCapture: ViewCapture;
  systemSettings: SystemSettings;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns a random UUID. */
  generateId: () => string;
}
