import { FakeDisk } from '../fakes/fakeDisk';
import { createSampleData } from '../sample/sampleData';
import { getSamplePhotoBytes, type SampleImage } from '../sample/samplePhotos';
import { seedDisk } from '../seedDisk';
import { PersistentMap } from './PersistentMap';
import type { PreviewOptions } from './previewOptions';

/** Each data set has its own databases, and is seeded on its first run. */
export async function openPreviewDisk(
  dataSet: PreviewOptions['data'],
  sampleImages: SampleImage[],
): Promise<FakeDisk> {
  const disk = new FakeDisk(
    await PersistentMap.openDatabase(`tilth-${dataSet}-values`),
    await PersistentMap.openDatabase(`tilth-${dataSet}-files`),
  );
  if (dataSet !== 'empty' && disk.values.size === 0) {
    seedDisk(disk, window.previewData ?? createSampleData(dataSet, new Date()), (photo) =>
      getSamplePhotoBytes(photo, sampleImages),
    );
  }
  return disk;
}
