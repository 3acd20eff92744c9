export type ImageImportResult =
  | { status: 'stored'; width: number; height: number }
  | { status: 'unreadable' }
  | { status: 'write_failed' };

/** Every fileUri is relative to the documents directory, as in Photo.fileUri. */
export interface PhotoStorage {
  /**
   * Resizes the picked image, stores it as a JPEG at fileUri and deletes the picker's copy.
   * Concurrent calls run one at a time. A failure leaves no file at fileUri. Never rejects.
   */
  importImage: (imageUri: string, fileUri: string) => Promise<ImageImportResult>;
  /** Moves the file at the absolute sourceUri to fileUri without re-encoding it. */
  importFile: (sourceUri: string, fileUri: string) => Promise<void>;
  /** Returns the absolute URI, for sharing and archiving. */
  resolveUri: (fileUri: string) => string;
  /** Returns the URI that an image view loads, or null when the file is missing. */
  getImageUri: (fileUri: string) => string | null;
  /** Returns the size in bytes, or null when the file is missing. */
  getFileSize: (fileUri: string) => number | null;
  listFileUris: () => string[];
  /** Skips files that are missing or cannot be deleted. Never throws. */
  deleteFiles: (fileUris: readonly string[]) => void;
  deleteAllFiles: () => void;
}
