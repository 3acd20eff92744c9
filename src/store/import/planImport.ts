import { splitIntoBatches } from '@/lib/batches';
import { formatNumber } from '@/lib/count';
import { findNewRows } from '@/lib/csv/findNewRows';
import type { CsvRow } from '@/lib/csv/row';
import type { Session } from '@/lib/sessions/session';
import { cloneJsonValue } from '@/lib/transfer/cloneJsonValue';
import { formatFileSize } from '@/lib/transfer/fileSize';
import { IMPORTED_UPDATED_AT } from '@/lib/transfer/importedSession';
import { MAX_SESSIONS_PER_FILE, MAX_TEXT_FILE_BYTES } from '@/lib/transfer/transferLimits';
import type { AppThunk, RootState } from '../types';

const RECORDS_PER_BATCH = 1000;
/** An upper bound for the fields of a backup's manifest that are not records. */
const MANIFEST_OVERHEAD_BYTES = 1000;

export interface ImportPlan {
  /** In file order. */
  newSessions: Session[];
  /** The number of rows that the journal already has. */
  duplicateCount: number;
  /** User-facing text, when the journal would become too large to back up. */
  limitMessage: string | null;
}

/** Serializes in batches, so that the whole text is never in memory. */
function measureJsonBytes(records: readonly unknown[]): number {
  const encoder = new TextEncoder();
  return splitIntoBatches(records, RECORDS_PER_BATCH).reduce(
    (sum, batch) => sum + encoder.encode(JSON.stringify(batch)).length,
    0,
  );
}

function checkBackupLimits(state: RootState, newSessions: readonly Session[]): string | null {
  if (newSessions.length === 0) return null;
  const sessionCount = state.sessions.length + newSessions.length;
  if (sessionCount > MAX_SESSIONS_PER_FILE) {
    return `Your journal would have ${formatNumber(sessionCount)} sessions, and a backup holds up to ${formatNumber(MAX_SESSIONS_PER_FILE)}. Import a file with fewer rows.`;
  }
  const sizeBytes = [state.sessions, newSessions, state.reminders, state.plotSchedules].reduce(
    (sum, records) => sum + measureJsonBytes(records),
    MANIFEST_OVERHEAD_BYTES,
  );
  if (sizeBytes <= MAX_TEXT_FILE_BYTES) return null;
  return `Your records would take ${formatFileSize(sizeBytes)}, and a backup holds up to ${formatFileSize(MAX_TEXT_FILE_BYTES)}, not counting photos. Import fewer rows or shorter notes.`;
}

/** Compares rows with the journal, and changes nothing. */
export function planImport(rows: readonly CsvRow[]): AppThunk<ImportPlan> {
  return (_dispatch, getState) => {
    const state = getState();
    const createdAt = new Date().toISOString();
    const newSessions = findNewRows(state.sessions, rows).map((row) =>
      cloneJsonValue({
        ...row,
        photos: [],
        createdAt,
        updatedAt: IMPORTED_UPDATED_AT,
      }),
    );
    return {
      newSessions,
      duplicateCount: rows.length - newSessions.length,
      limitMessage: checkBackupLimits(state, newSessions),
    };
  };
}
