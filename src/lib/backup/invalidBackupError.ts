import { UserFacingError } from '../errors/userFacingError';

export const DAMAGED_ARCHIVE_MESSAGE =
  'This file is incomplete or damaged. Copy or download it again, or choose another backup.';

export const FOREIGN_ARCHIVE_MESSAGE =
  "This ZIP file isn't a Tilth backup. Look for a file whose name starts with “tilth-backup”.";

/** The archive's contents cause the failure, so a retry with the same file fails again. */
export class InvalidBackupError extends UserFacingError {
  override name = 'InvalidBackupError';
}
