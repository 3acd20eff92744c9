import type { Photo } from '@/lib/photos/photo';
import type { StoredData } from '@/store/persistence/storageFormat';
import type { FakeDisk } from './fakes/fakeDisk';
import { JPEG_SIGNATURE } from './fakes/fakePhotoPicker';

/** Writes data, and a file for each of its photos, as the app would have stored them. */
export function seedDisk(
  disk: FakeDisk,
  { sessions = [], ...valuesByKey }: Partial<StoredData>,
  getPhotoBytes: (photo: Photo) => Uint8Array<ArrayBuffer> = () => JPEG_SIGNATURE,
): void {
  for (const [key, value] of Object.entries(valuesByKey))
    disk.values.set(key, JSON.stringify(value));
  for (const session of sessions) {
    disk.values.set(`session:${session.id}`, JSON.stringify(session));
    for (const photo of session.photos) {
      disk.files.set(`${disk.documentsDirectoryUri}/${photo.fileUri}`, getPhotoBytes(photo));
    }
  }
}
