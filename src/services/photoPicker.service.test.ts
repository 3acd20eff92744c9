import { Directory, File, Paths } from 'expo-file-system';
import { createPhotoPicker } from './photoPicker.service';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const {
  requestCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  getPendingResultAsync,
} = jest.requireMock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };

const picker = createPhotoPicker();

function buildPickerResult(...uris: string[]) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

function buildNativeError(code: string) {
  return Object.assign(new Error('Native failure'), { code });
}

describe('takePhoto', () => {
  beforeEach(() => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue(buildPickerResult('file:///cache/a.jpg'));
  });

  it('returns the captured image', async () => {
    expect(await picker.takePhoto()).toEqual({
      status: 'picked',
      imageUris: ['file:///cache/a.jpg'],
    });
  });

  it('opens the camera for still images at full quality', async () => {
    await picker.takePhoto();

    expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
  });

  it('returns cancelled when the user closes the camera', async () => {
    launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await picker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('returns denied without opening the camera when permission is denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await picker.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('returns denied when storage permission is denied on Android 9', async () => {
    launchCameraAsync.mockRejectedValue(buildNativeError('ERR_USER_REJECTED_PERMISSIONS'));

    expect(await picker.takePhoto()).toEqual({ status: 'denied' });
  });

  it('returns failed when there is no camera app', async () => {
    launchCameraAsync.mockRejectedValue(buildNativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT'));

    expect(await picker.takePhoto()).toEqual({ status: 'failed', cause: expect.any(Error) });
  });

  it('returns failed when the permission request rejects', async () => {
    requestCameraPermissionsAsync.mockRejectedValue(new Error('Native failure'));

    expect(await picker.takePhoto()).toEqual({ status: 'failed', cause: expect.any(Error) });
  });
});

describe('pickFromLibrary', () => {
  beforeEach(() => {
    launchImageLibraryAsync.mockResolvedValue(
      buildPickerResult('file:///cache/b.heic', 'file:///cache/a.png'),
    );
  });

  it('returns the images in selection order', async () => {
    expect(await picker.pickFromLibrary(3)).toEqual({
      status: 'picked',
      imageUris: ['file:///cache/b.heic', 'file:///cache/a.png'],
    });
  });

  it('opens the library for at most selectionLimit images', async () => {
    await picker.pickFromLibrary(3);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: 3,
    });
  });

  it('returns cancelled when the user closes the library', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await picker.pickFromLibrary(3)).toEqual({ status: 'cancelled' });
  });

  it.each([
    ['denied', 'ERR_USER_REJECTED_PERMISSIONS'],
    ['failed', 'ERR_FAILED_TO_READ_IMAGE'],
  ])('returns %s for %s', async (expectedStatus, code) => {
    launchImageLibraryAsync.mockRejectedValue(buildNativeError(code));

    expect(await picker.pickFromLibrary(3)).toMatchObject({ status: expectedStatus });
  });
});

describe('getPendingImageUris', () => {
  it('returns the images of a pending result', async () => {
    getPendingResultAsync.mockResolvedValue(buildPickerResult('file:///cache/a.jpg'));

    expect(await picker.getPendingImageUris()).toEqual(['file:///cache/a.jpg']);
  });

  it.each([
    ['missing', null],
    ['cancelled', CANCELLED_RESULT],
  ])('returns no images when the pending result is %s', async (_description, result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await picker.getPendingImageUris()).toEqual([]);
  });

  it('rejects with the code of an error result', async () => {
    getPendingResultAsync.mockResolvedValue({
      code: 'ERR_FAILED_TO_PICK_MEDIA',
      message: 'Native failure',
    });

    await expect(picker.getPendingImageUris()).rejects.toMatchObject({
      code: 'ERR_FAILED_TO_PICK_MEDIA',
    });
  });
});

describe('after a call that never settled', () => {
  it('returns blocked instead of cancelled', async () => {
    const blockedPicker = createPhotoPicker();
    launchImageLibraryAsync
      .mockReturnValueOnce(new Promise(jest.fn()))
      .mockResolvedValue(CANCELLED_RESULT);
    void blockedPicker.pickFromLibrary(1);

    expect(await blockedPicker.pickFromLibrary(1)).toEqual({ status: 'blocked' });
  });
});

describe('the ImagePicker cache directory', () => {
  beforeEach(() => {
    new Directory(Paths.cache, 'ImagePicker').create({ idempotent: true });
    new File(Paths.cache, 'ImagePicker', 'a.jpg').write('JPEG');
  });

  it('is listed with file sizes', () => {
    expect(picker.listCachedImages()).toEqual([
      { uri: 'file:///mock/cache/ImagePicker/a.jpg', sizeBytes: 4 },
    ]);
  });

  it('is emptied by deleteCachedImages', () => {
    picker.deleteCachedImages();

    expect(picker.listCachedImages()).toEqual([]);
  });
});
