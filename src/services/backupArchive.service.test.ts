import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { createBackupArchive } from './backupArchive.service';

// expo-file-system needs no mock here: jest-expo backs it with an in-memory file system.
jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 5e9 }));

const ARCHIVE_URI = 'file:///mock/cache/a.zip';
const SOURCE_URIS = ['file:///My%20Files/a.jpg', 'file:///b.jpg'];

const archive = createBackupArchive();
const onProgress = jest.fn();
const removeSubscription = jest.fn();

function createArchive(duringZip: () => void = jest.fn(), { signal } = new AbortController()) {
  jest.mocked(zip).mockImplementationOnce(async () => {
    duringZip();
    new File(ARCHIVE_URI).write('12345');
    return '/mock/cache/a.zip';
  });
  return archive.createArchive(ARCHIVE_URI, SOURCE_URIS, { signal, onProgress });
}

function emitProgress(progress: number) {
  jest.mocked(subscribe).mock.calls[0]![0]({ progress, filePath: '' });
}

function throwNativeError(): never {
  throw new Error('Native failure');
}

beforeEach(() => {
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
  for (const entry of Paths.cache.list()) entry.delete();
});

describe('createArchive', () => {
  it('passes decoded paths and compression level 1', async () => {
    await createArchive();

    expect(zip).toHaveBeenCalledWith(['/My Files/a.jpg', '/b.jpg'], '/mock/cache/a.zip', 1);
  });

  it("returns the archive's size", async () => {
    expect(await createArchive()).toBe(5);
  });

  it.each([
    ['iOS', [0, 0.5, 1, 1]],
    ['Android', [0, 1, 1, 1]],
  ])('reports the fraction of files archived from the events of %s', async (_platform, events) => {
    await createArchive(() => events.forEach(emitProgress));

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('cancels the native operation when signal aborts', async () => {
    const controller = new AbortController();

    await createArchive(() => controller.abort(), controller);

    expect(cancel).toHaveBeenCalledTimes(1);
  });

  it('ignores an abort after it has settled', async () => {
    const controller = new AbortController();
    await createArchive(jest.fn(), controller);

    controller.abort();

    expect(cancel).not.toHaveBeenCalled();
  });

  it('unsubscribes after a failure', async () => {
    await expect(createArchive(throwNativeError)).rejects.toThrow('Native failure');

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});

describe('deleteArchive', () => {
  it('deletes the file', async () => {
    await createArchive();

    archive.deleteArchive(ARCHIVE_URI);

    expect(Paths.cache.list()).toEqual([]);
  });

  it('ignores a missing file', () => {
    expect(() => archive.deleteArchive(ARCHIVE_URI)).not.toThrow();
  });
});

describe('listEntries', () => {
  it('returns the uncompressed sizes', async () => {
    jest
      .mocked(listContents)
      .mockResolvedValueOnce([
        { path: 'a.jpg', size: 9, compressedSize: 7, isDirectory: false, isEncrypted: false },
      ]);

    expect(await archive.listEntries(ARCHIVE_URI)).toEqual([{ name: 'a.jpg', sizeBytes: 9 }]);
  });

  it('rejects when the archive cannot be opened', async () => {
    jest.mocked(listContents).mockImplementationOnce(throwNativeError);

    await expect(archive.listEntries(ARCHIVE_URI)).rejects.toThrow('Native failure');
  });
});

describe('extractEntries', () => {
  it('extracts only entryNames, into the temporary directory', async () => {
    await archive.extractEntries(ARCHIVE_URI, ['a.jpg']);

    expect(unzip).toHaveBeenCalledWith(
      '/mock/cache/a.zip',
      expect.stringMatching(/^\/mock\/cache\/backup\/?$/),
      { entries: ['a.jpg'] },
    );
  });
});

describe('temporary files', () => {
  it('resolves a file name under the cache directory', () => {
    expect(archive.getTemporaryUri('a.jpg')).toBe('file:///mock/cache/backup/a.jpg');
  });

  it.each([
    ['ios', 'My backup #2/a.jpg', 'My%20backup%20%232/a.jpg'],
    ['ios', 'tilth\\a.jpg', 'tilth%5Ca.jpg'],
    ['android', 'tilth\\a.jpg', 'tilth/a.jpg'],
  ] as const)('resolves on %s the entry name %s to %s', (platform, entryName, expectedPath) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(archive.getTemporaryUri(entryName)).toBe(`file:///mock/cache/backup/${expectedPath}`);
  });

  it('returns the size of a file', () => {
    archive.writeTemporaryFile('a.json', '{}');

    expect(archive.getTemporaryFileSize('a.json')).toBe(2);
  });

  it('reads the text that was written', async () => {
    archive.writeTemporaryFile('a.json', 'スギナ');

    expect(await archive.readTemporaryFile('a.json')).toBe('スギナ');
  });

  it('deletes only the temporary directory', () => {
    archive.writeTemporaryFile('a.json', '{}');
    new File(ARCHIVE_URI).write('ZIP');

    archive.deleteTemporaryFiles();

    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['a.zip']);
  });

  it('ignores a missing temporary directory', () => {
    expect(() => archive.deleteTemporaryFiles()).not.toThrow();
  });
});

describe('getFreeSpaceBytes', () => {
  it('uses getFreeDiskStorageAsync, which includes purgeable space', async () => {
    expect(await archive.getFreeSpaceBytes()).toBe(5e9);
  });
});
