import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyPeriodCard } from '@/components/period/EmptyPeriodCard';
import { PeriodControl } from '@/components/period/PeriodControl';
import { RecyclerList } from '@/components/RecyclerList';
import { ReportShareActions } from '@/components/sharing/ReportShareActions';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { useContentStyle } from '@/hooks/useContentStyle';
import { ActionBar } from '@/layouts/ActionBar';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { StackHeader } from '@/layouts/StackHeader';
import { getAllTimeRange } from '@/lib/reports/dateRange';
import type { HistorySubject } from '@/lib/reports/historySubject';
import { getCalendarPeriod } from '@/lib/reports/period';
import { computeReport, getRanking } from '@/lib/reports/report';
import { createReportSelection } from '@/lib/reports/reportSelection';
import { selectSessions } from '@/store/sessions/sessions.selectors';
import type { RootScreenProps } from '@/types/routes';
import { RankingHeader } from './components/RankingHeader';
import { RankingRow } from './components/RankingRow';
import { TotalsCard } from './components/TotalsCard';

export function ReportScreen({ navigation }: RootScreenProps<'Report'>): ReactNode {
  const calendar = useCalendar();
  const contentStyle = useContentStyle();
  const sessions = useAppSelector(selectSessions);
  const [period, setPeriod] = useState(getCalendarPeriod('month', calendar.today));
  const [rankingField, setRankingField] = useState<HistorySubject['field']>('plot');
  const report = computeReport(sessions, period);
  const ranking = getRanking(report, rankingField);
  const maxDurationMinutes = ranking[0]?.totals.durationMinutes ?? 0;

  return (
    <ScreenLayout
      header={<StackHeader title="Report" />}
      footer={
        <ActionBar>
          <ReportShareActions selection={createReportSelection(null, sessions, period, calendar)} />
        </ActionBar>
      }
    >
      <RecyclerList
        data={ranking}
        keyExtractor={({ subject }) => `${subject.field}:${subject.name}`}
        renderItem={({ item, index }) => (
          <RankingRow
            entry={item}
            maxDurationMinutes={maxDurationMinutes}
            isLast={index === ranking.length - 1}
            onPress={() => navigation.navigate('History', { ...item.subject, period })}
          />
        )}
        ListHeaderComponent={
          <View className="gap-2.5">
            <PeriodControl
              period={period}
              allTimeRange={getAllTimeRange(sessions, calendar.today)}
              onChange={setPeriod}
            />
            <TotalsCard report={report} sessions={sessions} range={period} />
            {report.sessionCount === 0 ? (
              <EmptyPeriodCard />
            ) : (
              <RankingHeader report={report} field={rankingField} onSelect={setRankingField} />
            )}
          </View>
        }
        contentContainerStyle={contentStyle}
      />
    </ScreenLayout>
  );
}
