import { runWrite } from '@/lib/errors/userFacingError';
import { BYTES_IN_MEGABYTE } from '@/lib/transfer/fileSize';
import type { BackupArchive } from '@/services/backupArchive.service';

const PROBE_FILE_NAME = 'write-probe';
/** Larger than a stored photo. The limit bounds the memory that the probe's text takes. */
const MAX_PROBE_BYTES = 8 * BYTES_IN_MEGABYTE;

/**
 * Throws a WriteError when a temporary file of sizeBytes cannot be written. The native copy and
 * extraction calls reject with one code for a full disk and for an unreadable source, so this
 * distinguishes the two after a failure. The caller deletes the temporary files.
 */
export function assertWritable(backupArchive: BackupArchive, sizeBytes: number): void {
  const text = ' '.repeat(Math.min(sizeBytes, MAX_PROBE_BYTES));
  runWrite(() => backupArchive.writeTemporaryFile(PROBE_FILE_NAME, text));
}
