import { findActiveSchedules } from '@/lib/backup/mergeSchedules';
import { mergeSessions } from '@/lib/backup/mergeSessions';
import type { PhotoProblem } from '@/lib/backup/photoProblem';
import type { RecordCounts } from '@/lib/backup/recordCounts';
import { getPhotoFileUris } from '@/lib/photos/photo';
import { deleteRequestedPhotoFiles } from '../photos/photoDeletions.thunks';
import type { AppThunk } from '../types';
import { extractEntries } from './extractEntries';
import { getFileUris, storePhotoFiles } from './photoFiles';
import { planRestore, type PhotoEntry, type RestorePlan } from './planRestore';
import type { Backup } from './readBackup';
import { restoreSchedules, restoreSessions, restoreSettings } from './restoreRecords';
import { restoreReminders, type NotificationProblem } from './restoreReminders';

const MAX_LOGGED_FAILURE_COUNT = 5;

/** Each fraction is from 0 to 1. */
interface RestoreOptions {
  /** Has no effect after the first call of onCommitProgress. */
  signal: AbortSignal;
  onExtractionProgress: (fraction: number) => void;
  onCommitProgress: (fraction: number) => void;
}

export interface CompletedRestore extends Pick<RestorePlan, 'hasSettingChanges'> {
  status: 'completed';
  counts: RecordCounts;
  photoProblems: PhotoProblem[];
  notificationProblem: NotificationProblem | null;
}

/** Restoring the same backup again stores the remainder. */
export interface InterruptedRestore {
  status: 'interrupted';
  error: unknown;
  sessionCount: number;
  storedCount: number;
}

type RestoreResult = CompletedRestore | InterruptedRestore | { status: 'cancelled' };

interface ExtractedPhotos {
  entries: PhotoEntry[];
  /** The photos whose file is missing from the archive or damaged. */
  fileProblems: PhotoProblem[];
}

function extractPhotos(
  backup: Backup,
  plan: RestorePlan,
  { signal, onExtractionProgress: onProgress }: RestoreOptions,
): AppThunk<Promise<ExtractedPhotos>> {
  return async (dispatch, _getState, { errorLog }) => {
    const failures = await dispatch(
      extractEntries(backup.archiveUri, plan.photoEntries, { signal, onProgress }),
    );
    for (const { cause } of failures.slice(0, MAX_LOGGED_FAILURE_COUNT)) {
      errorLog.reportError('extractPhoto', cause);
    }

    const fileProblems = plan.photoProblems.filter(({ cause }) => cause === 'missing_file');
    const intactEntries = new Set(plan.photoEntries);
    for (const { entry } of failures) {
      fileProblems.push({ session: entry.session, photo: entry.photo, cause: 'damaged_file' });
      intactEntries.delete(entry);
    }
    return { entries: [...intactEntries], fileProblems };
  };
}

function commitBackup(
  backup: Backup,
  plan: RestorePlan,
  { entries, fileProblems }: ExtractedPhotos,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<CompletedRestore | InterruptedRestore>> {
  const { sessionCount } = plan.counts;
  const itemCount = entries.length + backup.sessions.length;
  const fileUris = getFileUris(entries);

  return async (dispatch, getState, { errorLog }) => {
    try {
      onProgress(0);
      await dispatch(
        storePhotoFiles(entries, (storedCount) => onProgress(storedCount / itemCount)),
      );
      await dispatch(restoreSettings(backup));
      await dispatch(
        restoreSessions(backup, (fraction) =>
          onProgress((entries.length + fraction * backup.sessions.length) / itemCount),
        ),
      );
      const storedSchedules = await dispatch(restoreSchedules(backup));
      const schedules = findActiveSchedules(storedSchedules, getState().sessions);
      const { reminderCount, notificationProblem } = await dispatch(
        restoreReminders(backup.reminders, schedules),
      );

      const { sessions } = getState();
      const referencedUris = getPhotoFileUris(sessions);
      const photoCount = fileUris.filter((fileUri) => referencedUris.has(fileUri)).length;
      return {
        status: 'completed',
        counts: { sessionCount, photoCount, scheduleCount: schedules.length, reminderCount },
        hasSettingChanges: plan.hasSettingChanges,
        photoProblems: fileProblems.concat(mergeSessions(sessions, backup.sessions).skippedPhotos),
        notificationProblem,
      };
    } catch (error) {
      errorLog.reportError('restoreBackup', error);
      const { unchangedSessions } = mergeSessions(getState().sessions, backup.sessions);
      const storedCount = unchangedSessions.length - plan.unchangedSessions.length;
      return { status: 'interrupted', error, sessionCount, storedCount };
    } finally {
      await dispatch(deleteRequestedPhotoFiles(fileUris));
    }
  };
}

/** Merges backup into the current data. Neither a rejection nor a cancel changes anything. */
export function restoreBackup(
  backup: Backup,
  options: RestoreOptions,
): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { backupArchive, errorLog }) => {
    const plan = await dispatch(planRestore(backup));
    try {
      const photos = await dispatch(extractPhotos(backup, plan, options));
      if (options.signal.aborted) return { status: 'cancelled' };
      return await dispatch(commitBackup(backup, plan, photos, options.onCommitProgress));
    } finally {
      errorLog.tryOperation('deleteTemporaryFiles', backupArchive.deleteTemporaryFiles);
    }
  };
}
