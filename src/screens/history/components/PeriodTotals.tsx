import type { ReactNode } from 'react';
import { EmptyPeriodCard } from '@/components/period/EmptyPeriodCard';
import { MethodsCard } from '@/components/stats/MethodsCard';
import { StatCard, StatCardRow } from '@/components/stats/StatCard';
import { formatNumber } from '@/lib/count';
import { computeReport } from '@/lib/reports/report';
import type { ReportSelection } from '@/lib/reports/reportSelection';
import { rankMethods } from '@/lib/reports/stats';
import { formatDuration } from '@/lib/sessions/duration';

interface PeriodTotalsProps {
  selection: ReportSelection;
  hasMethodBreakdown: boolean;
}

export function PeriodTotals({ selection, hasMethodBreakdown }: PeriodTotalsProps): ReactNode {
  const { sessions, range } = selection;
  if (sessions.length === 0) return <EmptyPeriodCard />;

  const { sessionCount, durationMinutes, personMinutes, methods } = computeReport(sessions, range);
  const countsByMethod = Object.fromEntries(
    methods.map((group) => [group.name, group.sessionCount]),
  );
  return (
    <>
      <StatCardRow>
        <StatCard label="Sessions" value={formatNumber(sessionCount)} />
        <StatCard label="Time spent" value={formatDuration(durationMinutes)} />
        {personMinutes !== durationMinutes && (
          <StatCard label="Person-hours" value={formatDuration(personMinutes)} />
        )}
      </StatCardRow>
      {hasMethodBreakdown && (
        <MethodsCard
          methodCounts={rankMethods(countsByMethod).filter(
            (methodCount) => methodCount.sessionCount > 0,
          )}
        />
      )}
    </>
  );
}
