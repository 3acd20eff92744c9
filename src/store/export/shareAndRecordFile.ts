import { tryCommitChange } from '../persistence/commitChange';
import { settingsChanged } from '../settings/settings.slice';
import type { AppThunk } from '../types';

export const EXPORT_WRITE_FAILED_MESSAGE = "Couldn't export. Check free storage.";

/** Opens the share sheet, then stores the time under timestampField. */
export function shareAndRecordFile(
  uri: string,
  mimeType: string,
  timestampField: 'lastExportAt' | 'lastBackupAt',
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileSharing }) => {
    const sharedAt = new Date().toISOString();
    await fileSharing.shareFile(uri, mimeType);
    // The file is already shared, so a failed write of its timestamp is not a failed export.
    await dispatch(
      tryCommitChange('storeShareTime', () => settingsChanged({ [timestampField]: sharedAt })),
    );
  };
}
