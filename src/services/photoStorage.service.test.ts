import { Directory, File, Paths } from 'expo-file-system';
import type { ImageSize } from '@/lib/photos/imageSize';
import { createPhotoStorage } from './photoStorage.service';

// expo-file-system needs no mock here: jest-expo backs it with an in-memory file system.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const LANDSCAPE_SIZE = { width: 4032, height: 3024 };
const SMALL_SIZE = { width: 800, height: 600 };

const storage = createPhotoStorage();
const unreleasedObjects = new Set<object>();
const onDecode = jest.fn();
const onResize = jest.fn();
const onSave = jest.fn();

function createSharedObject<T extends object>(members: T) {
  unreleasedObjects.add(members);
  return { ...members, release: () => unreleasedObjects.delete(members) };
}

function createImageRef(size: ImageSize) {
  return createSharedObject({
    ...size,
    saveAsync: async (options: { base64?: boolean }) => {
      onSave(options);
      const file = new File(Paths.cache, 'encoded.jpg');
      file.write(`JPEG ${size.width}×${size.height}`);
      return { uri: file.uri, ...size, base64: options.base64 ? '/9j/' : null };
    },
  });
}

/** A source image is a file that holds its upright size as JSON. */
function mockManipulate(uri: string) {
  onDecode({ unreleasedCount: unreleasedObjects.size });
  let targetSize: ImageSize | undefined;
  const context: object = createSharedObject({
    resize: (size: ImageSize) => {
      onResize(size);
      targetSize = size;
      return context;
    },
    renderAsync: async () =>
      createImageRef({ ...JSON.parse(new File(uri).textSync()), ...targetSize }),
  });
  return context;
}

function writeCacheFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file.uri;
}

function writePhotoFile(fileName: string, text = 'JPEG') {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  new File(directory, fileName).write(text);
}

function readPhotoFile(fileName: string) {
  return new File(Paths.document, 'photos', fileName).textSync();
}

function importImage(size: ImageSize, photoId = 'a') {
  const imageUri = writeCacheFile(`${photoId}.heic`, JSON.stringify(size));
  return storage.importImage(imageUri, `photos/${photoId}.jpg`);
}

function throwNativeError(): never {
  throw new Error('Native failure');
}

function importUnreadableImage() {
  return storage.importImage(writeCacheFile('a.heic', 'corrupt'), 'photos/a.jpg');
}

function importWithResizeFailure() {
  onResize.mockImplementationOnce(throwNativeError);
  return importImage(LANDSCAPE_SIZE);
}

function importWithEncodingFailure() {
  onSave.mockImplementationOnce(throwNativeError);
  return importImage(LANDSCAPE_SIZE);
}

function importWithMoveFailure() {
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async () => {
    writePhotoFile('a.jpg', 'truncated');
    throwNativeError();
  });
  return importImage(LANDSCAPE_SIZE);
}

