import { Card } from 'heroui-native/card';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardHeading } from '@/components/stats/CardHeading';
import { VerticalBar } from '@/components/stats/VerticalBar';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { formatCount } from '@/lib/count';
import type { MonthlyCount } from '@/lib/reports/stats';

const MAX_BAR_HEIGHT = 112;

interface MonthBarProps extends MonthlyCount {
  maxSessionCount: number;
  isCurrentMonth: boolean;
}

function MonthBar({
  monthStart,
  sessionCount,
  maxSessionCount,
  isCurrentMonth,
}: MonthBarProps): ReactNode {
  const { formatMonth, formatShortMonth } = useCalendar();

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(monthStart)}: ${formatCount(sessionCount, 'session')}`}
      className="flex-1 gap-1.5"
    >
      <VerticalBar
        testID="month-bar"
        value={sessionCount}
        maxValue={maxSessionCount}
        maxHeight={MAX_BAR_HEIGHT}
        isHighlighted={isCurrentMonth}
      />
      <Text
        variant="caption"
        adjustsFontSizeToFit
        numberOfLines={1}
        className={cn('text-center', isCurrentMonth && 'font-semibold text-foreground')}
      >
        {formatShortMonth(monthStart)}
      </Text>
    </View>
  );
}

export function ActivityCard({ monthlyCounts }: { monthlyCounts: MonthlyCount[] }): ReactNode {
  const maxSessionCount = Math.max(...monthlyCounts.map(({ sessionCount }) => sessionCount));

  return (
    <Card className="gap-3">
      <CardHeading title="Activity" subtitle="Sessions in the last six months" />
      <View className="flex-row items-end gap-3">
        {monthlyCounts.map((monthlyCount, monthIndex) => (
          <MonthBar
            key={monthlyCount.monthStart.getTime()}
            maxSessionCount={maxSessionCount}
            isCurrentMonth={monthIndex === monthlyCounts.length - 1}
            {...monthlyCount}
          />
        ))}
      </View>
    </Card>
  );
}
