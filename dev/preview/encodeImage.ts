import type { JpegOptions } from '@/services/photoStorage.service';

/** The preview's equivalent of expo-image-manipulator. Returns a base64 JPEG. */
export async function encodeImage(
  imageUri: string,
  { widthPx: width, quality }: JpegOptions,
): Promise<string> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const height = Math.round((width * image.height) / image.width);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', quality).replace('data:image/jpeg;base64,', '');
}
