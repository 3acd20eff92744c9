import type { Services } from '@/services/services';
import { allDataDeleted } from './actions';
import { withReminderLock } from './reminders/reminders.thunks';
import type { AppThunk } from './types';

/** Files are deleted last, so that a stored record never references a deleted file. */
async function deleteDeviceData(
  services: Services,
  deleteRecords: () => Promise<void> | void,
): Promise<void> {
  await services.reminderScheduler.cancelAllReminders();
  await deleteRecords();
  services.photoStorage.deleteAllFiles();
  services.fileSharing.deleteExportFiles();
  services.filePicker.deleteCachedFile();
  services.backupArchive.deleteTemporaryFiles();
}

/** Deletes everything except the tracking answer. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return withReminderLock((dispatch, _getState, { persistence, ...services }) =>
    deleteDeviceData(services, () =>
      persistence.commitMutex.runExclusive(async () => {
        persistence.adapter.clearStorage();
        dispatch(allDataDeleted());
        // Rewrites the first-launch keys. If that fails, the next commit retries.
        await Promise.allSettled([persistence.flushWrites()]);
      }),
    ),
  );
}

/** Deletes everything after a failed load, when no store exists. */
export function deleteUnloadableData(services: Services): Promise<void> {
  return deleteDeviceData(services, services.keyValueStorage.clearAll);
}
