import { formatSessionsCsv, getCsvFileName } from '@/lib/csv/formatSessionsCsv';
import { commitChange } from '../persistence/commitChange';
import { selectSessions } from '../sessions/sessions.selectors';
import { settingsChanged } from '../settings/settings.slice';
import type { AppThunk } from '../types';

function shareFile(
  uri: string,
  mimeType: string,
  timestampField: 'lastExportAt' | 'lastBackupAt',
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSharing }) => {
    const sharedAt = new Date().toISOString();
    await fileSharing.shareFile(uri, mimeType);
    // The file is already shared, so a failed write of its timestamp is not a failed export.
    await Promise.allSettled([
      dispatch(commitChange(() => settingsChanged({ [timestampField]: sharedAt }))),
    ]);
  };
}

export function exportCsv(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileSharing }) => {
    const csv = formatSessionsCsv(selectSessions(getState()));
    const uri = fileSharing.writeExportFile(getCsvFileName(new Date()), csv);
    await dispatch(shareFile(uri, 'text/csv', 'lastExportAt'));
  };
}

export function shareBackup(archiveUri: string): AppThunk<Promise<void>> {
  return shareFile(archiveUri, 'application/zip', 'lastBackupAt');
}
