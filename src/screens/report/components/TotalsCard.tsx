import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatCount, formatNumber } from '@/lib/count';
import { preventLineBreaks } from '@/lib/lineBreaks';
import { countSessionsAfterToday, type DateRange } from '@/lib/reports/dateRange';
import type { Report } from '@/lib/reports/report';
import { compareWithPreviousYear, formatYearComparison } from '@/lib/reports/yearComparison';
import { formatDuration } from '@/lib/sessions/duration';
import type { Session } from '@/lib/sessions/session';

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" className="text-highlight-foreground opacity-80">
      {text}
    </Text>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="summary" aria-label={`${label}: ${value}`} className="shrink grow">
      <Text variant="subheading" className="text-highlight-foreground">
        {value}
      </Text>
      <Caption text={label} />
    </View>
  );
}

function formatTotals({ durationMinutes, sessionCount, plots }: Report): string {
  return [
    formatDuration(durationMinutes),
    formatCount(sessionCount, 'session'),
    formatCount(plots.length, 'plot'),
  ]
    .map(preventLineBreaks)
    .join(' · ');
}

interface TotalsCardProps {
  report: Report;
  /** Every session, including those outside range. */
  sessions: readonly Session[];
  range: DateRange;
}

export function TotalsCard({ report, sessions, range }: TotalsCardProps): ReactNode {
  const { today } = useCalendar();
  const isNarrow = useIsNarrowLayout();
  const comparison = compareWithPreviousYear(sessions, range, today);
  const futureSessionCount = countSessionsAfterToday(sessions, range, today);
  const durationText = formatDuration(report.durationMinutes);

  return (
    <View className="gap-3 rounded-3xl bg-highlight p-4.5">
      <View>
        <View accessible role="summary" aria-label={`Time spent: ${durationText}`}>
          <Text
            variant="title"
            className={cn('text-highlight-foreground', !isNarrow && 'text-4xl')}
          >
            {durationText}
          </Text>
        </View>
        {comparison ? (
          <Text className="font-semibold text-sm text-highlight-accent">
            {formatYearComparison(comparison)}
          </Text>
        ) : (
          <Caption text="Time spent" />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Figure label="Sessions" value={formatNumber(report.sessionCount)} />
        <Figure label="Plots" value={formatNumber(report.plots.length)} />
        {report.personMinutes !== report.durationMinutes && (
          <Figure label="Person-hours" value={formatDuration(report.personMinutes)} />
        )}
      </View>
      {(comparison !== null || futureSessionCount > 0) && (
        <View className="gap-1 border-t border-highlight-foreground/20 pt-2.5">
          {futureSessionCount > 0 && (
            <Caption
              text={`The totals include ${formatCount(futureSessionCount, 'session')} dated after today.`}
            />
          )}
          {comparison && (
            <Caption text={`A year earlier: ${formatTotals(comparison.previousReport)}`} />
          )}
        </View>
      )}
    </View>
  );
}
