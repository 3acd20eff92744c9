import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.9;

export interface ViewCapture {
  /**
   * Returns a base64 JPEG whose size is the view's layout size times the pixel ratio. A transform
   * on an ancestor has no effect on it. The view must be opaque and have collapsable={false}.
   */
  captureJpeg: (viewRef: RefObject<View | null>) => Promise<string>;
}

export function createViewCapture(): ViewCapture {
  return {
    // width and height are omitted: iOS reads them as points, and Android stretches the bitmap.
    // The default result is a file outside the app's cache, where Delete all data would miss it.
    captureJpeg: async (viewRef) =>
      captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' }),
  };
}
