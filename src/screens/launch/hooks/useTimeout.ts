import { useEffect, useEffectEvent } from 'react';

/** Calls onTimeout after delayMs. A delayMs of null cancels the timer. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) return;
    const timerId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs]);
}
