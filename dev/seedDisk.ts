import type { Photo } from '@/lib/photos/photo';
import {
  getSessionKey,
  REMINDERS_KEY,
  SETTINGS_KEY,
  type StoredData,
} from '@/store/persistence/storageFormat';
import type { FakeDisk } from './fakes/fakeDisk';
import { JPEG_SIGNATURE } from './fakes/fakePhotoPicker';

/** Writes data, and a file for each of its photos, as the app would have stored them. */
export function seedDisk(
  disk: FakeDisk,
  { sessions = [], reminders, settings }: Partial<StoredData>,
  getPhotoBytes: (photo: Photo) => Uint8Array<ArrayBuffer> = () => JPEG_SIGNATURE,
): void {
  if (reminders) disk.values.set(REMINDERS_KEY, JSON.stringify(reminders));
  if (settings) disk.values.set(SETTINGS_KEY, JSON.stringify(settings));
  for (const session of sessions) {
    disk.values.set(getSessionKey(session.id), JSON.stringify(session));
    for (const photo of session.photos) {
      disk.files.set(`${disk.documentsDirectoryUri}/${photo.fileUri}`, getPhotoBytes(photo));
    }
  }
}
