import { useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSessionCount } from '@/store/sessions/sessions.selectors';

/** Calls onChange after each stored change of the number of sessions. */
export function useSessionCountEffect(
  onChange: (count: number, previousCount: number) => void,
): void {
  // A commit awaits only microtasks, so a failed one is rolled back before the deferred render.
  const count = useDeferredValue(useAppSelector(selectSessionCount));
  const previousCountRef = useRef(count);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (count !== previousCountRef.current) handleChange(count, previousCountRef.current);
    previousCountRef.current = count;
  }, [count]);
}
