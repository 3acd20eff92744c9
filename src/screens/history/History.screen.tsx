import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PeriodControl } from '@/components/period/PeriodControl';
import { ScheduleCard } from '@/components/schedule/ScheduleCard';
import { SectionLabel } from '@/components/SectionLabel';
import { SessionList } from '@/components/session/SessionList';
import { ReportShareButton } from '@/components/sharing/ReportShareButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useSheetControl } from '@/hooks/useSheetControl';
import { CoverLayout } from '@/layouts/Cover.layout';
import { findLatestPhoto } from '@/lib/photos/photo';
import { getAllTimeRange } from '@/lib/reports/dateRange';
import { ALL_TIME } from '@/lib/reports/period';
import { createReportSelection } from '@/lib/reports/reportSelection';
import { selectSubjectGroup } from '@/store/reports/reports.selectors';
import type { RootScreenProps } from '@/types/routes';
import { EmptyHistory } from './components/EmptyHistory';
import { HistoryActions } from './components/HistoryActions';
import { HistoryCover } from './components/HistoryCover';
import { HistoryMenu } from './components/HistoryMenu';
import { PeriodTotals } from './components/PeriodTotals';
import { PhotoTimeline } from './components/PhotoTimeline';
import { TrendCard } from './components/TrendCard';
import { RenameSheet } from './Rename.sheet';
import { renameHistoryRoutes } from './renameHistoryRoutes';

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>): ReactNode {
  const { field } = route.params;
  const calendar = useCalendar();
  const isFocused = useIsFocused();
  const [period, setPeriod] = useState(route.params.period ?? ALL_TIME);
  const renameSheet = useSheetControl();
  const storedGroup = useAppSelector((state) => selectSubjectGroup(state, route.params));
  const lastStoredGroup = useLastDefined(storedGroup);
  // A rename, here or on a screen above, changes the sessions before the name parameter.
  const group = renameSheet.isOpen || !isFocused ? lastStoredGroup : storedGroup;
  if (!group) return <EmptyHistory subject={route.params} />;

  const { name, sessions } = group;
  const coverPhoto = findLatestPhoto(sessions);
  const selection = createReportSelection(name, sessions, period, calendar);
  const overview = (
    <>
      {field === 'plot' && <ScheduleCard plot={name} />}
      <TrendCard sessions={sessions} />
      <PhotoTimeline sessions={sessions} isSinglePlot={field === 'plot'} />
      <View className="gap-2 pt-1.5">
        <SectionLabel title="Totals and sessions" />
        <PeriodControl
          period={period}
          allTimeRange={getAllTimeRange(sessions, calendar.today)}
          onChange={setPeriod}
          onSelectAllTime={() => setPeriod(ALL_TIME)}
        />
      </View>
      <PeriodTotals selection={selection} hasMethodBreakdown={field !== 'method'} />
    </>
  );

  return (
    <>
      <CoverLayout
        title={name}
        cover={<HistoryCover field={field} group={group} photo={coverPhoto} />}
        isPhotoCover={coverPhoto !== undefined}
        headerActions={
          <>
            <ReportShareButton selection={selection} />
            {field !== 'method' && (
              <HistoryMenu field={field} name={name} onRename={renameSheet.open} />
            )}
          </>
        }
        footer={<HistoryActions latestSession={sessions[0]} hasStart={field === 'plot'} />}
        renderContent={({ coverElement, scrollProps }) => (
          <SessionList
            sessions={selection.sessions}
            hiddenField={field}
            ListHeaderComponent={
              <View className="gap-2.5 pb-2.5">
                {coverElement}
                {overview}
              </View>
            }
            {...scrollProps}
          />
        )}
      />
      {renameSheet.isOpen && field !== 'method' && (
        <RenameSheet
          field={field}
          group={group}
          onRenamed={(newName) => renameHistoryRoutes(navigation, field, name, newName)}
          control={renameSheet}
        />
      )}
    </>
  );
}
