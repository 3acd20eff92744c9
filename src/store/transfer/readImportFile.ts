import {
  getManifestSize,
  hasZipSignature,
  MANIFEST_ENTRY_NAME,
  ZIP_SIGNATURE,
} from '@/lib/backup/archiveLayout';
import { assertManifestSize, parseManifest, type Manifest } from '@/lib/backup/manifest';
import { DAMAGED_ARCHIVE_MESSAGE } from '@/lib/backup/messages';
import { assertCsvSize, decodeCsv } from '@/lib/csv/csvFile';
import type { DateOrder } from '@/lib/csv/dateText';
import { isFileError, type AmbiguousDateOrderError } from '@/lib/csv/errors';
import { findIgnoredHeadings, parseSessionsCsv } from '@/lib/csv/parseSessionsCsv';
import type { CsvRow } from '@/lib/csv/row';
import { UserFacingError } from '@/lib/errors/userFacingError';
import type { ImportProblem } from '@/lib/transfer/importProblem';
import { assertFreeSpace } from '@/lib/transfer/transferLimits';
import type { PickedFile } from '@/services/filePicker.service';
import type { Services } from '@/services/services';

export interface BackupSource extends Manifest {
  kind: 'backup';
  archiveUri: string;
  entrySizes: ReadonlyMap<string, number>;
}

export interface CsvSource {
  kind: 'csv';
  rows: CsvRow[];
  ignoredHeadings: string[];
  rejections: ImportProblem[];
}

/** The validated contents of a picked file. */
export type ImportSource = BackupSource | CsvSource;

/** Pass text to parseCsvSource with the user's answer. */
export interface AmbiguousCsv {
  kind: 'ambiguous_csv';
  text: string;
  ambiguity: AmbiguousDateOrderError;
}

export function parseCsvSource(text: string, dateOrder?: DateOrder): CsvSource | AmbiguousCsv {
  const { rows, errors } = parseSessionsCsv(text, { dateOrder });
  const fileError = errors.find(isFileError);
  if (fileError?.code === 'ambiguous_date_order')
    return { kind: 'ambiguous_csv', text, ambiguity: fileError };
  if (fileError) throw new UserFacingError(fileError.message);
  if (rows.length === 0 && errors.length === 0)
    throw new UserFacingError('This file has column headings, but no sessions under them.');

  const rejections = errors.map(({ rowNumber, message }) => ({
    subject: `Row ${rowNumber}`,
    cause: message,
  }));
  return { kind: 'csv', rows, ignoredHeadings: findIgnoredHeadings(text), rejections };
}

function throwDamagedArchiveError(): never {
  throw new UserFacingError(DAMAGED_ARCHIVE_MESSAGE);
}

async function readBackup(
  archiveUri: string,
  { backupArchive: archive, errorLog }: Services,
): Promise<BackupSource> {
  const entrySizes = await archive.readEntrySizes(archiveUri).catch(throwDamagedArchiveError);
  const manifestSize = getManifestSize(entrySizes);
  assertManifestSize(manifestSize);
  assertFreeSpace(manifestSize, archive.getFreeSpaceBytes());

  try {
    await archive.extractEntries(archiveUri, [MANIFEST_ENTRY_NAME]).catch(throwDamagedArchiveError);
    const manifest = parseManifest(await archive.readTemporaryFile(MANIFEST_ENTRY_NAME));
    return { kind: 'backup', archiveUri, entrySizes, ...manifest };
  } finally {
    errorLog.tryOperation('deleteTemporaryFiles', archive.deleteTemporaryFiles);
  }
}

/**
 * Changes no data, and rejects with a UserFacingError when file is refused. The caller deletes the
 * cached copy of file once the import is over.
 */
export async function readImportFile(
  file: PickedFile,
  services: Services,
): Promise<ImportSource | AmbiguousCsv> {
  const { filePicker, backupArchive } = services;
  if (!file.isCached) assertFreeSpace(file.sizeBytes, backupArchive.getFreeSpaceBytes());
  const uri = file.isCached ? file.uri : await filePicker.copyToCache(file.uri);

  if (hasZipSignature(filePicker.readLeadingBytes(uri, ZIP_SIGNATURE.length)))
    return readBackup(uri, services);
  assertCsvSize(file.sizeBytes);
  return parseCsvSource(decodeCsv(await filePicker.readBytes(uri)));
}
