import { UserFacingError } from '../errors/userFacingError';
import { formatFileSize } from '../transfer/fileSize';
import { MAX_TEXT_FILE_BYTES } from '../transfer/transferLimits';

export function assertCsvSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_TEXT_FILE_BYTES) return;
  throw new UserFacingError(
    `This file is over the limit of ${formatFileSize(MAX_TEXT_FILE_BYTES)} for a CSV file. Split it into smaller files.`,
  );
}

export function decodeCsv(bytes: Uint8Array): string {
  if (bytes.length === 0)
    throw new UserFacingError('This file is empty. Copy or download it again.');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UserFacingError(
      "Tilth can't read the text in this file. A spreadsheet must be saved as “CSV UTF-8”.",
      { cause: error },
    );
  }
}
