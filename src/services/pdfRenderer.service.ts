import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAGE_MARGIN_PT, type PaperSize } from '@/lib/pdf/paperSize';

const IOS_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};
/** Without textZoom, Android's web view applies the phone's text size to the document. */
const TEXT_ZOOM_PERCENT = 100;

export interface PdfRenderer {
  /** When true, the document must set its margins in an @page rule. Otherwise it must not. */
  usesCssMargins: boolean;
  /** Returns the absolute URI of a temporary file, which the caller must delete. */
  renderPdf: (html: string, paperSize: PaperSize) => Promise<string>;
  deleteTemporaryFile: (uri: string) => void;
}

export function createPdfRenderer(): PdfRenderer {
  return {
    usesCssMargins: Platform.OS === 'android',
    renderPdf: async (html, { width, height }) => {
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        margins: IOS_MARGINS,
        textZoom: TEXT_ZOOM_PERCENT,
      });
      return uri;
    },
    deleteTemporaryFile: (uri) => new File(uri).delete(),
  };
}
