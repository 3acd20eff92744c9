import { splitStripColumns } from './stripColumns';

describe('splitStripColumns', () => {
  it.each([
    [1, 1, { before: 2, after: 2 }],
    [2, 2, { before: 2, after: 2 }],
    [3, 1, { before: 3, after: 1 }],
    [1, 3, { before: 1, after: 3 }],
  ])('divides 4 columns between %d and %d tiles', (beforeCount, afterCount, expectedColumns) => {
    expect(splitStripColumns(4, beforeCount, afterCount)).toEqual(expectedColumns);
  });

  it('returns null when the tiles exceed the row', () => {
    expect(splitStripColumns(4, 3, 2)).toBeNull();
  });

  it('returns null when a strip is empty', () => {
    expect(splitStripColumns(4, 0, 2)).toBeNull();
  });
});
