import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { createObservable } from './observable';

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE_POINTS = 24;

let previousTap = { timeMs: 0, x: NaN, y: NaN, isRepeatable: false };
let intervalTimerId: ReturnType<typeof setTimeout> | undefined;

/** True while a tap can still become the second half of a double tap. */
export const isDoubleTapPossible = createObservable(false);

/** Android has no screenX or screenY. On iOS, pageX and pageY are relative to the modal or sheet. */
type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY'> &
  Partial<Record<'screenX' | 'screenY' | 'timestamp', number>>;

/** Records a tap, and returns true when it closely follows another in time and position. */
function recordTap({ nativeEvent }: GestureResponderEvent, isRepeatable: boolean): boolean {
  const touch: Touch = nativeEvent;
  const tap = {
    // The touch's own time is unaffected by a slow render between the two taps.
    timeMs: touch.timestamp ?? Date.now(),
    x: touch.screenX ?? touch.pageX,
    y: touch.screenY ?? touch.pageY,
    isRepeatable,
  };
  const isDoubleTap =
    !(isRepeatable && previousTap.isRepeatable) &&
    Math.abs(tap.timeMs - previousTap.timeMs) < MAX_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < MAX_DISTANCE_POINTS;
  previousTap = tap;

  isDoubleTapPossible.setValue(true);
  clearTimeout(intervalTimerId);
  intervalTimerId = setTimeout(() => isDoubleTapPossible.setValue(false), MAX_INTERVAL_MS);
  return isDoubleTap;
}

/**
 * Returns a press handler that ignores the second tap of a double tap, which would repeat the action
 * or hit whatever the first tap revealed. With isRepeatable, as for a stepper, every tap counts.
 */
export function guardPress(
  onPress: () => void,
  isRepeatable = false,
): (event?: GestureResponderEvent) => void {
  return (event) => {
    const isDoubleTap = event !== undefined && recordTap(event, isRepeatable);
    if (!isDoubleTap) onPress();
  };
}
