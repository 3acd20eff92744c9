import { DEFAULT_SETTINGS, settingsSchema, type TrackingStatus } from '@/lib/settings';
import type { Services } from '@/services/services';
import { allDataDeleted } from './actions';
import { SETTINGS_KEY } from './persistence/storageFormat';
import { withReminderLock } from './reminders/reminderLock';
import type { AppThunk } from './types';

/**
 * The marker file is the stored intent, and holds the tracking answer while storage is empty. It
 * outlasts only the end of the process: after an error, the user can store new sessions.
 */
async function deleteDeviceData(
  services: Services,
  trackingStatus: TrackingStatus,
  deleteRecords: () => void,
): Promise<void> {
  const { deletionMarker, errorLog, keyValueStorage } = services;
  // A full disk must not prevent the deletion.
  errorLog.tryOperation('writeDeletionMarker', () => deletionMarker.writeText(trackingStatus));
  try {
    await services.reminderScheduler.cancelAllReminders();
    // Files are deleted after the records, so that no stored record references a deleted file.
    deleteRecords();
    services.photoStorage.deleteAllFiles();
    services.photoPicker.deleteCachedImages();
    services.fileSharing.deleteExportFiles();
    services.filePicker.deleteCachedFile();
    services.backupArchive.deleteTemporaryFiles();
    errorLog.clearLog();
    errorLog.tryOperation('deleteCacheFiles', services.photoStorage.deleteCacheFiles);
    errorLog.tryOperation('storeTrackingStatus', () =>
      keyValueStorage.setString(
        SETTINGS_KEY,
        JSON.stringify({ ...DEFAULT_SETTINGS, trackingStatus }),
      ),
    );
  } finally {
    deletionMarker.deleteFile();
  }
}

/** Deletes everything except the tracking answer. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return withReminderLock((dispatch, getState, { persistence, ...services }) =>
    persistence.commitMutex.runExclusive(async () => {
      try {
        await deleteDeviceData(services, getState().settings.trackingStatus, () => {
          persistence.adapter.clearStorage();
          dispatch(allDataDeleted());
        });
      } finally {
        // Rewrites the first-launch keys. If that fails, the next commit retries.
        await persistence.flushWrites().catch((error: unknown) => {
          services.errorLog.reportError('writeFirstLaunchKeys', error);
        });
      }
    }),
  );
}

/** Deletes everything except a readable tracking answer after a failed load, when no store exists. */
export function deleteUnloadableData(services: Services): Promise<void> {
  const { errorLog, keyValueStorage } = services;
  const settings = errorLog.tryOperation('readTrackingStatus', () =>
    settingsSchema
      .pick({ trackingStatus: true })
      .parse(JSON.parse(keyValueStorage.getString(SETTINGS_KEY) ?? '')),
  );
  return deleteDeviceData(
    services,
    settings?.trackingStatus ?? 'unknown',
    keyValueStorage.clearAll,
  );
}

/** Finishes a deletion that the end of the process interrupted. Call it before loading. */
export async function resumeDataDeletion(services: Services): Promise<void> {
  // An incomplete marker means that the process ended before anything was deleted.
  const { data: trackingStatus } = settingsSchema.shape.trackingStatus.safeParse(
    services.deletionMarker.readText(),
  );
  if (trackingStatus === undefined) return;
  await deleteDeviceData(services, trackingStatus, services.keyValueStorage.clearAll);
}
