import type { ReactNode } from 'react';
import { SummaryCard } from '@/components/transfer/SummaryCard';
import { useCalendar } from '@/hooks/useCalendar';
import { formatDateRange } from '@/lib/reports/dateRange';
import { formatDuration, sumDurationMinutes } from '@/lib/sessions/duration';
import type { Session } from '@/lib/sessions/session';
import { formatIsoDate } from '@/lib/time/dateTime';

interface ImportSummaryProps {
  title: string;
  /** In any order, and not empty. */
  sessions: readonly Session[];
}

/** Shows the date range and the total time of sessions. */
export function ImportSummary({ title, sessions }: ImportSummaryProps): ReactNode {
  const { formatFullDate } = useCalendar();
  const timestamps = sessions.map(({ startAt }) => startAt);
  const fromDate = formatIsoDate(new Date(timestamps.reduce((a, b) => (a < b ? a : b))));
  const toDate = formatIsoDate(new Date(timestamps.reduce((a, b) => (a > b ? a : b))));
  const rangeText = formatDateRange({ fromDate, toDate }, formatFullDate);
  const totalMinutes = sumDurationMinutes(sessions);
  // No-break spaces keep the total on one line.
  const totalText = formatDuration(totalMinutes).replaceAll(' ', '\u00a0');
  const subtitle = totalMinutes > 0 ? `${rangeText} · ${totalText}` : rangeText;

  return <SummaryCard title={title} subtitle={subtitle} />;
}
