import type { Services } from '@/services/services';

export function tryDeleteFiles(deleteFiles: () => void): void {
  try {
    deleteFiles();
  } catch {
    // A cached file that remains only occupies space, and the next launch deletes it.
  }
}

/** Deletes earlier exports, and whatever an interrupted backup or import left. Never throws. */
export function tryDeleteCachedFiles({ fileSharing, filePicker, backupArchive }: Services): void {
  tryDeleteFiles(fileSharing.deleteExportFiles);
  tryDeleteFiles(filePicker.deleteCachedFile);
  tryDeleteFiles(backupArchive.deleteTemporaryFiles);
}
