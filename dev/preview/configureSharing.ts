import { captureElement } from './captureElement';
import { downloadFile } from './downloadFile';
import { encodeImage } from './encodeImage';
import type { PreviewOptions } from './previewOptions';
import type { FakeServices } from '../fakes/createFakeServices';
import type { SharedFile } from '../fakes/fakeFileSharing';
import { waitForDelay } from '../fakes/waitForDelay';

const SLOW_RENDER_MS = 20_000;

/** The fake renderer's PDF file holds HTML, which a browser opens only under that extension. */
function correctFileType(file: SharedFile): SharedFile {
  if (file.mimeType !== 'application/pdf') return file;
  return { ...file, fileName: file.fileName.replace(/\.pdf$/, '.html'), mimeType: 'text/html' };
}

async function rejectRender(): Promise<never> {
  throw new Error('Render error requested by sharing=error');
}

/** Makes the fakes encode real images, and download each shared file. */
export function configureSharing(
  { fileSharing, pdfRenderer, photoStorage, viewCapture }: FakeServices,
  { sharing }: PreviewOptions,
): void {
  const renderDelayMs = sharing === 'slow' ? SLOW_RENDER_MS : 0;

  fileSharing.onShare = (file) => downloadFile(correctFileType(file));
  photoStorage.encodePhoto = async (fileUri, options) => {
    const imageUri = photoStorage.getImageUri(fileUri);
    if (imageUri === null) throw new Error(`ENOENT: no such file ${fileUri}`);
    return encodeImage(imageUri, options);
  };
  pdfRenderer.renderDelayMs = renderDelayMs;
  viewCapture.captureJpeg = async (viewRef) => {
    await waitForDelay(renderDelayMs);
    return captureElement(viewRef);
  };
  if (sharing === 'error') {
    pdfRenderer.renderPdf = rejectRender;
    viewCapture.captureJpeg = rejectRender;
  }
}
