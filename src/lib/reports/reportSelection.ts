import { filterSessionsByRange, getAllTimeRange, type DateRange } from './dateRange';
import { formatPeriod, type Period } from './period';
import type { Session } from '../sessions/session';
import type { DateFormatter } from '../time/dateFormatter';

/** What Report or History shows, and therefore shares. */
export interface ReportSelection {
  /** The name of the plot, weed or method, or null for the whole garden. */
  subject: string | null;
  /** User-facing text, such as "Apr – Jun 2027" or "All time". */
  periodLabel: string;
  /** For all time, it spans every session. */
  range: DateRange;
  /** The subject's sessions in range, newest first. */
  sessions: readonly Session[];
}

/** sessions are all of the subject's sessions, newest first. */
export function createReportSelection(
  subject: string | null,
  sessions: readonly Session[],
  period: Period,
  calendar: DateFormatter & { today: Date },
): ReportSelection {
  const { fromDate, toDate } =
    period.kind === 'all_time' ? getAllTimeRange(sessions, calendar.today) : period;
  const range = { fromDate, toDate };
  return {
    subject,
    periodLabel: formatPeriod(period, calendar),
    range,
    sessions: filterSessionsByRange(sessions, range),
  };
}
