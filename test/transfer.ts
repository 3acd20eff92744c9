import { unzipSync, zipSync } from 'fflate';
import { createBackup } from '@/store/backup/createBackup';
import { readBackup, type Backup } from '@/store/backup/readBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';
import type { StoredData } from '@/store/persistence/storageFormat';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { CACHE_DIRECTORY_URI } from '@dev/fakes/fakeDisk';
import { createTestStore } from './createTestStore';

export type Bytes = Uint8Array<ArrayBuffer>;
type TestDevice = Awaited<ReturnType<typeof createTestStore>>;

export function encodeText(text: string): Bytes {
  return Uint8Array.from(Buffer.from(text));
}

export function decodeText(bytes: Uint8Array) {
  return Buffer.from(bytes).toString();
}

export function listCachedFiles({ disk }: FakeServices) {
  return disk.listFiles(CACHE_DIRECTORY_URI);
}

export function readPhotoFiles({ disk, photoStorage }: FakeServices) {
  return Object.fromEntries(
    photoStorage
      .listFileUris()
      .map((fileUri) => [fileUri, [...disk.readFile(photoStorage.resolveUri(fileUri))]]),
  );
}

export function runBackup(
  { store }: TestDevice,
  options: Partial<Parameters<typeof createBackup>[0]> = {},
) {
  return store.dispatch(
    createBackup({ signal: new AbortController().signal, onProgress: jest.fn(), ...options }),
  );
}

export async function readBackupBytes(device: TestDevice) {
  const file = await runBackup(device);
  return device.services.disk.readFile(file!.uri);
}

/** Returns the backup that another device with data would create. */
export async function buildBackup(data: Partial<StoredData>) {
  return readBackupBytes(await createTestStore(data));
}

export function buildArchive(textsByEntryName: Record<string, string>, baseArchive?: Bytes) {
  const entries = baseArchive ? unzipSync(baseArchive) : {};
  for (const [name, text] of Object.entries(textsByEntryName)) entries[name] = encodeText(text);
  return zipSync(entries);
}

export function selectFile({ filePicker }: FakeServices, bytes: Bytes) {
  filePicker.selectFile = async () => bytes;
}

/** Picks a source file that holds bytes, reads it into the cache, and returns the copy's URI. */
export async function readSource(services: FakeServices, bytes: Bytes) {
  selectFile(services, bytes);
  const file = await services.filePicker.pickFile();
  return services.filePicker.copyToCache(file!.uri);
}

export async function openBackup({ services, store }: TestDevice, archive: Bytes) {
  return store.dispatch(readBackup(await readSource(services, archive)));
}

export function runRestore(
  { store }: TestDevice,
  backup: Backup,
  options: Partial<Parameters<typeof restoreBackup>[1]> = {},
) {
  return store.dispatch(
    restoreBackup(backup, {
      signal: new AbortController().signal,
      onExtractionProgress: jest.fn(),
      onCommitProgress: jest.fn(),
      ...options,
    }),
  );
}

/** Picks, reads and restores archive. */
export async function importFile(device: TestDevice, archive: Bytes) {
  return runRestore(device, await openBackup(device, archive));
}
