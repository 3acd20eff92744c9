import type { ReactNode } from 'react';
import { useCalendar } from '@/hooks/useCalendar';
import { usePlotEntry } from '@/hooks/usePlotEntry';
import { useSheetControl } from '@/hooks/useSheetControl';
import { suggestIntervalDays } from '@/lib/schedules/interval';
import { getIntervalDays, isArchivedPlot } from '@/lib/schedules/plotEntries';
import { ScheduleSheet } from './Schedule.sheet';
import { ScheduleOffer } from './ScheduleOffer';

/** One row that offers the learned interval. Renders nothing when there is none to offer. */
export function ScheduleSuggestion({ plot }: { plot: string }): ReactNode {
  const { today } = useCalendar();
  const entry = usePlotEntry(plot);
  const sheet = useSheetControl();

  if (!entry) return null;
  const isUnscheduled = getIntervalDays(entry) === null && !isArchivedPlot(entry);
  const suggestedDays = isUnscheduled ? suggestIntervalDays(entry.sessions, today) : null;

  return (
    <>
      {suggestedDays !== null && (
        <ScheduleOffer suggestedDays={suggestedDays} onPress={sheet.open} />
      )}
      {sheet.isOpen && <ScheduleSheet entry={entry} control={sheet} />}
    </>
  );
}
