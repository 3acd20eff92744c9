import { splitIntoBatches } from '@/lib/batches';
import type { Session } from '@/lib/sessions/session';
import { waitForTimeout } from '@/lib/time/wait';
import type { AppThunk } from '../types';
import {
  deleteUncommittedPhotoFiles,
  extractPhotoFiles,
  refreshPhotoRecords,
  storePhotoFile,
} from './photoFiles';
import { planImport, type ImportPlan } from './planImport';
import type { ImportSource } from './readImportFile';
import { restoreReminders, type ReminderRestoreResult } from './restoreReminders';
import { commitChange } from '../persistence/commitChange';
import { selectSessions } from '../sessions/sessions.selectors';
import { sessionsSaved } from '../sessions/sessions.slice';

const SESSIONS_PER_COMMIT = 1000;

/** Each fraction is from 0 to 1. */
interface ImportOptions {
  /** Has no effect after the first call of onCommitProgress. */
  signal: AbortSignal;
  onExtractionProgress: (fraction: number) => void;
  onCommitProgress: (fraction: number) => void;
}

export interface CompletedImport {
  status: 'completed';
  sessionCount: number;
  photoCount: number;
  reminders: ReminderRestoreResult;
}

/** A write failed. Applying the same source again finishes the rest. */
export interface InterruptedImport {
  status: 'interrupted';
  sessionCount: number;
  storedCount: number;
}

type ImportResult = CompletedImport | InterruptedImport | { status: 'cancelled' };

/** Stores the files first, so that a stored record never precedes its file. */
function storeSessions(
  sessions: readonly Session[],
  photoFileUris: readonly string[],
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const itemCount = photoFileUris.length + sessions.length;
    let storedCount = 0;
    onProgress(0);
    for (const fileUri of photoFileUris) {
      await dispatch(storePhotoFile(fileUri));
      storedCount += 1;
      onProgress(storedCount / itemCount);
    }
    if (photoFileUris.length > 0) await dispatch(refreshPhotoRecords(photoFileUris));
    for (const [batchIndex, batch] of splitIntoBatches(sessions, SESSIONS_PER_COMMIT).entries()) {
      // A commit awaits only microtasks, so progress cannot render without this.
      if (batchIndex > 0) await waitForTimeout(0);
      await dispatch(commitChange(() => sessionsSaved(batch)));
      storedCount += batch.length;
      onProgress(storedCount / itemCount);
    }
  };
}

function commitPlan(
  { newSessions, updatedSessions, photoFileUris, reminders }: ImportPlan,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState) => {
    const sessions = newSessions.concat(updatedSessions);
    try {
      await dispatch(storeSessions(sessions, photoFileUris, onProgress));
      return {
        status: 'completed',
        sessionCount: sessions.length,
        photoCount: photoFileUris.length,
        reminders: await dispatch(restoreReminders(reminders)),
      };
    } catch {
      dispatch(deleteUncommittedPhotoFiles(photoFileUris));
      const storedSessions = new Set(selectSessions(getState()));
      const storedCount = sessions.filter((session) => storedSessions.has(session)).length;
      return { status: 'interrupted', sessionCount: sessions.length, storedCount };
    }
  };
}

/** Merges source into the current data. Neither a rejection nor a cancel changes anything. */
export function applyImport(
  source: ImportSource,
  { signal, onExtractionProgress, onCommitProgress }: ImportOptions,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { backupArchive, errorLog }) => {
    const plan = dispatch(planImport(source));
    try {
      if (source.kind === 'backup') {
        const options = { signal, onProgress: onExtractionProgress };
        await dispatch(extractPhotoFiles(source.archiveUri, plan.photoFileUris, options));
      }
      if (signal.aborted) return { status: 'cancelled' };
      return await dispatch(commitPlan(plan, onCommitProgress));
    } finally {
      errorLog.tryOperation('deleteTemporaryFiles', backupArchive.deleteTemporaryFiles);
    }
  };
}
