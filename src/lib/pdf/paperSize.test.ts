import { getPaperSize } from './paperSize';

describe('getPaperSize', () => {
  it.each(['US', 'CA', 'MX', 'PH'])('returns Letter for regionCode %s', (regionCode) => {
    expect(getPaperSize(regionCode)).toEqual({ width: 612, height: 792 });
  });

  it.each(['GB', 'JP', 'NZ', null])('returns A4 for regionCode %s', (regionCode) => {
    expect(getPaperSize(regionCode)).toEqual({ width: 595, height: 842 });
  });
});
