import { formatSessionsCsv, getCsvFileName } from '@/lib/csv/formatSessionsCsv';
import { runWrite } from '@/lib/errors/userFacingError';
import { selectSessions } from '../sessions/sessions.selectors';
import type { AppThunk } from '../types';
import { EXPORT_WRITE_FAILED_MESSAGE, shareAndRecordFile } from './shareAndRecordFile';

export function exportCsv(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileSharing }) => {
    const csv = formatSessionsCsv(selectSessions(getState()));
    const uri = runWrite(
      () => fileSharing.writeExportFile(getCsvFileName(new Date()), csv),
      EXPORT_WRITE_FAILED_MESSAGE,
    );
    await dispatch(shareAndRecordFile(uri, 'text/csv', 'lastExportAt'));
  };
}
