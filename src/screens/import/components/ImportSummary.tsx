import type { ReactNode } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { formatDuration, sumDurationMinutes } from '@/lib/sessions/duration';
import type { Session } from '@/lib/sessions/session';
import { formatDateSpan } from '@/lib/time/dateSpan';
import { SummaryCard } from '@/screens/backup/components/SummaryCard';

interface ImportSummaryProps {
  title: string;
  /** In any order, and not empty. */
  sessions: readonly Session[];
}

/** Shows the date range and the total time of sessions. */
export function ImportSummary({ title, sessions }: ImportSummaryProps): ReactNode {
  const calendar = useCalendar();
  const timestamps = sessions.map(({ startAt }) => startAt);
  const spanText = formatDateSpan(
    timestamps.reduce((a, b) => (a < b ? a : b)),
    timestamps.reduce((a, b) => (a > b ? a : b)),
    calendar,
  );
  const totalMinutes = sumDurationMinutes(sessions);
  const subtitle = totalMinutes > 0 ? `${spanText} · ${formatDuration(totalMinutes)}` : spanText;

  return <SummaryCard title={title} subtitle={subtitle} />;
}
