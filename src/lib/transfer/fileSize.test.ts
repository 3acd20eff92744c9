import { formatFileSize } from './fileSize';

describe('formatFileSize', () => {
  it.each([
    [0, '0 KB'],
    [1, '1 KB'],
    [5_240_000, '5.2 MB'],
    [50_000_000, '50 MB'],
    [2_060_000_000, '2.1 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
  });
});
