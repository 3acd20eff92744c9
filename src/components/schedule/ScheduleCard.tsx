import type { ReactNode } from 'react';

/** A plot's schedule, status and Snooze, or the offer of a schedule. */
export function ScheduleCard(_props: { plot: string }): ReactNode {
  return null;
}
