import { buildSession } from '@test/builders';
import { createSeededServices } from '@test/createTestStore';
import { buildArchive, buildBackup, encodeText, readSource, type Bytes } from '@test/transfer';
import { readImportFile } from './readImportFile';

const CSV = 'plot,weed_type,start\nBed 3,Dock,2027-06-18';

function readBytes(bytes: Bytes) {
  return readSource(createSeededServices(), bytes);
}

describe('an archive', () => {
  it('is refused as damaged when truncated', async () => {
    const backup = await buildBackup({ sessions: [buildSession()] });

    await expect(readBytes(backup.slice(0, -30))).rejects.toThrow(
      'This file is incomplete or damaged. Copy or download it again, or choose another backup.',
    );
  });

  it('is refused when another app made it', async () => {
    await expect(readBytes(buildArchive({ 'notes.txt': 'Dock' }))).rejects.toThrow(
      "This ZIP file isn't a Tilth backup.",
    );
  });

  it.each([
    ['.xlsx', 'xl/workbook.xml'],
    ['.ods', 'content.xml'],
    ['.numbers', 'Index/Document.iwa'],
  ])('is refused with advice when it is an %s file', async (_extension, entryName) => {
    await expect(readBytes(buildArchive({ [entryName]: 'Dock' }))).rejects.toThrow(
      'This is a spreadsheet, not a CSV file.',
    );
  });

  it('is refused before extraction when its manifest is over 50 MB', async () => {
    const services = createSeededServices();
    services.backupArchive.readEntrySizes = async () => new Map([['manifest.json', 50_000_001]]);
    const extractEntries = jest.spyOn(services.backupArchive, 'extractEntries');

    await expect(readSource(services, await buildBackup({}))).rejects.toThrow(
      'The records in this backup are over the limit of 50 MB, not counting photos.',
    );
    expect(extractEntries).not.toHaveBeenCalled();
  });
});

describe('a CSV file', () => {
  it('is refused over 50 MB', async () => {
    await expect(readBytes(new Uint8Array(50_000_001))).rejects.toThrow(
      'This file is over the limit of 50 MB for a CSV file.',
    );
  });

  it.each([
    ['Windows-1252', Buffer.from(CSV.replace('Dock', 'Épilobe'), 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ])('is refused in %s', async (_encoding, buffer) => {
    await expect(readBytes(Uint8Array.from(buffer))).rejects.toThrow(
      'must be saved as “CSV UTF-8”',
    );
  });

  it.each([
    ['it is empty', '', 'This file is empty.'],
    ['it has only headings', 'plot,weed_type,start', 'no sessions under them'],
    ['a required column is missing', 'plot,start\nBed 3,2027-06-18', 'no “weed_type” column'],
  ])('is refused when %s', async (_description, text, expectedMessage) => {
    await expect(readBytes(encodeText(text))).rejects.toThrow(expectedMessage);
  });
});

describe('the cached copy', () => {
  it('is refused when it would not fit', async () => {
    const services = createSeededServices();
    services.disk.freeSpaceBytes = 500e6;
    const file = { uri: 'content://a', sizeBytes: 2e9, isCached: false };

    await expect(readImportFile(file, services)).rejects.toThrow(
      'This needs 2 GB of free storage, and your phone has 500 MB.',
    );
  });

  it('needs no free space when the picker has made it', async () => {
    const services = createSeededServices();
    services.disk.writeFile('file:///cache/picked-file', encodeText(CSV));
    services.disk.freeSpaceBytes = 0;
    const file = { uri: 'file:///cache/picked-file', sizeBytes: CSV.length, isCached: true };

    expect(await readImportFile(file, services)).toMatchObject({ rows: [{ plot: 'Bed 3' }] });
  });
});
