import type { ReactNode } from 'react';
import { CoverCard } from '@/components/schedule/CoverCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { formatCount } from '@/lib/count';
import { getLastWeededStatus } from '@/lib/schedules/plotStatus';
import { selectLastWeededEntries } from '@/store/sessions/sessions.selectors';
import { CardGrid, type SearchProps } from './CardGrid';

export function WeedGrid(searchProps: SearchProps): ReactNode {
  const { today } = useCalendar();
  const entries = useAppSelector((state) => selectLastWeededEntries(state, 'weedType', today));

  return (
    <CardGrid
      {...searchProps}
      groups={entries}
      renderCard={(entry) => (
        <CoverCard
          field="weedType"
          group={entry}
          status={getLastWeededStatus(entry)}
          caption={formatCount(entry.sessions.length, 'session')}
        />
      )}
    />
  );
}
