import { PixelRatio } from 'react-native';

const PICTURE_WIDTH_PX = 1440;
/** The picture's lengths are in units, of which its width has this many on every phone. */
export const PICTURE_WIDTH_UNITS = 360;

/** Converts picture units to the points that give a capture PICTURE_WIDTH_PX wide. */
export function convertToPoints(units: number): number {
  return (units * PICTURE_WIDTH_PX) / PICTURE_WIDTH_UNITS / PixelRatio.get();
}
