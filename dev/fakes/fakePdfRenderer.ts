import type { PdfRenderer } from '@/services/pdfRenderer.service';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fakeDisk';
import { waitForDelay } from './waitForDelay';

export const PRINT_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}/Print`;

export interface FakePdfRenderer extends PdfRenderer {
  renderDelayMs: number;
}

/** The rendered file holds the HTML itself, which tests can read and a browser can print. */
export function createFakePdfRenderer(disk: FakeDisk): FakePdfRenderer {
  const renderer: FakePdfRenderer = {
    renderDelayMs: 0,
    usesCssMargins: true,
    renderPdf: async (html) => {
      await waitForDelay(renderer.renderDelayMs);
      const uri = `${PRINT_DIRECTORY_URI}/${crypto.randomUUID()}.pdf`;
      disk.writeFile(uri, new TextEncoder().encode(html));
      return uri;
    },
    deleteTemporaryFile: (uri) => {
      disk.files.delete(uri);
    },
  };
  return renderer;
}
