import { runWrite } from '@/lib/errors/userFacingError';
import { createFileName } from '@/lib/fileName';
import type { Comparison } from '@/lib/photos/comparison';
import { formatIsoDate } from '@/lib/time/dateTime';
import type { AppThunk } from '../types';
import type { ExportFile } from './exportFile';
import { EXPORT_WRITE_FAILED_MESSAGE } from './shareAndRecordFile';

export function writePictureFile({ after }: Comparison, base64Jpeg: string): AppThunk<ExportFile> {
  return (_dispatch, _getState, { fileSharing }) => {
    const { plot, startAt } = after.session;
    const localDate = formatIsoDate(new Date(startAt));
    const fileName = createFileName([plot, localDate, 'before and after'], 'jpg');
    const uri = runWrite(
      () => fileSharing.writeBase64ExportFile(fileName, base64Jpeg),
      EXPORT_WRITE_FAILED_MESSAGE,
    );
    return { uri, mimeType: 'image/jpeg' };
  };
}
