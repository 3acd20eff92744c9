import { useEffect } from 'react';

let mountedGuardCount = 0;

/** While the caller is mounted, a tap on a notification does not navigate away from its input. */
export function useReminderTapGuard(): void {
  useEffect(() => {
    mountedGuardCount += 1;
    return () => {
      mountedGuardCount -= 1;
    };
  }, []);
}

export function hasReminderTapGuard(): boolean {
  return mountedGuardCount > 0;
}
