import { getDownscaledSize } from './imageSize';

describe('getDownscaledSize', () => {
  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [3000, 3000, 2048, 2048],
    [6000, 4000, 2048, 1365],
    [2049, 1000, 2048, 1000],
  ])('scales %i×%i to %i×%i', (width, height, expectedWidth, expectedHeight) => {
    expect(getDownscaledSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });

  it.each([
    [800, 600],
    [2048, 1536],
    [1536, 2048],
  ])('returns null for %i×%i, which already fits', (width, height) => {
    expect(getDownscaledSize({ width, height })).toBeNull();
  });

  it('keeps the shorter edge at least 1 px', () => {
    expect(getDownscaledSize({ width: 10000, height: 1 })).toEqual({ width: 2048, height: 1 });
  });
});
