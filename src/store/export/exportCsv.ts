import { createSelector } from '@reduxjs/toolkit';
import {
  formatDetailedSessionsCsv,
  formatSessionsCsv,
  getCsvFileName,
  getDetailedCsvFileName,
  hasDetailedFields,
} from '@/lib/csv/formatSessionsCsv';
import { runWrite } from '@/lib/errors/userFacingError';
import { selectSessions } from '../sessions/sessions.selectors';
import type { AppThunk } from '../types';
import { EXPORT_WRITE_FAILED_MESSAGE, shareAndRecordFile } from './shareAndRecordFile';

const CSV_FORMATS = {
  standard: { formatCsv: formatSessionsCsv, getFileName: getCsvFileName },
  detailed: { formatCsv: formatDetailedSessionsCsv, getFileName: getDetailedCsvFileName },
};

export type CsvFormat = keyof typeof CSV_FORMATS;

export const selectHasDetailedFields = createSelector([selectSessions], (sessions) =>
  sessions.some(hasDetailedFields),
);

export function exportCsv(format: CsvFormat = 'standard'): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileSharing }) => {
    const { formatCsv, getFileName } = CSV_FORMATS[format];
    const csv = formatCsv(selectSessions(getState()));
    const uri = runWrite(
      () => fileSharing.writeExportFile(getFileName(new Date()), csv),
      EXPORT_WRITE_FAILED_MESSAGE,
    );
    await dispatch(shareAndRecordFile(uri, 'text/csv', 'lastExportAt'));
  };
}
