import { useEffect } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

const GROWTH_DURATION_MS = 300;

/** Animates from 0 to 1 once, on mount. Under reduced motion, withTiming jumps to 1. */
export function useGrowthProgress(): DerivedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: GROWTH_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  // The first frame's timestamp can precede the animation's start, which gives a negative value.
  return useDerivedValue(() => Math.max(0, progress.get()));
}
