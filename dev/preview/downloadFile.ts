import type { SharedFile } from '../fakes/fakeFileSharing';

/** The preview's equivalent of the share sheet. */
export function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
