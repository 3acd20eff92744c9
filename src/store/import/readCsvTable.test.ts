import { createTestStore } from '@test/createTestStore';
import { readCsvTable } from './readCsvTable';

const FILE_URI = 'file:///cache/picked-file';
const CSV = 'plot,weed_type,start\nBed 3,Épilobe,2027-06-18';

describe('readCsvTable', () => {
  it('rejects a file over 50 MB without reading it', async () => {
    const { store } = await createTestStore();

    await expect(store.dispatch(readCsvTable(FILE_URI, 50_000_001))).rejects.toThrow(
      'This file is over the limit of 50 MB for a CSV file.',
    );
  });

  it.each([
    ['Windows-1252 text', Buffer.from(CSV, 'latin1'), 'must be saved as “CSV UTF-8”'],
    ['UTF-16 text', Buffer.from(`\ufeff${CSV}`, 'utf16le'), 'must be saved as “CSV UTF-8”'],
    ['no bytes', Buffer.from(''), 'This file is empty.'],
    ['only empty rows', Buffer.from(',,\n\n'), 'This file has only empty rows.'],
    ['only headings', Buffer.from('plot,weed_type,start'), 'no sessions under them'],
    ['one very long line', Buffer.from('a'.repeat(2e6)), 'Row 1 is too long to read.'],
  ])('rejects a file with %s', async (_description, buffer, expectedMessage) => {
    const { services, store } = await createTestStore();
    services.disk.writeFile(FILE_URI, Uint8Array.from(buffer));

    await expect(store.dispatch(readCsvTable(FILE_URI, buffer.length))).rejects.toThrow(
      expectedMessage,
    );
  });
});
