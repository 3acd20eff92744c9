import { findArchiveLayout, type ArchiveLayout } from '@/lib/backup/archiveLayout';
import { DAMAGED_ARCHIVE_MESSAGE, InvalidBackupError } from '@/lib/backup/invalidBackupError';
import { assertManifestSize, parseManifest, type Manifest } from '@/lib/backup/manifest';
import { assertFreeSpace } from '@/lib/transfer/transferLimits';
import type { AppThunk } from '../types';
import { extractEntries } from './extractEntries';

/** The validated contents of an archive. */
export interface Backup extends Manifest, Pick<ArchiveLayout, 'entriesByFileUri'> {
  archiveUri: string;
}

function throwDamagedArchiveError(cause: unknown): never {
  throw new InvalidBackupError(DAMAGED_ARCHIVE_MESSAGE, { cause });
}

/** Changes no data. Rejects with an InvalidBackupError when the archive is not a usable backup. */
export function readBackup(archiveUri: string): AppThunk<Promise<Backup>> {
  return async (dispatch, _getState, { backupArchive, errorLog }) => {
    const entries = await backupArchive.listEntries(archiveUri).catch(throwDamagedArchiveError);
    const { manifestEntry, entriesByFileUri } = findArchiveLayout(entries);
    assertManifestSize(manifestEntry.sizeBytes);
    assertFreeSpace(manifestEntry.sizeBytes, await backupArchive.getFreeSpaceBytes());

    try {
      const [damagedEntry] = await dispatch(extractEntries(archiveUri, [manifestEntry]));
      if (damagedEntry) throwDamagedArchiveError(damagedEntry.cause);
      const manifest = parseManifest(await backupArchive.readTemporaryFile(manifestEntry.name));
      return { ...manifest, archiveUri, entriesByFileUri };
    } finally {
      errorLog.tryOperation('deleteTemporaryFiles', backupArchive.deleteTemporaryFiles);
    }
  };
}
