import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardHeading } from '@/components/stats/CardHeading';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { formatCount, formatNumber } from '@/lib/count';
import {
  computeTrend,
  MEAN_POINT_COUNT,
  MIN_CHANGE_POINT_COUNT,
  type Trend,
} from '@/lib/reports/trend';
import type { Session } from '@/lib/sessions/session';
import { TrendChart } from './TrendChart';

function TrendSentence({ trend }: { trend: Trend }): ReactNode {
  const { change, points, hasSeveralPeople } = trend;
  if (!change) {
    const missingCount = MIN_CHANGE_POINT_COUNT - points.length;
    const noun = points.length === 0 ? 'timed session' : 'more timed session';
    return <Text variant="caption">{`Log ${formatCount(missingCount, noun)} to see a trend`}</Text>;
  }

  const unit = hasSeveralPeople ? 'person-min' : 'min';
  const previousText = `${formatNumber(change.previousMeanMinutes)} ${unit}`;
  return (
    <Text variant="caption">
      {`The last ${MEAN_POINT_COUNT} averaged `}
      <Text className="font-semibold text-sm text-accent">
        {`${formatNumber(change.recentMeanMinutes)} ${unit}`}
      </Text>
      {change.direction === 'same'
        ? `, about the same as the ${MEAN_POINT_COUNT} before (${previousText})`
        : `, ${change.direction} from ${previousText}`}
    </Text>
  );
}

export function TrendCard({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const { today } = useCalendar();
  const trend = computeTrend(sessions, today);

  return (
    <Card className="gap-2.5 px-0">
      <View className="px-4">
        <CardHeading title="Minutes per session" />
        <TrendSentence trend={trend} />
      </View>
      {trend.points.length > 0 && (
        <TrendChart
          points={trend.points}
          unit={trend.hasSeveralPeople ? 'person-minute' : 'minute'}
        />
      )}
      {trend.hasSeveralPeople && (
        <Text variant="caption" className="px-4">
          In person-minutes: minutes × people
        </Text>
      )}
    </Card>
  );
}
