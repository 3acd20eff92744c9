import type { ViewCapture } from '@/services/viewCapture.service';
import { JPEG_SIGNATURE_BASE64 } from './fakePhotoStorage';

export function createFakeViewCapture(): ViewCapture {
  return { captureJpeg: async () => JPEG_SIGNATURE_BASE64 };
}
