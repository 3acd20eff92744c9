import { WriteError } from '@/lib/errors/userFacingError';
import { formatReportHtml } from '@/lib/pdf/formatReportHtml';
import type { PaperSize } from '@/lib/pdf/paperSize';
import { findPhotoPairs, getInlinedPhotos } from '@/lib/pdf/photoPairs';
import type { EncodedPhotos } from '@/lib/pdf/photoSection';
import type { Photo } from '@/lib/photos/photo';
import type { DateFormatter } from '@/lib/time/dateFormatter';
import type { Services } from '@/services/services';
import type { AppThunk } from '../types';
import { getReportFileName, type ExportFile, type ReportExportOptions } from './exportFile';
import { EXPORT_WRITE_FAILED_MESSAGE } from './shareAndRecordFile';

// About 230 dpi on paper. Android's web view loads a document of at most 20 MiB, as base64.
const PHOTO_WIDTH_PX = 600;
const PHOTO_QUALITY = 0.65;
/** The progress once the photos are encoded. The renderer reports none of its own. */
const ENCODED_FRACTION = 0.8;

export interface ReportPdfOptions extends ReportExportOptions {
  includesPhotos: boolean;
  paperSize: PaperSize;
  formatter: DateFormatter;
}

/** Skips a missing or unreadable photo, which the document then marks as unavailable. */
async function encodePhotos(
  photos: readonly Photo[],
  { signal, onProgress }: ReportExportOptions,
  { errorLog, photoStorage }: Services,
): Promise<EncodedPhotos> {
  const encodedPhotos = new Map<string, string>();
  for (const [photoIndex, { fileUri, width }] of photos.entries()) {
    if (signal.aborted) break;
    onProgress((ENCODED_FRACTION * photoIndex) / photos.length);
    if (photoStorage.getFileSize(fileUri) === null) continue;
    const jpegOptions = { widthPx: Math.min(width, PHOTO_WIDTH_PX), quality: PHOTO_QUALITY };
    try {
      encodedPhotos.set(fileUri, await photoStorage.encodePhoto(fileUri, jpegOptions));
    } catch (error) {
      errorLog.reportError('encodePhoto', error);
    }
  }
  return encodedPhotos;
}

async function writePdfFile(
  html: string,
  { selection, paperSize, signal }: ReportPdfOptions,
  { errorLog, fileSharing, pdfRenderer }: Services,
): Promise<ExportFile | null> {
  const temporaryUri = await pdfRenderer.renderPdf(html, paperSize);
  try {
    if (signal.aborted) return null;
    const fileName = getReportFileName(selection, 'pdf');
    const uri = await fileSharing.copyToExportFile(temporaryUri, fileName);
    return { uri, mimeType: 'application/pdf' };
  } catch (error) {
    throw new WriteError(error, EXPORT_WRITE_FAILED_MESSAGE);
  } finally {
    errorLog.tryOperation('deleteTemporaryPdf', () =>
      pdfRenderer.deleteTemporaryFile(temporaryUri),
    );
  }
}

async function renderReport(
  options: ReportPdfOptions,
  services: Services,
): Promise<ExportFile | null> {
  const photoPairs = options.includesPhotos ? findPhotoPairs(options.selection.sessions) : [];
  const encodedPhotos = await encodePhotos(getInlinedPhotos(photoPairs), options, services);
  if (options.signal.aborted) return null;

  options.onProgress(ENCODED_FRACTION);
  const html = formatReportHtml({
    ...options,
    photoPairs,
    encodedPhotos,
    usesCssMargins: services.pdfRenderer.usesCssMargins,
    createdAt: new Date(),
  });
  return writePdfFile(html, options, services);
}

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

/**
 * Resolves with null as soon as options.signal aborts. A native render cannot be stopped, and
 * never settles if the system ends the web view's process, so the result does not wait for it.
 */
export function createReportPdf(options: ReportPdfOptions): AppThunk<Promise<ExportFile | null>> {
  return (_dispatch, _getState, services) =>
    Promise.race([waitForAbort(options.signal), renderReport(options, services)]);
}
