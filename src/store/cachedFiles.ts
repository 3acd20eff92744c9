import type { Services } from '@/services/services';

/** Deletes earlier exports, and whatever an interrupted backup or import left. Never throws. */
export function tryDeleteCachedFiles(services: Services): void {
  const { errorLog, fileSharing, filePicker, backupArchive } = services;
  errorLog.tryOperation('deleteExportFiles', fileSharing.deleteExportFiles);
  errorLog.tryOperation('deleteCachedFile', filePicker.deleteCachedFile);
  errorLog.tryOperation('deleteTemporaryFiles', backupArchive.deleteTemporaryFiles);
}
