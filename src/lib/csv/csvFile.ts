import { formatFileSize } from '../fileSize';
import { TransferError } from '../transferError';
import { MAX_TEXT_FILE_BYTES } from '../transferLimits';

export function assertCsvSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_TEXT_FILE_BYTES) return;
  throw new TransferError(
    `This file is over the limit of ${formatFileSize(MAX_TEXT_FILE_BYTES)} for a CSV file. Split it into smaller files.`,
  );
}

export function decodeCsv(bytes: Uint8Array): string {
  if (bytes.length === 0) throw new TransferError('This file is empty. Copy or download it again.');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TransferError(
      "Tilth can't read the text in this file. A spreadsheet must be saved as “CSV UTF-8”.",
    );
  }
}
