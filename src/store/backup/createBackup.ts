import { getBackupFileName, MANIFEST_FILE_NAME } from '@/lib/backup/archiveLayout';
import { assertManifestSize, formatManifest } from '@/lib/backup/manifest';
import { findActiveSchedules } from '@/lib/backup/mergeSchedules';
import type { RecordCounts } from '@/lib/backup/recordCounts';
import { formatDetailedSessionsCsv, getDetailedCsvFileName } from '@/lib/csv/formatSessionsCsv';
import { runWrite, WriteError } from '@/lib/errors/userFacingError';
import { getPhotoFileUris } from '@/lib/photos/photo';
import { getUpcomingReminders } from '@/lib/reminders/reminder';
import type { Session } from '@/lib/sessions/session';
import { assertFreeSpace } from '@/lib/transfer/transferLimits';
import type { ArchiveOptions } from '@/services/backupArchive.service';
import type { PhotoStorage } from '@/services/photoStorage.service';
import { shareAndRecordFile } from '../export/shareAndRecordFile';
import type { AppThunk } from '../types';

const WRITE_FAILED_MESSAGE = "The file couldn't be written. Check free storage and try again.";

export interface BackupFile {
  uri: string;
  fileName: string;
  sizeBytes: number;
  counts: RecordCounts;
  /** The manifest keeps the records of these photos. */
  missingPhotoCount: number;
}

function measurePhotoFiles(
  sessions: readonly Session[],
  photoStorage: PhotoStorage,
): { uris: string[]; sizeBytes: number; missingCount: number } {
  const fileUris = getPhotoFileUris(sessions);
  const uris: string[] = [];
  let sizeBytes = 0;
  for (const fileUri of fileUris) {
    const fileSize = photoStorage.getFileSize(fileUri);
    if (fileSize === null) continue;
    uris.push(photoStorage.resolveUri(fileUri));
    sizeBytes += fileSize;
  }
  return { uris, sizeBytes, missingCount: fileUris.size - uris.length };
}

function getUtf8Size(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function discardBackup(archiveUri: string): AppThunk {
  return (_dispatch, _getState, { backupArchive, errorLog }) =>
    errorLog.tryOperation('deleteArchive', () => backupArchive.deleteArchive(archiveUri));
}

export function shareBackup(archiveUri: string): AppThunk<Promise<void>> {
  return shareAndRecordFile(archiveUri, 'application/zip', 'lastBackupAt');
}

/** Resolves with null when options.signal aborts. Neither that nor a rejection leaves a file. */
export function createBackup(options: ArchiveOptions): AppThunk<Promise<BackupFile | null>> {
  const isAborted = (): boolean => options.signal.aborted;

  return async (dispatch, getState, { backupArchive, errorLog, fileSharing, photoStorage }) => {
    const now = new Date();
    const fileName = getBackupFileName(now);
    const uri = runWrite(() => fileSharing.prepareExportUri(fileName), WRITE_FAILED_MESSAGE);
    backupArchive.deleteArchive(uri);
    const freeSpaceBytes = await backupArchive.getFreeSpaceBytes();
    if (isAborted()) return null;

    const state = getState();
    const manifest = formatManifest(state, now);
    const manifestSize = getUtf8Size(manifest);
    // A restore would reject a larger manifest.
    assertManifestSize(manifestSize);
    const csv = formatDetailedSessionsCsv(state.sessions);
    const photoFiles = measurePhotoFiles(state.sessions, photoStorage);
    // The text exists twice: as temporary files, and in the archive.
    assertFreeSpace(2 * (manifestSize + getUtf8Size(csv)) + photoFiles.sizeBytes, freeSpaceBytes);
    const counts = {
      sessionCount: state.sessions.length,
      photoCount: photoFiles.uris.length,
      scheduleCount: findActiveSchedules(state.plotSchedules, state.sessions).length,
      reminderCount: getUpcomingReminders(state.reminders, now).length,
    };

    try {
      const sourceUris = [
        backupArchive.writeTemporaryFile(MANIFEST_FILE_NAME, manifest),
        backupArchive.writeTemporaryFile(getDetailedCsvFileName(now), csv),
        ...photoFiles.uris,
      ];
      const sizeBytes = await backupArchive.createArchive(uri, sourceUris, options);
      // createArchive resolves when the abort arrives during its last entry.
      if (isAborted()) throw new Error('options.signal aborted');
      return { uri, fileName, sizeBytes, counts, missingPhotoCount: photoFiles.missingCount };
    } catch (error) {
      dispatch(discardBackup(uri));
      if (isAborted()) return null;
      throw new WriteError(error, WRITE_FAILED_MESSAGE);
    } finally {
      errorLog.tryOperation('deleteTemporaryFiles', backupArchive.deleteTemporaryFiles);
    }
  };
}
