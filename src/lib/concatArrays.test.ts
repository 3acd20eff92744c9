import { concatArrays } from './concatArrays';

describe('concatArrays', () => {
  it('keeps the order of the items', () => {
    expect(concatArrays([[3, 1], [], [2]])).toEqual([3, 1, 2]);
  });

  it('accepts more arrays than one call takes as arguments', () => {
    const expectedItems = Array.from({ length: 200_001 }, (_, index) => index);

    expect(concatArrays(expectedItems.map((item) => [item]))).toEqual(expectedItems);
  });
});
