import { unzipSync, zipSync } from 'fflate';
import type { StoredData } from '@/store/persistence/storageFormat';
import { applyImport } from '@/store/transfer/applyImport';
import { createBackup } from '@/store/transfer/createBackup';
import { readImportFile } from '@/store/transfer/readImportFile';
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

/** Returns the backup that another phone with data would make. */
export async function buildBackup(data: Partial<StoredData>) {
  return readBackupBytes(await createTestStore(data));
}

export function buildArchive(textsByEntryName: Record<string, string>, baseArchive?: Bytes) {
  const entries = baseArchive ? unzipSync(baseArchive) : {};
  for (const [name, text] of Object.entries(textsByEntryName)) entries[name] = encodeText(text);
  return zipSync(entries);
}

export function removeEntry(archive: Bytes, entryName: string) {
  return zipSync(unzipSync(archive, { filter: ({ name }) => name !== entryName }));
}

export function selectFile({ filePicker }: FakeServices, bytes: Bytes) {
  filePicker.selectFile = async () => bytes;
}

export async function readSource(services: FakeServices, bytes: Bytes) {
  selectFile(services, bytes);
  const source = await readImportFile((await services.filePicker.pickFile())!, services);
  if (source.kind === 'ambiguous_csv') throw new Error('Unexpected ambiguous_csv source');
  return source;
}

export function applySource(
  { store }: TestDevice,
  source: Parameters<typeof applyImport>[0],
  options: Partial<Parameters<typeof applyImport>[1]> = {},
) {
  return store.dispatch(
    applyImport(source, {
      signal: new AbortController().signal,
      onExtractionProgress: jest.fn(),
      onCommitProgress: jest.fn(),
      ...options,
    }),
  );
}

export async function importFile(device: TestDevice, bytes: Bytes) {
  return applySource(device, await readSource(device.services, bytes));
}