beforeEach(() => {
  unreleasedObjects.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('importImage', () => {
  describe.each([
    ['a landscape image', LANDSCAPE_SIZE, 2048, 1536],
    ['a portrait image', { width: 3024, height: 4032 }, 1536, 2048],
    ['a small image', SMALL_SIZE, 800, 600],
  ])('with %s', (_description, size, expectedWidth, expectedHeight) => {
    it(`returns the size ${expectedWidth}×${expectedHeight}`, async () => {
      expect(await importImage(size)).toEqual({
        status: 'stored',
        width: expectedWidth,
        height: expectedHeight,
      });
    });

    it('stores the re-encoded image at fileUri', async () => {
      await importImage(size);

      expect(readPhotoFile('a.jpg')).toBe(`JPEG ${expectedWidth}×${expectedHeight}`);
    });

    it('leaves only the source image in the cache', async () => {
      await importImage(size);

      expect(Paths.cache.list().map(({ name }) => name)).toEqual(['a.heic']);
    });

    it('releases every native object', async () => {
      await importImage(size);

      expect(unreleasedObjects.size).toBe(0);
    });
  });

  describe.each([
    ['an unreadable image', importUnreadableImage, 'unreadable'],
    ['a resize failure', importWithResizeFailure, 'unreadable'],
    ['an encoding failure', importWithEncodingFailure, 'write_failed'],
    ['a move failure', importWithMoveFailure, 'write_failed'],
  ])('with %s', (_description, runImport, expectedStatus) => {
    it(`returns ${expectedStatus}`, async () => {
      expect(await runImport()).toEqual({ status: expectedStatus, cause: expect.anything() });
    });

    it('leaves no file at fileUri', async () => {
      await runImport();

      expect(storage.listFileUris()).toEqual([]);
    });

    it('leaves only the source image in the cache', async () => {
      await runImport();

      expect(Paths.cache.list().map(({ name }) => name)).toEqual(['a.heic']);
    });

    it('releases every native object', async () => {
      await runImport();

      expect(unreleasedObjects.size).toBe(0);
    });
  });

  it('encodes a JPEG at quality 0.8', async () => {
    await importImage(SMALL_SIZE);

    expect(onSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases one image before it decodes the next', async () => {
    await Promise.all([importImage(LANDSCAPE_SIZE, 'a'), importImage(LANDSCAPE_SIZE, 'b')]);

    expect(onDecode.mock.calls).toEqual([[{ unreleasedCount: 0 }], [{ unreleasedCount: 0 }]]);
  });

  it('stores an image that is queued after an unreadable one', async () => {
    await Promise.all([importUnreadableImage(), importImage(SMALL_SIZE, 'b')]);

    expect(storage.listFileUris()).toEqual(['photos/b.jpg']);
  });
});

describe('importFile', () => {
  it('moves the file without re-encoding it', async () => {
    await storage.importFile(writeCacheFile('source.jpg', 'restored'), 'photos/a.jpg');

    expect(readPhotoFile('a.jpg')).toBe('restored');
    expect(Paths.cache.list()).toEqual([]);
  });

  it('replaces an existing file', async () => {
    writePhotoFile('a.jpg', 'truncated');

    await storage.importFile(writeCacheFile('source.jpg', 'restored'), 'photos/a.jpg');

    expect(readPhotoFile('a.jpg')).toBe('restored');
  });

  it('rejects when sourceUri is missing', async () => {
    await expect(storage.importFile('file:///mock/cache/a.jpg', 'photos/a.jpg')).rejects.toThrow(
      'does not exist',
    );
  });
});

describe('resolveUri', () => {
  it('resolves fileUri against the documents directory', () => {
    expect(storage.resolveUri('photos/a.jpg')).toBe('file:///mock/document/photos/a.jpg');
  });
});

describe('getImageUri', () => {
  it('returns the absolute URI of an existing file', () => {
    writePhotoFile('a.jpg');

    expect(storage.getImageUri('photos/a.jpg')).toBe('file:///mock/document/photos/a.jpg');
  });

  it('returns null for a missing file', () => {
    expect(storage.getImageUri('photos/a.jpg')).toBeNull();
  });
});

describe('getFileSize', () => {
  it('returns the size in bytes', () => {
    writePhotoFile('a.jpg', '12345');

    expect(storage.getFileSize('photos/a.jpg')).toBe(5);
  });

  it('returns null for a missing file', () => {
    expect(storage.getFileSize('photos/a.jpg')).toBeNull();
  });
});

describe('listFileUris', () => {
  it('returns URIs relative to the documents directory', () => {
    writePhotoFile('a.jpg');
    writePhotoFile('b.jpg');

    expect(storage.listFileUris()).toEqual(['photos/a.jpg', 'photos/b.jpg']);
  });

  it('returns no URIs before the photo directory exists', () => {
    expect(storage.listFileUris()).toEqual([]);
  });
});

describe('deleteFiles', () => {
  it('deletes only the given files', () => {
    writePhotoFile('a.jpg');
    writePhotoFile('b.jpg');

    storage.deleteFiles(['photos/a.jpg']);

    expect(storage.listFileUris()).toEqual(['photos/b.jpg']);
  });

  it('continues after a missing file', () => {
    writePhotoFile('b.jpg');

    storage.deleteFiles(['photos/a.jpg', 'photos/b.jpg']);

    expect(storage.listFileUris()).toEqual([]);
  });
});

describe('deleteAllFiles', () => {
  it('keeps the other contents of the documents directory', () => {
    writePhotoFile('a.jpg');
    new Directory(Paths.document, 'mmkv').create();

    storage.deleteAllFiles();

    expect(Paths.document.list().map(({ name }) => name)).toEqual(['mmkv']);
  });

  it('ignores a missing photo directory', () => {
    expect(() => storage.deleteAllFiles()).not.toThrow();
  });
});

describe('deleteCacheFiles', () => {
  it('deletes an image that remains in the cache', () => {
    new File(Paths.cache, 'remaining.jpg').write('image');

    storage.deleteCacheFiles();

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('encodePhoto', () => {
  function encodePhoto(text = JSON.stringify(LANDSCAPE_SIZE)) {
    writePhotoFile('a.jpg', text);
    return storage.encodePhoto('photos/a.jpg', { widthPx: 600, quality: 0.6 });
  }

  it('resizes by width only, which keeps the aspect ratio', async () => {
    await encodePhoto();

    expect(onResize.mock.calls).toEqual([[{ width: 600 }]]);
  });

  it('returns the encoded image', async () => {
    expect(await encodePhoto()).toBe('/9j/');
  });

  it('encodes a base64 JPEG at the given quality', async () => {
    await encodePhoto();

    expect(onSave).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.6, base64: true });
  });

  it('leaves no file in the cache', async () => {
    await encodePhoto();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('releases every native object when encoding fails', async () => {
    onSave.mockImplementationOnce(throwNativeError);

    await expect(encodePhoto()).rejects.toThrow('Native failure');

    expect(unreleasedObjects.size).toBe(0);
  });

  it('rejects an unreadable file', async () => {
    await expect(encodePhoto('corrupt')).rejects.toThrow(SyntaxError);
  });
});
