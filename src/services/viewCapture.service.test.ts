import { createRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from './viewCapture.service';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const { captureJpeg } = createViewCapture();
const viewRef = createRef<View>();

describe('captureJpeg', () => {
  it('requests a base64 JPEG without resizing', async () => {
    await captureJpeg(viewRef);

    expect(captureRef).toHaveBeenCalledWith(viewRef, {
      format: 'jpg',
      quality: 0.9,
      result: 'base64',
    });
  });

  it('returns the encoded image', async () => {
    jest.mocked(captureRef).mockResolvedValueOnce('/9j/');

    expect(await captureJpeg(viewRef)).toBe('/9j/');
  });

  it('rejects when captureRef rejects', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('No view found with reactTag: 7'));

    await expect(captureJpeg(viewRef)).rejects.toThrow('No view found with reactTag: 7');
  });

  it('rejects when captureRef throws synchronously', async () => {
    jest.mocked(captureRef).mockImplementationOnce(() => {
      throw new Error('RNViewShot is undefined');
    });

    await expect(captureJpeg(viewRef)).rejects.toThrow('RNViewShot is undefined');
  });
});
