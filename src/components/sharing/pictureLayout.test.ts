import { PixelRatio } from 'react-native';
import { convertToPoints, PICTURE_WIDTH_UNITS } from './pictureLayout';

describe('convertToPoints', () => {
  it.each([1.5, 2, 2.625, 3])('returns a width of 1,440 px at pixel ratio %d', (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

    expect(convertToPoints(PICTURE_WIDTH_UNITS) * pixelRatio).toBeCloseTo(1440);
  });
});
