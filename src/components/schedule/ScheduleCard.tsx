import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { usePlotEntry } from '@/hooks/usePlotEntry';
import { useSheetControl } from '@/hooks/useSheetControl';
import { suggestIntervalDays } from '@/lib/schedules/interval';
import { getIntervalDays, isArchivedPlot } from '@/lib/schedules/plotEntries';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ScheduleSheet } from './Schedule.sheet';
import { ScheduleOffer } from './ScheduleOffer';
import { ScheduleSummary } from './ScheduleSummary';
import { UnarchiveChip } from './UnarchiveChip';

/** A plot's schedule, status and Snooze, or the offer of a schedule. */
export function ScheduleCard({ plot }: { plot: string }): ReactNode {
  const { today } = useCalendar();
  const entry = usePlotEntry(plot);
  const sheet = useSheetControl();

  if (!entry) return null;
  if (isArchivedPlot(entry)) {
    return (
      <RowGroup>
        <Row glyph={Archive} tone="neutral" title="Archived" description="Until its next session">
          <UnarchiveChip plot={entry.name} />
        </Row>
      </RowGroup>
    );
  }
  return (
    <>
      {getIntervalDays(entry) === null ? (
        <ScheduleOffer
          suggestedDays={suggestIntervalDays(entry.sessions, today)}
          onPress={sheet.open}
        />
      ) : (
        <ScheduleSummary entry={entry} onEdit={sheet.open} />
      )}
      {sheet.isOpen && <ScheduleSheet entry={entry} control={sheet} />}
    </>
  );
}
