import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import type { Photo, PhotoKind } from '@/lib/photos/photo';
import { Icon } from '../Icon';
import { PhotoKindBadge } from './PhotoKindBadge';
import { useComparisonDivider } from './useComparisonDivider';
import { PhotoFrame } from '../photo/PhotoFrame';
import { PhotoImage } from '../photo/PhotoImage';

const STEP_PERCENTAGE = 10;
/** Keeps the whole handle inside the frame when the divider is at an edge. */
const HANDLE_INSET_POINTS = 28;
// iOS adjusts without these, and would read their names aloud as custom actions.
const ACCESSIBILITY_ACTIONS = Platform.select({
  android: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
});

interface PhotoComparisonProps extends Record<PhotoKind, Photo> {
  /** Receives the photo on the tapped side. Without it, a tap moves the divider. */
  onPress?: (photo: Photo) => void;
}

/** Shows before to the left of a movable divider, and after to its right. */
export function PhotoComparison({ before, after, onPress }: PhotoComparisonProps): ReactNode {
  const { percentage, dividerX, frameWidth, gesture, measureFrame, moveDivider } =
    useComparisonDivider(onPress && ((kind) => onPress(kind === 'before' ? before : after)));

  // The clipping view and its content move in opposite directions, so a drag needs no layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dividerX.get() - frameWidth.get() }],
  }));
  const clipContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: frameWidth.get() - dividerX.get() }],
  }));
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dividerX.get() }] }));
  const handleStyle = useAnimatedStyle(() => {
    const maxX = frameWidth.get() - HANDLE_INSET_POINTS;
    return { transform: [{ translateX: clamp(dividerX.get(), HANDLE_INSET_POINTS, maxX) }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Before and after comparison"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        aria-valuetext={`${percentage}% before, ${100 - percentage}% after`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'increment') moveDivider(percentage + STEP_PERCENTAGE);
          if (actionName === 'decrement') moveDivider(percentage - STEP_PERCENTAGE);
          if (actionName === 'activate') onPress?.(before);
        }}
        onAccessibilityTap={() => onPress?.(before)}
        className="grow"
        onLayout={measureFrame}
      >
        <PhotoFrame photos={[before, after]}>
          {/* The padding keeps each "Photo unavailable" placeholder in its own half. */}
          <PhotoImage photo={after} className="flex-1 pl-[55%]" />
          <PhotoKindBadge kind="after" />
          <Animated.View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, clipStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, clipContentStyle]}>
              <PhotoImage photo={before} className="flex-1 pr-[55%]" />
              <PhotoKindBadge kind="before" />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, lineStyle]}>
            <View className="-ml-px h-full w-0.5 bg-photo-foreground" />
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, handleStyle]}>
            <View className="my-auto -ml-5.5 size-11 items-center justify-center rounded-full bg-photo-foreground shadow-md">
              <Icon glyph={ChevronsLeftRight} color="photo-background" size={22} />
            </View>
          </Animated.View>
        </PhotoFrame>
      </View>
    </GestureDetector>
  );
}
