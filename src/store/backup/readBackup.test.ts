import { corruptEntries } from '@test/archiveEdits';
import { buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { buildArchive, buildBackup, openBackup, type Bytes } from '@test/transfer';

async function readArchive(archive: Bytes) {
  return openBackup(await createTestStore(), archive);
}

describe('readBackup', () => {
  it('rejects a truncated archive as damaged', async () => {
    const archive = await buildBackup({ sessions: [buildSession()] });

    await expect(readArchive(archive.slice(0, -30))).rejects.toThrow(
      'This file is incomplete or damaged. Copy or download it again, or choose another backup.',
    );
  });

  it('rejects a manifest with a CRC mismatch, and keeps the cause', async () => {
    const archive = corruptEntries(await buildBackup({}), 'manifest.json');

    await expect(readArchive(archive)).rejects.toMatchObject({
      name: 'InvalidBackupError',
      cause: { code: 'ERR_CORRUPT_ARCHIVE' },
    });
  });

  it('rejects with a WriteError when the manifest cannot be written', async () => {
    const device = await createTestStore();
    device.services.disk.failWrites(1);

    await expect(openBackup(device, await buildBackup({}))).rejects.toMatchObject({
      name: 'WriteError',
    });
  });

  it('rejects an archive without a manifest', async () => {
    await expect(readArchive(buildArchive({ 'old-manifest.json': '{}' }))).rejects.toThrow(
      "This ZIP file isn't a Tilth backup.",
    );
  });

  it('rejects an archive with two manifests', async () => {
    const archive = buildArchive({ 'may/manifest.json': '{}', 'june/manifest.json': '{}' });

    await expect(readArchive(archive)).rejects.toThrow('This ZIP file holds more than one backup.');
  });

  it.each([
    ['.xlsx', 'xl/workbook.xml'],
    ['.ods', 'content.xml'],
    ['.numbers', 'Index/Document.iwa'],
  ])('rejects an %s file as a spreadsheet', async (_extension, entryName) => {
    await expect(readArchive(buildArchive({ [entryName]: 'Dock' }))).rejects.toThrow(
      'This is a spreadsheet, not a CSV file.',
    );
  });

  it('rejects a manifest over 50 MB before extracting it', async () => {
    const device = await createTestStore();
    const { backupArchive } = device.services;
    backupArchive.listEntries = async () => [{ name: 'manifest.json', sizeBytes: 50_000_001 }];
    const extractEntries = jest.spyOn(backupArchive, 'extractEntries');

    await expect(openBackup(device, await buildBackup({}))).rejects.toThrow(
      'The records in this backup are over the limit of 50 MB, not counting photos.',
    );
    expect(extractEntries).not.toHaveBeenCalled();
  });
});
