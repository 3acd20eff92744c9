import { buildSession } from '@test/builders';
import { createTestStore } from '@test/createTestStore';
import { buildExportOptions, findImageSources } from '@test/reportExports';
import { createReportPdf, type ReportPdfOptions } from './createReportPdf';

const PDF_URI = 'file:///cache/exports/weeding-report-apr-jun-2027.pdf';

async function setUpExport(session = buildSession({ photoKinds: ['before', 'after'] })) {
  const { services, store } = await createTestStore({ sessions: [session] });
  const controller = new AbortController();
  const options = { ...buildExportOptions([session]), signal: controller.signal };
  return {
    ...services,
    controller,
    onProgress: options.onProgress,
    beforePhotoUri: services.photoStorage.resolveUri(session.photos[0]!.fileUri),
    createPdf: (overrides?: Partial<ReportPdfOptions>) =>
      store.dispatch(createReportPdf({ ...options, ...overrides })),
    readMarkup: () => new TextDecoder().decode(services.disk.readFile(PDF_URI)),
    listCacheFiles: () => services.disk.listFiles('file:///cache'),
  };
}

describe('createReportPdf', () => {
  it('returns a PDF file that is named after the period', async () => {
    const { createPdf } = await setUpExport();

    expect(await createPdf()).toEqual({ uri: PDF_URI, mimeType: 'application/pdf' });
  });

  it('leaves no file outside the export directory', async () => {
    const { createPdf, listCacheFiles } = await setUpExport();

    await createPdf();

    expect(listCacheFiles()).toEqual([PDF_URI]);
  });

  it('reports progress for each photo', async () => {
    const { createPdf, onProgress } = await setUpExport();

    await createPdf();

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8]);
  });
});

describe('photos', () => {
  it('are downscaled to 600 px and never upscaled', async () => {
    const session = buildSession({ photoKinds: ['before', 'after'] });
    session.photos[1]!.width = 320;
    const { createPdf, photoStorage } = await setUpExport(session);
    const encodePhoto = jest.spyOn(photoStorage, 'encodePhoto');

    await createPdf();

    expect(encodePhoto.mock.calls.map(([, { widthPx }]) => widthPx)).toEqual([600, 320]);
  });

  it('are omitted when includesPhotos is false', async () => {
    const { createPdf, readMarkup } = await setUpExport();

    await createPdf({ includesPhotos: false });

    expect(readMarkup()).not.toContain('Before and after');
  });

  it('exclude a missing file', async () => {
    const { createPdf, readMarkup, disk, beforePhotoUri } = await setUpExport();
    disk.files.delete(beforePhotoUri);

    await createPdf();

    expect(findImageSources(readMarkup())).toEqual(['data:image/jpeg;base64,/9j/']);
  });

  it('exclude an unreadable file', async () => {
    const { createPdf, readMarkup, disk, beforePhotoUri } = await setUpExport();
    disk.files.set(beforePhotoUri, Uint8Array.of(0));

    await createPdf();

    expect(findImageSources(readMarkup())).toEqual(['data:image/jpeg;base64,/9j/']);
  });
});

describe('when the copy to the export directory fails', () => {
  it('rejects with the storage message', async () => {
    const { createPdf, disk } = await setUpExport();
    disk.failWrites(1);

    await expect(createPdf()).rejects.toThrow("Couldn't export. Check free storage.");
  });

  it('deletes the rendered file', async () => {
    const { createPdf, disk, listCacheFiles } = await setUpExport();
    disk.failWrites(1);

    await Promise.allSettled([createPdf()]);

    expect(listCacheFiles()).toEqual([]);
  });
});

describe('when signal aborts', () => {
  it('renders nothing if the export has not started', async () => {
    const { createPdf, controller, pdfRenderer } = await setUpExport();
    const renderPdf = jest.spyOn(pdfRenderer, 'renderPdf');
    controller.abort();

    await createPdf();

    expect(renderPdf).not.toHaveBeenCalled();
  });

  it('encodes no further photo', async () => {
    const { createPdf, controller, photoStorage } = await setUpExport();
    const encodePhoto = jest.spyOn(photoStorage, 'encodePhoto');

    await createPdf({ onProgress: () => controller.abort() });
    await jest.advanceTimersByTimeAsync(0);

    expect(encodePhoto).toHaveBeenCalledTimes(1);
  });

  it('resolves with null while the render is pending', async () => {
    const { createPdf, controller, pdfRenderer } = await setUpExport();
    pdfRenderer.renderDelayMs = 1000;
    const result = createPdf();
    await jest.advanceTimersByTimeAsync(500);

    controller.abort();

    expect(await result).toBeNull();
  });

  it('deletes the file of a render that finishes later', async () => {
    const { createPdf, controller, pdfRenderer, listCacheFiles } = await setUpExport();
    pdfRenderer.renderDelayMs = 1000;
    void createPdf();
    await jest.advanceTimersByTimeAsync(500);

    controller.abort();
    await jest.advanceTimersByTimeAsync(500);

    expect(listCacheFiles()).toEqual([]);
  });
});
