import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { RecyclerList } from '@/components/RecyclerList';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { useContentStyle } from '@/hooks/useContentStyle';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { StackHeader } from '@/layouts/StackHeader';
import { selectArchivedPlotEntries } from '@/store/schedules/schedules.selectors';
import { ArchivedPlotRow } from './components/ArchivedPlotRow';

export function ArchivedPlotsScreen(): ReactNode {
  const contentStyle = useContentStyle();
  const { today } = useCalendar();
  const entries = useAppSelector((state) => selectArchivedPlotEntries(state, today));

  return (
    <ScreenLayout header={<StackHeader title="Archived plots" />}>
      {entries.length === 0 ? (
        <ScrollContent>
          <EmptyState
            glyph={Archive}
            title="No archived plots"
            description="When you stop weeding a plot, archive it from its history."
          />
        </ScrollContent>
      ) : (
        <RecyclerList
          data={entries}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => <ArchivedPlotRow entry={item} />}
          ListHeaderComponent={
            <Text className="px-1.5 pt-1 pb-3 text-md text-muted">
              These plots are hidden from Due next, Last weeded and suggestions. Their sessions
              still count, and a new one brings the plot back.
            </Text>
          }
          contentContainerStyle={contentStyle}
        />
      )}
    </ScreenLayout>
  );
}
