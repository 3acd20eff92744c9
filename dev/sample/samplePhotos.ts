import type { Photo } from '@/lib/photos/photo';
import { Asset } from 'expo-asset';
import cabbageAfter from './photos/cabbage-after.jpg';
import cabbageBefore from './photos/cabbage-before.jpg';
import chardAfter from './photos/chard-after.jpg';
import chardBefore from './photos/chard-before.jpg';
import lettuceAfter from './photos/lettuce-after.jpg';
import lettuceBefore from './photos/lettuce-before.jpg';
import portraitAfter from './photos/portrait-after.jpg';
import portraitBefore from './photos/portrait-before.jpg';

const ASSETS_BY_NAME = {
  'lettuce-before': lettuceBefore,
  'lettuce-after': lettuceAfter,
  'cabbage-before': cabbageBefore,
  'cabbage-after': cabbageAfter,
  'chard-before': chardBefore,
  'chard-after': chardAfter,
  'portrait-before': portraitBefore,
  'portrait-after': portraitAfter,
};

export interface SampleImage {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function loadSampleImages(): Promise<SampleImage[]> {
  return Promise.all(
    Object.entries(ASSETS_BY_NAME).map(async ([name, asset]) => {
      const response = await fetch(Asset.fromModule(asset).uri);
      return { name, bytes: new Uint8Array(await response.arrayBuffer()) };
    }),
  );
}

/** The id of a generated photo starts with the name of its image. */
export function getSamplePhotoBytes(photo: Photo, images: SampleImage[]): SampleImage['bytes'] {
  const image = images.find(({ name }) => photo.id.startsWith(name));
  if (!image) throw new Error(`No sample image for photo id ${photo.id}`);
  return image.bytes;
}
