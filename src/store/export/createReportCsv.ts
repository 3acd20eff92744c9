import { splitIntoBatches } from '@/lib/batches';
import { formatDetailedSessionsCsv } from '@/lib/csv/formatSessionsCsv';
import { runWrite } from '@/lib/errors/userFacingError';
import { waitForTimeout } from '@/lib/time/wait';
import type { AppThunk } from '../types';
import { getReportFileName, type ExportFile, type ReportExportOptions } from './exportFile';
import { EXPORT_WRITE_FAILED_MESSAGE } from './shareAndRecordFile';

/** Progress renders, and Cancel responds, between batches. */
const ROWS_PER_BATCH = 2000;

/** Resolves with null, and writes no file, when signal aborts. */
export function createReportCsv({
  selection,
  includesNotes,
  signal,
  onProgress,
}: ReportExportOptions): AppThunk<Promise<ExportFile | null>> {
  return async (_dispatch, _getState, { fileSharing }) => {
    const header = formatDetailedSessionsCsv([]);
    const parts = [header];
    const batches = splitIntoBatches(selection.sessions, ROWS_PER_BATCH);
    for (const [batchIndex, batch] of batches.entries()) {
      if (batchIndex > 0) await waitForTimeout(0);
      if (signal.aborted) return null;
      const sessions = includesNotes ? batch : batch.map((session) => ({ ...session, notes: '' }));
      parts.push(formatDetailedSessionsCsv(sessions).slice(header.length));
      onProgress((batchIndex + 1) / batches.length);
    }

    const uri = runWrite(
      () => fileSharing.writeExportFile(getReportFileName(selection, 'csv'), parts.join('')),
      EXPORT_WRITE_FAILED_MESSAGE,
    );
    return { uri, mimeType: 'text/csv' };
  };
}
