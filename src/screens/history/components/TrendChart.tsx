import { useNavigation } from '@react-navigation/native';
import { isSameYear } from 'date-fns/isSameYear';
import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Pressable } from '@/components/Pressable';
import { VerticalBar } from '@/components/stats/VerticalBar';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { PAGE_PADDING } from '@/hooks/useContentStyle';
import { formatCount } from '@/lib/count';
import { MEAN_POINT_COUNT, type TrendPoint } from '@/lib/reports/trend';
import { CHART_EDGE_PADDING, getTrendColumns } from '@/lib/reports/trendColumns';
import type { RootNavigation } from '@/types/routes';
import { EdgeFade } from './EdgeFade';

const MAX_BAR_HEIGHT = 88;

/** The day above the month, or the month above the year for a session in an earlier year. */
function DateLabel({ startAt }: { startAt: string }): ReactNode {
  const { today, formatShortMonth } = useCalendar();
  const date = new Date(startAt);
  const monthText = formatShortMonth(date);
  const lines = isSameYear(date, today)
    ? [date.getDate(), monthText]
    : [monthText, date.getFullYear()];

  return (
    <Text variant="caption" numberOfLines={2} className="text-center text-xs">
      {lines.join('\n')}
    </Text>
  );
}

interface TrendChartProps {
  points: TrendPoint[];
  unit: 'minute' | 'person-minute';
}

/** Each bar is a button. When they do not fit, the chart scrolls and starts at the latest. */
export function TrendChart({ points, unit }: TrendChartProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { formatDate } = useCalendar();
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const chartWidth = width - 2 * PAGE_PADDING;
  const { columnWidth, placeholderCount } = getTrendColumns(points.length, chartWidth, fontScale);
  const maxMinutes = Math.max(...points.map(({ personMinutes }) => personMinutes));

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: CHART_EDGE_PADDING }}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {points.map(({ session, personMinutes }, index) => (
          <Pressable
            key={session.id}
            role="button"
            aria-label={`${formatDate(session.startAt)}: ${formatCount(personMinutes, unit)}`}
            className="justify-end gap-1.5 px-1 active:opacity-60"
            style={{ width: columnWidth }}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
          >
            <VerticalBar
              value={personMinutes}
              maxValue={maxMinutes}
              maxHeight={MAX_BAR_HEIGHT}
              isHighlighted={index >= points.length - MEAN_POINT_COUNT}
            />
            <DateLabel startAt={session.startAt} />
          </Pressable>
        ))}
        {Array.from({ length: placeholderCount }, (_, index) => (
          <View key={index} className="px-1 pt-6" style={{ width: columnWidth }}>
            <View
              className="rounded-[10px] border border-dashed border-muted/40"
              style={{ height: MAX_BAR_HEIGHT }}
            />
          </View>
        ))}
      </ScrollView>
      <EdgeFade edge="left" />
      <EdgeFade edge="right" />
    </View>
  );
}
