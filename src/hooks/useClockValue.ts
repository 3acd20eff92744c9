import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Recomputes a value while the screen is focused, and re-renders only when the value changes. */
export function useClockValue<Value>(computeValue: (now: Date) => Value): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? subscribeToTicks : skipSubscription, () =>
    computeValue(new Date()),
  );
}
