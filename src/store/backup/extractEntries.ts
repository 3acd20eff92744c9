import type { ArchiveEntry } from '@/lib/backup/archiveLayout';
import { splitIntoBatches } from '@/lib/batches';
import type { ArchiveOptions, BackupArchive } from '@/services/backupArchive.service';
import type { AppThunk } from '../types';
import { assertWritable } from './assertWritable';

// The ZIP library compares every entry with every requested name, and on iOS it allocates strings
// for each comparison without an autorelease pool. Small batches bound that memory.
const EXTRACTION_BATCH_SIZE = 20;

interface DamagedEntry<Entry> {
  entry: Entry;
  cause: unknown;
}

async function extractAndVerify(
  backupArchive: BackupArchive,
  archiveUri: string,
  entries: readonly ArchiveEntry[],
): Promise<void> {
  await backupArchive.extractEntries(
    archiveUri,
    entries.map(({ name }) => name),
  );
  // iOS ignores a failure of the last buffered write, and resolves with a truncated file.
  for (const { name, sizeBytes } of entries) {
    const fileSize = backupArchive.getTemporaryFileSize(name);
    if (fileSize !== sizeBytes) throw new Error(`Extracted ${fileSize} of ${sizeBytes} bytes`);
  }
}

/** The library stops at the first failure without naming the entry, so each is then retried. */
async function extractBatch<Entry extends ArchiveEntry>(
  backupArchive: BackupArchive,
  archiveUri: string,
  entries: readonly Entry[],
): Promise<DamagedEntry<Entry>[]> {
  try {
    await extractAndVerify(backupArchive, archiveUri, entries);
    return [];
  } catch (cause) {
    assertWritable(backupArchive, Math.max(...entries.map(({ sizeBytes }) => sizeBytes)));
    if (entries.length === 1) return entries.map((entry) => ({ entry, cause }));
  }

  const damagedEntries: DamagedEntry<Entry>[] = [];
  for (const entry of entries) {
    damagedEntries.push(...(await extractBatch(backupArchive, archiveUri, [entry])));
  }
  return damagedEntries;
}

/**
 * Writes entries to temporary files, and resolves with the damaged ones, whose files must not be
 * used. Rejects with a WriteError on a full disk. Resolves early when signal aborts.
 */
export function extractEntries<Entry extends ArchiveEntry>(
  archiveUri: string,
  entries: readonly Entry[],
  { signal, onProgress }: Partial<ArchiveOptions> = {},
): AppThunk<Promise<DamagedEntry<Entry>[]>> {
  return async (_dispatch, _getState, { backupArchive }) => {
    const batches = splitIntoBatches(entries, EXTRACTION_BATCH_SIZE);
    const damagedEntries: DamagedEntry<Entry>[] = [];
    for (const [batchIndex, batch] of batches.entries()) {
      if (signal?.aborted) break;
      damagedEntries.push(...(await extractBatch(backupArchive, archiveUri, batch)));
      onProgress?.((batchIndex + 1) / batches.length);
    }
    return damagedEntries;
  };
}
