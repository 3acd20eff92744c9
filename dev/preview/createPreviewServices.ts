import { memoizeByIdentity } from '@/lib/memoize';
import {
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
} from '@/store/persistence/storageFormat';
import { configureSharing } from './configureSharing';
import { startNotificationDelivery } from './notificationBanner';
import { openFileChooser } from './openFileChooser';
import { openPreviewDisk } from './openPreviewDisk';
import type { PreviewOptions } from './previewOptions';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeDisk } from '../fakes/fakeDisk';
import { loadSampleImages, type SampleImage } from '../sample/samplePhotos';

const PHOTO_PROCESSING_MS = 400;
const SLOW_PHOTO_PROCESSING_MS = 10_000;
const SLOW_ARCHIVE_ENTRY_MS = 200;
const LOW_FREE_SPACE_BYTES = 1_000_000;

const getObjectUrl = memoizeByIdentity((bytes: Uint8Array<ArrayBuffer>) =>
  URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })),
);

function configurePhotos(
  { disk, photoPicker, photoStorage }: FakeServices,
  { camera, library, photos }: PreviewOptions,
  sampleImages: SampleImage[],
): void {
  if (camera === 'denied') photoPicker.cameraStatus = 'denied';
  if (library === 'denied') photoPicker.libraryStatus = 'denied';
  photoPicker.librarySelectionCount = 2;
  // The fake storage reports a landscape size for every picked image.
  const landscapeImages = sampleImages.filter(({ name }) => !name.startsWith('portrait'));
  photoPicker.images =
    photos === 'unreadable' ? [new Uint8Array()] : landscapeImages.map(({ bytes }) => bytes);

  photoStorage.processingDelayMs =
    photos === 'slow' ? SLOW_PHOTO_PROCESSING_MS : PHOTO_PROCESSING_MS;
  // A browser cannot load the fake disk's file: URIs.
  photoStorage.getImageUri = (fileUri) => {
    if (photos === 'crash') throw new Error('Render error requested by photos=crash');
    const bytes = disk.files.get(photoStorage.resolveUri(fileUri));
    return bytes && photos !== 'missing' ? getObjectUrl(bytes) : null;
  };
}

export async function createPreviewServices(options: PreviewOptions): Promise<FakeServices> {
  const sampleImages = await loadSampleImages();
  const disk =
    options.storage === 'newer'
      ? new FakeDisk(new Map([[SCHEMA_VERSION_KEY, String(SCHEMA_VERSION + 1)]]))
      : await openPreviewDisk(options.data, sampleImages);
  // The consent dialog appears only while no answer is stored.
  if (options.tracking === 'unknown') disk.values.delete(SETTINGS_KEY);
  if (options.storage === 'full') disk.failWrites();
  if (options.storage === 'low') disk.freeSpaceBytes = LOW_FREE_SPACE_BYTES;

  const services = createFakeServices(disk);
  configurePhotos(services, options, sampleImages);
  configureSharing(services, options);
  services.filePicker.selectFile = openFileChooser;
  if (options.archive === 'slow') services.backupArchive.entryDelayMs = SLOW_ARCHIVE_ENTRY_MS;
  services.adProvider.behavior = options.ads;
  services.trackingConsent.status = options.tracking;
  // A browser has no system prompt, so an unanswered consent uses the app's own dialog.
  services.trackingConsent.hasSystemPrompt =
    options.device === 'ios' && options.tracking !== 'unknown';
  services.systemSettings.hasExactAlarmSetting = options.device === 'android';
  services.reminderScheduler.permission = options.notifications === 'denied' ? 'denied' : 'granted';
  services.reminderScheduler.shouldFailScheduling = options.notifications === 'error';
  startNotificationDelivery(services.reminderScheduler);
  return services;
}
