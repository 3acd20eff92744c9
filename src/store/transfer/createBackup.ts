import { getBackupFileName, MANIFEST_ENTRY_NAME } from '@/lib/backup/archiveLayout';
import { assertManifestSize, formatManifest } from '@/lib/backup/manifest';
import { formatSessionsCsv, getCsvFileName } from '@/lib/csv/formatSessionsCsv';
import { getPhotoFileUris } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { assertFreeSpace } from '@/lib/transfer/transferLimits';
import type { ArchiveOptions } from '@/services/backupArchive.service';
import type { PhotoStorage } from '@/services/photoStorage.service';
import type { AppThunk } from '../types';

export interface BackupFile {
  uri: string;
  fileName: string;
  sizeBytes: number;
  sessionCount: number;
  photoCount: number;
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

/** Resolves with null when options.signal aborts. Neither that nor a rejection leaves a file. */
export function createBackup(options: ArchiveOptions): AppThunk<Promise<BackupFile | null>> {
  const isAborted = (): boolean => options.signal.aborted;

  return async (dispatch, getState, { backupArchive, errorLog, fileSharing, photoStorage }) => {
    if (isAborted()) return null;
    const { sessions, reminders } = getState();
    const now = new Date();
    const manifest = formatManifest(sessions, reminders, now);
    const manifestSize = getUtf8Size(manifest);
    // A restore would refuse a larger manifest.
    assertManifestSize(manifestSize);

    const fileName = getBackupFileName(now);
    const uri = fileSharing.prepareExportUri(fileName);
    backupArchive.deleteArchive(uri);

    const csv = formatSessionsCsv(sessions);
    const photoFiles = measurePhotoFiles(sessions, photoStorage);
    // The text exists twice: as temporary files, and in the archive.
    const textSize = 2 * (manifestSize + getUtf8Size(csv));
    assertFreeSpace(textSize + photoFiles.sizeBytes, backupArchive.getFreeSpaceBytes());

    try {
      const sourceUris = [
        backupArchive.writeTemporaryFile(MANIFEST_ENTRY_NAME, manifest),
        backupArchive.writeTemporaryFile(getCsvFileName(now), csv),
        ...photoFiles.uris,
      ];
      return {
        uri,
        fileName,
        sizeBytes: await backupArchive.createArchive(uri, sourceUris, options),
        sessionCount: sessions.length,
        photoCount: photoFiles.uris.length,
        missingPhotoCount: photoFiles.missingCount,
      };
    } catch (error) {
      dispatch(discardBackup(uri));
      if (isAborted()) return null;
      throw error;
    } finally {
      errorLog.tryOperation('deleteTemporaryFiles', backupArchive.deleteTemporaryFiles);
    }
  };
}
