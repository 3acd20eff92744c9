import type { Session } from '../sessions/session';

/** What Report or History shows, and therefore shares. */
export interface ReportSelection {
  /** The name of the plot, weed or method, or null for the whole garden. */
  subject: string | null;
  /** User-facing text, such as "Apr – Jun 2027" or "All time". */
  periodLabel: string;
  /** Inclusive local dates. For all time, they span every session. */
  range: { fromDate: string; toDate: string };
  /** The subject's sessions in range, newest first. */
  sessions: readonly Session[];
}
