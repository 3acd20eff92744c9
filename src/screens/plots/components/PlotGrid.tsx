import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { PauseNotice } from '@/components/schedule/PauseNotice';
import { PlotCard } from '@/components/schedule/PlotCard';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { formatCount } from '@/lib/count';
import { getIntervalDays, type PlotEntry } from '@/lib/schedules/plotEntries';
import {
  selectArchivedPlotEntries,
  selectPlotEntries,
} from '@/store/schedules/schedules.selectors';
import type { RootNavigation } from '@/types/routes';
import { CardGrid, type SearchProps } from './CardGrid';

function renderHeader(entries: readonly PlotEntry[]): ReactNode {
  if (entries.some(({ isPaused }) => isPaused)) return <PauseNotice />;
  if (entries.some((entry) => getIntervalDays(entry) !== null)) return null;
  return (
    <Text className="px-1.5 text-md text-muted">
      {entries.length === 0
        ? 'All your plots are archived.'
        : 'Open a plot to set how often it needs weeding.'}
    </Text>
  );
}

/** A search also lists the archived plots, after the others. */
export function PlotGrid(searchProps: SearchProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { today } = useCalendar();
  const entries = useAppSelector((state) => selectPlotEntries(state, today));
  const archivedEntries = useAppSelector((state) => selectArchivedPlotEntries(state, today));
  const isSearching = searchProps.query !== '';
  const archiveLink = archivedEntries.length > 0 && (
    <RowGroup>
      <ButtonRow
        glyph={Archive}
        tone="neutral"
        title="Archived plots"
        description={formatCount(archivedEntries.length, 'plot')}
        onPress={() => navigation.navigate('ArchivedPlots')}
      />
    </RowGroup>
  );

  return (
    <CardGrid
      {...searchProps}
      groups={isSearching ? [...entries, ...archivedEntries] : entries}
      renderCard={(entry) => <PlotCard entry={entry} />}
      header={!isSearching && renderHeader(entries)}
      footer={!isSearching && archiveLink}
    />
  );
}
