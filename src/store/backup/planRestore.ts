import type { ArchiveEntry } from '@/lib/backup/archiveLayout';
import { findNewReminders } from '@/lib/backup/findNewReminders';
import type { BackupSettings } from '@/lib/backup/manifest';
import {
  findActiveSchedules,
  findNewerSchedules,
  findRestorableSettings,
} from '@/lib/backup/mergeSchedules';
import { mergeSessions, type SessionMerge } from '@/lib/backup/mergeSessions';
import type { PhotoProblem } from '@/lib/backup/photoProblem';
import type { RecordCounts } from '@/lib/backup/recordCounts';
import type { Photo } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { assertFreeSpace } from '@/lib/transfer/transferLimits';
import type { AppThunk } from '../types';
import type { Backup } from './readBackup';

export interface PhotoEntry extends ArchiveEntry {
  session: Session;
  photo: Photo;
}

/** What a restore would change in the current data. */
export interface RestorePlan extends Omit<SessionMerge, 'skippedPhotos'> {
  counts: RecordCounts;
  /** The files that the archive holds and the device lacks. */
  photoEntries: PhotoEntry[];
  photoProblems: PhotoProblem[];
  settings: Partial<BackupSettings>;
  /** True when a setting or any schedule record changes, including those that counts omits. */
  hasSettingChanges: boolean;
}

/** Rejects with a UserFacingError when the photos of backup would not fit. */
export function planRestore(backup: Backup): AppThunk<Promise<RestorePlan>> {
  return async (_dispatch, getState, { backupArchive, photoStorage }) => {
    const freeSpaceBytes = await backupArchive.getFreeSpaceBytes();
    const state = getState();
    const now = new Date();
    const { skippedPhotos, ...merge } = mergeSessions(state.sessions, backup.sessions);
    const changedSessions = merge.newSessions.concat(merge.updatedSessions);

    const existingFileUris = new Set(photoStorage.listFileUris());
    const photoEntries: PhotoEntry[] = [];
    const photoProblems = [...skippedPhotos];
    for (const session of changedSessions.concat(merge.unchangedSessions)) {
      for (const photo of session.photos) {
        if (existingFileUris.has(photo.fileUri)) continue;
        const entry = backup.entriesByFileUri.get(photo.fileUri);
        if (entry && entry.sizeBytes > 0) photoEntries.push({ ...entry, session, photo });
        else photoProblems.push({ session, photo, cause: 'missing_file' });
      }
    }
    const requiredBytes = photoEntries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    assertFreeSpace(requiredBytes, freeSpaceBytes);

    const changedIds = new Set(changedSessions.map(({ id }) => id));
    const sessions = state.sessions.filter(({ id }) => !changedIds.has(id)).concat(changedSessions);
    const schedules = findNewerSchedules({ sessions, plotSchedules: state.plotSchedules }, backup);
    const settings = findRestorableSettings(state, backup, now);
    return {
      ...merge,
      counts: {
        sessionCount: changedSessions.length,
        photoCount: photoEntries.length,
        scheduleCount: findActiveSchedules(schedules, sessions).length,
        reminderCount: findNewReminders(state.reminders, backup.reminders, now).length,
      },
      photoEntries,
      photoProblems,
      settings,
      hasSettingChanges: schedules.length > 0 || Object.keys(settings).length > 0,
    };
  };
}
