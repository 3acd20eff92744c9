import { Card } from 'heroui-native/card';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { AnimatedRect } from '@/components/stats/AnimatedRect';
import { CardHeading } from '@/components/stats/CardHeading';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useColor } from '@/hooks/useColor';
import { useGrowthProgress } from '@/hooks/useGrowthProgress';
import { formatCount, formatNumber } from '@/lib/count';
import type { MonthlyCount } from '@/lib/reports/stats';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 10;
const PAST_MONTH_OPACITY = 0.4;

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
  const color = useColor('accent');
  const progress = useGrowthProgress();
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * sessionCount) / maxSessionCount);
  const animatedProps = useAnimatedProps(() => ({
    y: height * (1 - progress.get()),
    height: height * progress.get(),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(monthStart)}: ${formatCount(sessionCount, 'session')}`}
      className="flex-1 gap-1.5"
    >
      <Text adjustsFontSizeToFit numberOfLines={1} className="text-center font-semibold text-sm">
        {formatNumber(sessionCount)}
      </Text>
      <Svg testID="month-bar" width="100%" height={height}>
        <AnimatedRect
          animatedProps={animatedProps}
          width="100%"
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={color}
          opacity={isCurrentMonth ? 1 : PAST_MONTH_OPACITY}
        />
      </Svg>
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
  const maxSessionCount = Math.max(1, ...monthlyCounts.map(({ sessionCount }) => sessionCount));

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
