import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { MethodsCard } from '@/components/stats/MethodsCard';
import { StatCard, StatCardRow } from '@/components/stats/StatCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { TabTitle } from '@/layouts/TabTitle';
import { formatNumber } from '@/lib/count';
import { formatDuration } from '@/lib/sessions/duration';
import { selectStats } from '@/store/sessions/sessions.selectors';
import type { TabScreenProps } from '@/types/routes';
import { ActivityCard } from './components/ActivityCard';
import { LastWeededCard } from './components/LastWeededCard';
import { ReportCard } from './components/ReportCard';
import { StatsEmptyCard } from './components/StatsEmptyCard';

export function StatsScreen({ navigation }: TabScreenProps<'Stats'>): ReactNode {
  const { today } = useCalendar();
  const stats = useAppSelector((state) => selectStats(state, today));
  const hasSessions = stats.totalSessionCount > 0;

  return (
    <ScreenLayout header={<TabTitle title="Stats" />}>
      <ScrollContent>
        <StatCardRow>
          <StatCard
            className="min-w-[47%]"
            glyph={Sprout}
            label="Total sessions"
            value={formatNumber(stats.totalSessionCount)}
          />
          <StatCard
            className="min-w-[47%]"
            glyph={CalendarDays}
            label="This month"
            value={formatNumber(stats.currentMonthSessionCount)}
          />
          <StatCard
            glyph={Timer}
            label="Total time spent"
            value={formatDuration(stats.totalDurationMinutes)}
          />
        </StatCardRow>
        {hasSessions ? (
          <ReportCard onPress={() => navigation.navigate('Report')} />
        ) : (
          <StatsEmptyCard />
        )}
        <ActivityCard monthlyCounts={stats.monthlyCounts} />
        {hasSessions && (
          <MethodsCard
            methodCounts={stats.methodCounts}
            onMethodPress={(name) => navigation.navigate('History', { field: 'method', name })}
          />
        )}
        {hasSessions && <LastWeededCard />}
      </ScrollContent>
    </ScreenLayout>
  );
}
