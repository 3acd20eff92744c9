import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileSharing } from './fileSharing.service';

// expo-file-system needs no mock here: jest-expo backs it with an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createFileSharing();

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
});

describe('prepareExportUri', () => {
  it('returns a URI under the cache directory', () => {
    expect(sharing.prepareExportUri('a.zip')).toBe('file:///mock/cache/exports/a.zip');
  });

  it('creates an empty export directory', () => {
    sharing.prepareExportUri('a.zip');

    expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
  });
});

describe('writeExportFile', () => {
  it('returns a URI under the cache directory', () => {
    expect(sharing.writeExportFile('a.csv', 'id')).toBe('file:///mock/cache/exports/a.csv');
  });

  it('writes the text with its byte order mark', () => {
    const uri = sharing.writeExportFile('a.csv', '\ufeffid');

    expect([...new File(uri).bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0x69, 0x64]);
  });

  it('replaces an earlier export with the same fileName', () => {
    sharing.writeExportFile('a.csv', 'previous');

    expect(new File(sharing.writeExportFile('a.csv', 'next')).textSync()).toBe('next');
  });

  it('throws when the write fails', () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    expect(() => sharing.writeExportFile('a.csv', 'id')).toThrow('ENOSPC');
  });
});

describe('writeBase64ExportFile', () => {
  it('writes the decoded bytes to the export directory', () => {
    sharing.writeBase64ExportFile('a.jpg', '/9j/');

    expect([...new File(Paths.cache, 'exports', 'a.jpg').bytesSync()]).toEqual([0xff, 0xd8, 0xff]);
  });
});

describe('copyToExportFile', () => {
  it('replaces an earlier export with the same fileName', async () => {
    const sourceFile = new File(Paths.cache, 'source.pdf');
    sourceFile.write('next');
    sharing.writeExportFile('a.pdf', 'previous');

    const uri = await sharing.copyToExportFile(sourceFile.uri, 'a.pdf');

    expect(new File(uri).textSync()).toBe('next');
  });
});

describe('shareFile', () => {
  it('opens the share sheet with the URI and the MIME type', async () => {
    await sharing.shareFile('file:///a.csv', 'text/csv');

    expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
  });

  it('rejects when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Native failure'));

    await expect(sharing.shareFile('file:///a.csv', 'text/csv')).rejects.toThrow('Native failure');
  });
});

describe('deleteExportFiles', () => {
  it('deletes the export directory and keeps unrelated cache files', () => {
    sharing.writeExportFile('a.csv', 'id');
    new File(Paths.cache, 'picked.jpg').write('JPEG');

    sharing.deleteExportFiles();

    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['picked.jpg']);
  });

  it('deletes the output directory of expo-print', () => {
    new Directory(Paths.cache, 'Print').create();

    sharing.deleteExportFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('ignores a missing export directory', () => {
    expect(() => sharing.deleteExportFiles()).not.toThrow();
  });
});
