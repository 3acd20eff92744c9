import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createPdfRenderer } from './pdfRenderer.service';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function renderPdf() {
  return createPdfRenderer().renderPdf('<p>Bed 3</p>', { width: 595, height: 842 });
}

beforeEach(() => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///mock/cache/Print/a.pdf', numberOfPages: 1 });
});

describe('renderPdf', () => {
  it('returns the URI of the rendered file', async () => {
    expect(await renderPdf()).toBe('file:///mock/cache/Print/a.pdf');
  });

  it.each([
    ['the document', { html: '<p>Bed 3</p>' }],
    ['the paper size in points', { width: 595, height: 842 }],
    ['the margins for iOS', { margins: { top: 42, right: 42, bottom: 42, left: 42 } }],
    ['a fixed textZoom for Android', { textZoom: 100 }],
  ])('passes %s', async (_description, expectedOptions) => {
    await renderPdf();

    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
  });

  it('rejects when printToFileAsync rejects', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('Native failure'));

    await expect(renderPdf()).rejects.toThrow('Native failure');
  });
});

describe('usesCssMargins', () => {
  it.each([
    [true, 'android'],
    [false, 'ios'],
  ] as const)('is %s on %s', (expectedValue, platform) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createPdfRenderer().usesCssMargins).toBe(expectedValue);
  });
});

describe('deleteTemporaryFile', () => {
  it('deletes the file at uri', () => {
    const file = new File(Paths.cache, 'a.pdf');
    file.write('PDF');

    createPdfRenderer().deleteTemporaryFile(file.uri);

    expect(file.exists).toBe(false);
  });
});
