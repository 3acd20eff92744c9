import { shareAndRecordFile } from '../export/shareAndRecordFile';
import type { AppThunk } from '../types';

export function shareBackup(archiveUri: string): AppThunk<Promise<void>> {
  return shareAndRecordFile(archiveUri, 'application/zip', 'lastBackupAt');
}
