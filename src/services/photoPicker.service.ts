export type PhotoPickResult =
  | { status: 'picked'; imageUris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The source could not be opened, or could not return the image. */
  | { status: 'failed' };

/** No method rejects. imageUris are temporary copies for PhotoStorage.importImage. */
export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickResult>;
  /** selectionLimit must be at least 1. */
  pickFromLibrary: (selectionLimit: number) => Promise<PhotoPickResult>;
  /** Returns the images that were picked after the OS ended the process. */
  getPendingImageUris: () => Promise<string[]>;
}
