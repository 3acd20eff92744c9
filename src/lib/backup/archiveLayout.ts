import { FOREIGN_ARCHIVE_MESSAGE, InvalidBackupError } from './invalidBackupError';
import { PHOTO_DIRECTORY_NAME } from '../photos/photo';
import { formatIsoDate } from '../time/dateTime';

export const MANIFEST_FILE_NAME = 'manifest.json';

/** "PK", then the record type of a local file header. */
export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Windows PowerShell separates directories with a backslash. */
const DIRECTORY_PATTERN = /^.*[/\\]/;

/** Excel, OpenDocument and Numbers files are ZIP archives with these entries. */
const SPREADSHEET_ENTRY_NAMES = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];

const SPREADSHEET_MESSAGE =
  'This is a spreadsheet, not a CSV file. Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.';
const MULTIPLE_BACKUPS_MESSAGE =
  "This ZIP file holds more than one backup. Zip each backup's folder by itself, and restore them one at a time.";

export interface ArchiveEntry {
  /** Includes the entry's directories. */
  name: string;
  sizeBytes: number;
}

export interface ArchiveLayout {
  manifestEntry: ArchiveEntry;
  /** The entries in the manifest's directory, keyed by the fileUri that each would restore. */
  entriesByFileUri: ReadonlyMap<string, ArchiveEntry>;
}

export function getBackupFileName(now: Date): string {
  return `tilth-backup-${formatIsoDate(now)}.zip`;
}

export function hasZipSignature(leadingBytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => leadingBytes[index] === byte);
}

function getBaseName({ name }: ArchiveEntry): string {
  return name.replace(DIRECTORY_PATTERN, '');
}

function findManifestEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  if (entries.some(({ name }) => SPREADSHEET_ENTRY_NAMES.includes(name))) {
    throw new InvalidBackupError(SPREADSHEET_MESSAGE);
  }
  const [manifestEntry, ...otherEntries] = entries.filter(
    (entry) => getBaseName(entry) === MANIFEST_FILE_NAME,
  );
  if (!manifestEntry) throw new InvalidBackupError(FOREIGN_ARCHIVE_MESSAGE);
  if (otherEntries.length > 0) throw new InvalidBackupError(MULTIPLE_BACKUPS_MESSAGE);
  return manifestEntry;
}

/**
 * Tilth writes no directories, but a backup that was extracted and archived again can be nested in
 * any number of them. Throws an InvalidBackupError unless entries holds exactly one manifest.
 */
export function findArchiveLayout(entries: readonly ArchiveEntry[]): ArchiveLayout {
  const manifestEntry = findManifestEntry(entries);
  const directoryPath = manifestEntry.name.slice(0, -MANIFEST_FILE_NAME.length);
  const entriesByFileUri = new Map(
    entries
      .filter(({ name }) => name.startsWith(directoryPath))
      .map((entry) => [`${PHOTO_DIRECTORY_NAME}/${entry.name.slice(directoryPath.length)}`, entry]),
  );
  return { manifestEntry, entriesByFileUri };
}
