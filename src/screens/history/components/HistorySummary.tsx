import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { MethodsCard } from '@/components/stats/MethodsCard';
import { StatCard, StatCardRow } from '@/components/stats/StatCard';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatNumber } from '@/lib/count';
import type { Period } from '@/lib/reports/period';
import { computeStats } from '@/lib/reports/stats';
import { countDaysSinceLastSession, formatDaysAgo } from '@/lib/schedules/lastWeeded';
import { formatDuration } from '@/lib/sessions/duration';
import type { NameGroup } from '@/lib/sessions/nameGroups';
import type { Session } from '@/lib/sessions/session';

const PERIOD_OPTIONS: ChipOption<Period>[] = [
  { value: 'this_month', label: 'This month' },
  { value: 'last_month', label: 'Last month' },
  { value: 'this_year', label: 'This year' },
  { value: 'all_time', label: 'All time' },
];

interface HistorySummaryProps {
  group: NameGroup;
  period: Period;
  periodSessions: readonly Session[];
  onPeriodChange: (period: Period) => void;
}

export function HistorySummary({
  group,
  period,
  periodSessions,
  onPeriodChange,
}: HistorySummaryProps): ReactNode {
  const { today } = useCalendar();
  const isNarrow = useIsNarrowLayout();
  const stats = computeStats(periodSessions, today);

  return (
    <View className="gap-2.5 pb-2.5">
      <View className="gap-1 rounded-3xl bg-highlight p-4.5">
        <Text role="heading" variant="title" className="text-highlight-foreground">
          {group.name}
        </Text>
        <Text variant="label" className="text-highlight-accent">
          Last weeded: {formatDaysAgo(countDaysSinceLastSession(group.sessions, today))}
        </Text>
      </View>
      <ChipGroup
        isCompact
        chipClassName={isNarrow ? 'min-w-[47%]' : undefined}
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        selectedValue={period}
        onSelect={onPeriodChange}
      />
      <StatCardRow>
        <StatCard label="Sessions" value={formatNumber(stats.totalSessionCount)} />
        <StatCard label="Time spent" value={formatDuration(stats.totalDurationMinutes)} />
      </StatCardRow>
      {stats.totalSessionCount === 0 ? (
        <Text className="p-6 text-center text-muted">No sessions in this period.</Text>
      ) : (
        <MethodsCard
          methodCounts={stats.methodCounts.filter(({ sessionCount }) => sessionCount > 0)}
        />
      )}
    </View>
  );
}
