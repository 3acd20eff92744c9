import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isDoubleTapPossible } from '@/feedback/doubleTap';
import type { PhotoKind } from '@/lib/photos/photo';

const INITIAL_PERCENTAGE = 50;
const MOVE_DURATION_MS = 150;
/** The first axis on which a touch moves this far decides between a drag and a scroll. */
const DRAG_THRESHOLD_POINTS = 8;
/** A drag that starts this close to a side is left to the system's back gesture. */
const BACK_GESTURE_INSET_POINTS = 12;

interface ComparisonDivider {
  /** The divider's position after the last move, from 0 at the left edge to 100 at the right. */
  percentage: number;
  dividerX: DerivedValue<number>;
  frameWidth: DerivedValue<number>;
  gesture: ComposedGesture;
  measureFrame: (event: LayoutChangeEvent) => void;
  moveDivider: (percentage: number) => void;
}

/** onTap receives the kind of the tapped photo. Without it, a tap moves the divider. */
export function useComparisonDivider(onTap?: (kind: PhotoKind) => void): ComparisonDivider {
  const [percentage, setPercentage] = useState(INITIAL_PERCENTAGE);
  const animatedPercentage = useSharedValue(INITIAL_PERCENTAGE);
  const frameWidth = useSharedValue(0);
  const dividerX = useDerivedValue(() => (animatedPercentage.get() / 100) * frameWidth.get());

  function moveDivider(targetPercentage: number): void {
    const nextPercentage = clamp(Math.round(targetPercentage), 0, 100);
    animatedPercentage.set(withTiming(nextPercentage, { duration: MOVE_DURATION_MS }));
    setPercentage(nextPercentage);
  }

  function handleTap(x: number): void {
    if (isDoubleTapPossible.getValue()) return;
    if (onTap) onTap(x < dividerX.get() ? 'before' : 'after');
    else moveDivider((x / frameWidth.get()) * 100);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
    .failOffsetY([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
    .hitSlop({ horizontal: -BACK_GESTURE_INSET_POINTS })
    .onUpdate(({ x }) => {
      animatedPercentage.set(clamp((x / frameWidth.get()) * 100, 0, 100));
    })
    .onEnd(() => {
      scheduleOnRN(setPercentage, Math.round(animatedPercentage.get()));
    });

  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD_POINTS)
    .runOnJS(true)
    .onEnd(({ x }) => handleTap(x));

  return {
    percentage,
    dividerX,
    frameWidth,
    gesture: Gesture.Race(pan, tap),
    measureFrame: ({ nativeEvent }) => frameWidth.set(nativeEvent.layout.width),
    moveDivider,
  };
}
