import { getFrameAspectRatio } from './comparison';

describe('getFrameAspectRatio', () => {
  it.each([
    [1600, 900, 4 / 3],
    [1200, 900, 4 / 3],
    [1000, 1000, 1],
    [900, 1200, 4 / 5],
  ])('clamps a %d×%d photo to the range from 4:5 to 4:3', (width, height, expectedRatio) => {
    expect(getFrameAspectRatio([{ width, height }])).toBe(expectedRatio);
  });

  it('uses the mean ratio of a landscape and a portrait photo', () => {
    const photos = [
      { width: 1250, height: 1000 },
      { width: 750, height: 1000 },
    ];

    expect(getFrameAspectRatio(photos)).toBe(1);
  });
});
