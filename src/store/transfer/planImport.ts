import { getPhotoEntryName } from '@/lib/backup/archiveLayout';
import { findNewReminders } from '@/lib/backup/findNewReminders';
import type { BackupReminder } from '@/lib/backup/manifest';
import { mergeSessions, type SkippedPhoto } from '@/lib/backup/mergeSessions';
import { findNewRows } from '@/lib/csv/findNewRows';
import { getPhotoFileUris } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { assertFreeSpace } from '@/lib/transfer/transferLimits';
import { selectSessions } from '../sessions/sessions.selectors';
import type { AppThunk } from '../types';
import type { BackupSource, CsvSource, ImportSource } from './readImportFile';

export interface ImportPlan {
  newSessions: Session[];
  updatedSessions: Session[];
  unchangedCount: number;
  /** The files that the archive holds and the device lacks. */
  photoFileUris: string[];
  /** The photos whose file is neither in the archive nor on the device. Their records are kept. */
  missingPhotoCount: number;
  skippedPhotos: SkippedPhoto[];
  reminders: BackupReminder[];
}

function planCsvImport({ rows }: CsvSource): AppThunk<ImportPlan> {
  return (_dispatch, getState, { generateId }) => {
    const now = new Date().toISOString();
    const newSessions = findNewRows(selectSessions(getState()), rows).map((row) => {
      // A row has no edit time. An early one lets a backup's more exact copy replace the session.
      const createdAt = row.startAt < now ? row.startAt : now;
      return { ...row, id: row.id ?? generateId(), photos: [], createdAt, updatedAt: createdAt };
    });
    return {
      newSessions,
      updatedSessions: [],
      unchangedCount: rows.length - newSessions.length,
      photoFileUris: [],
      missingPhotoCount: 0,
      skippedPhotos: [],
      reminders: [],
    };
  };
}

function planRestore(source: BackupSource): AppThunk<ImportPlan> {
  return (_dispatch, getState, { backupArchive, photoStorage }) => {
    const { sessions, reminders } = getState();
    const { newSessions, updatedSessions, unchangedSessions, skippedPhotos } = mergeSessions(
      sessions,
      source.sessions,
    );

    function getEntrySize(fileUri: string): number {
      return source.entrySizes.get(getPhotoEntryName(fileUri)) ?? 0;
    }

    const existingFileUris = new Set(photoStorage.listFileUris());
    const absentFileUris = [
      ...getPhotoFileUris([newSessions, updatedSessions, unchangedSessions].flat()),
    ].filter((fileUri) => !existingFileUris.has(fileUri));
    const photoFileUris = absentFileUris.filter((fileUri) => getEntrySize(fileUri) > 0);
    const requiredBytes = photoFileUris.reduce((sum, fileUri) => sum + getEntrySize(fileUri), 0);
    assertFreeSpace(requiredBytes, backupArchive.getFreeSpaceBytes());

    return {
      newSessions,
      updatedSessions,
      unchangedCount: unchangedSessions.length,
      photoFileUris,
      missingPhotoCount: absentFileUris.length - photoFileUris.length,
      skippedPhotos,
      reminders: findNewReminders(reminders, source.reminders, new Date()),
    };
  };
}

/** Compares source with the current data. Throws a UserFacingError when its photos would not fit. */
export function planImport(source: ImportSource): AppThunk<ImportPlan> {
  return source.kind === 'csv' ? planCsvImport(source) : planRestore(source);
}

export function hasChanges(plan: ImportPlan): boolean {
  const { newSessions, updatedSessions, photoFileUris, reminders } = plan;
  return [newSessions, updatedSessions, photoFileUris, reminders].some(({ length }) => length > 0);
}
