import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE_POINTS = 24;

let previousTap = { controlName: '', timeMs: 0, pageX: NaN, pageY: NaN };

/**
 * Records a tap, and returns true when it completes a double tap that began on another control.
 * That happens when the first tap puts a new button, such as a confirmation, under the finger.
 */
export function isCrossControlDoubleTap(
  controlName: string,
  event?: GestureResponderEvent,
): boolean {
  if (!event) return false;
  const { pageX, pageY } = event.nativeEvent;
  const timeMs = Date.now();
  const isDoubleTap =
    controlName !== previousTap.controlName &&
    timeMs - previousTap.timeMs < MAX_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < MAX_DISTANCE_POINTS;
  previousTap = { controlName, timeMs, pageX, pageY };
  return isDoubleTap;
}
