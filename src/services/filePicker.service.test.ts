import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFilePicker } from './filePicker.service';

// expo-file-system needs no mock here: jest-expo backs it with an in-memory file system.
const SOURCE_URI = 'file:///mock/document/source.csv';
const CACHED_URI = 'file:///mock/cache/picked-file';

const picker = createFilePicker();

function pickSourceFile() {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: new File(SOURCE_URI), canceled: false } as never);
  return picker.pickFile();
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  new File(SOURCE_URI).write('plot');
});

describe('pickFile', () => {
  it('returns null for a cancel', async () => {
    jest
      .spyOn(File, 'pickFileAsync')
      .mockResolvedValueOnce({ result: null, canceled: true } as never);

    expect(await picker.pickFile()).toBeNull();
  });

  it("moves the picker's copy to the cache on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(await pickSourceFile()).toEqual({
      uri: CACHED_URI,
      sizeBytes: 4,
      fileName: 'source.csv',
      isCached: true,
    });
    expect(new File(SOURCE_URI).exists).toBe(false);
  });

  it("returns the provider's URI on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await pickSourceFile()).toEqual({ uri: SOURCE_URI, sizeBytes: 4, isCached: false });
  });
});

describe('copyToCache', () => {
  it('replaces an earlier copy', async () => {
    new File(CACHED_URI).write('previous');

    expect(new File(await picker.copyToCache(SOURCE_URI)).textSync()).toBe('plot');
  });

  it('rejects when the file is unreadable', async () => {
    await expect(picker.copyToCache('file:///mock/missing')).rejects.toThrow('does not exist');
  });
});

describe('readBytes', () => {
  it('returns the whole file', async () => {
    expect([...(await picker.readBytes(SOURCE_URI))]).toEqual([0x70, 0x6c, 0x6f, 0x74]);
  });
});

describe('readLeadingBytes', () => {
  it('returns the first byteCount bytes', () => {
    expect([...picker.readLeadingBytes(SOURCE_URI, 2)]).toEqual([0x70, 0x6c]);
  });
});

describe('deleteCachedFile', () => {
  it('deletes the copy and keeps the original', async () => {
    await picker.copyToCache(SOURCE_URI);

    picker.deleteCachedFile();

    expect(Paths.cache.list()).toEqual([]);
    expect(new File(SOURCE_URI).exists).toBe(true);
  });

  it('ignores a missing copy', () => {
    expect(() => picker.deleteCachedFile()).not.toThrow();
  });
});
