export interface FileSharing {
  /** Creates the export directory if necessary, and returns the absolute URI of fileName in it. */
  prepareExportUri: (fileName: string) => string;
  /** Writes text to the export directory as UTF-8, and returns the file's absolute URI. */
  writeExportFile: (fileName: string, text: string) => string;
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** A receiving app may read a shared file late, so this runs at launch, not after sharing. */
  deleteExportFiles: () => void;
}
