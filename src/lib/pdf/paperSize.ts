/** In points, of which an inch has 72. Android accepts only integers. */
export interface PaperSize {
  width: number;
  height: number;
}

export const PAGE_MARGIN_PT = 42;

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** regionCode is an ISO 3166-1 alpha-2 code, or null when the device has no region. */
export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
