import { assertCsvSize, decodeCsv } from '@/lib/csv/csvFile';
import { readTable, type CsvTable } from '@/lib/csv/table';
import { UserFacingError } from '@/lib/errors/userFacingError';
import type { AppThunk } from '../types';

/** Rejects with a UserFacingError when no mapping could import the file. */
export function readCsvTable(fileUri: string, sizeBytes: number): AppThunk<Promise<CsvTable>> {
  return async (_dispatch, _getState, { filePicker }) => {
    assertCsvSize(sizeBytes);
    const table = readTable(decodeCsv(await filePicker.readBytes(fileUri)));
    if ('code' in table) throw new UserFacingError(table.message);
    if (table.records.length === 0)
      throw new UserFacingError(
        'This file has only empty rows. Check that you saved the right sheet.',
      );
    if (table.dataRecords.length === 0)
      throw new UserFacingError('This file has column headings, but no sessions under them.');
    return table;
  };
}
