import { Easing, withTiming } from 'react-native-reanimated';
import type { GalleryProps } from 'react-native-zoom-toolkit';

const PHOTO_GAP_POINTS = 16;
const SLIDE_DURATION_MS = 200;

/**
 * Gallery changes its index only when its snap animation ends, and the next swipe cancels that
 * animation. These props make the snap immediate, and animate only the displayed position.
 */
export function getSlideTransitionProps(
  frameWidth: number,
): Pick<GalleryProps, 'gap' | 'snapTimingConfig' | 'customTransition'> {
  const pageWidth = frameWidth + PHOTO_GAP_POINTS;

  return {
    gap: PHOTO_GAP_POINTS,
    snapTimingConfig: { duration: 0 },
    customTransition: ({ index, activeIndex, scroll, isScrolling }) => {
      'worklet';
      if (isScrolling) return { transform: [{ translateX: index * pageWidth - scroll }] };
      const translateX = withTiming((index - activeIndex) * pageWidth, {
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      });
      return { transform: [{ translateX }] };
    },
  };
}
