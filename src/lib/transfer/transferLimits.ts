import { BYTES_IN_MEGABYTE, formatFileSize } from './fileSize';
import { UserFacingError } from '../errors/userFacingError';

export const MAX_SESSIONS_PER_FILE = 100_000;
/** Applies to a CSV file and to a backup's manifest, which are both parsed in memory. */
export const MAX_TEXT_FILE_BYTES = 50 * BYTES_IN_MEGABYTE;

export function assertFreeSpace(requiredBytes: number, freeSpaceBytes: number): void {
  if (requiredBytes <= freeSpaceBytes) return;
  throw new UserFacingError(
    `This needs ${formatFileSize(requiredBytes)} of free storage, and your phone has ${formatFileSize(freeSpaceBytes)}. Free up some space and try again.`,
  );
}
