import { FOREIGN_ARCHIVE_MESSAGE, SPREADSHEET_MESSAGE } from './messages';
import { UserFacingError } from '../errors/userFacingError';
import { PHOTO_DIRECTORY_NAME } from '../photos/photo';
import { formatIsoDate } from '../time/dateTime';

export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** "PK", then the record type of a local file header. */
export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Excel, OpenDocument and Numbers files are ZIP archives with these entries. */
const SPREADSHEET_ENTRY_NAMES = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

export function getBackupFileName(now: Date): string {
  return `tilth-backup-${formatIsoDate(now)}.zip`;
}

/** The archive has no directories, because the ZIP library stores a file under its base name. */
export function getPhotoEntryName(fileUri: string): string {
  return fileUri.replace(`${PHOTO_DIRECTORY_NAME}/`, '');
}

export function hasZipSignature(leadingBytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => leadingBytes[index] === byte);
}

/** Returns the size in bytes. Throws when entrySizes belongs to another kind of archive. */
export function getManifestSize(entrySizes: ReadonlyMap<string, number>): number {
  const sizeBytes = entrySizes.get(MANIFEST_ENTRY_NAME);
  if (sizeBytes !== undefined) return sizeBytes;
  const isSpreadsheet = SPREADSHEET_ENTRY_NAMES.some((name) => entrySizes.has(name));
  throw new UserFacingError(isSpreadsheet ? SPREADSHEET_MESSAGE : FOREIGN_ARCHIVE_MESSAGE);
}
