import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import type { SheetControl } from '@/hooks/useSheetControl';
import { useUndoToast } from '@/hooks/useUndoToast';
import type { PlotEntry } from '@/lib/schedules/plotEntries';
import { getSnoozeOptions, isSnoozedPlot, type SnoozeOption } from '@/lib/schedules/snooze';
import { parseLocalDate } from '@/lib/time/dateTime';
import { snoozePlot } from '@/store/schedules/schedules.thunks';
import { Button } from '../Button';
import type { Glyph } from '../Icon';
import { ButtonRow } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

const OPTION_ROWS: Record<SnoozeOption['dayCount'], { glyph: Glyph; title: string }> = {
  1: { glyph: Sunrise, title: 'Until tomorrow' },
  3: { glyph: CalendarRange, title: 'For 3 days' },
  7: { glyph: CalendarDays, title: 'For a week' },
};

interface SnoozeSheetProps {
  entry: PlotEntry;
  control: SheetControl;
}

export function SnoozeSheet({ entry, control: sheet }: SnoozeSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { today, formatDate } = useCalendar();
  const showUndoToast = useUndoToast();
  // The initial value keeps the sheet's height constant during its dismissal.
  const [wasSnoozed] = useState(isSnoozedPlot(entry));

  const { startAction: saveSnooze } = useAsyncAction(async (snoozedUntil: string | null) => {
    const previousSnoozedUntil = entry.schedule?.snoozedUntil ?? null;
    const message =
      snoozedUntil === null
        ? 'Snooze cancelled'
        : `Snoozed until ${formatDate(parseLocalDate(snoozedUntil))}`;
    await dispatch(snoozePlot(entry.name, snoozedUntil));
    sheet.close(() =>
      showUndoToast(message, () => dispatch(snoozePlot(entry.name, previousSnoozedUntil))),
    );
  });

  return (
    <Sheet title={`Snooze ${entry.name}`} control={sheet}>
      <View className="-mx-4">
        <RowGroup>
          {getSnoozeOptions(entry, today).map(({ dayCount, snoozedUntil }) => (
            <ButtonRow
              key={dayCount}
              {...OPTION_ROWS[dayCount]}
              description={`Due ${formatDate(parseLocalDate(snoozedUntil))}`}
              onPress={() => saveSnooze(snoozedUntil)}
            />
          ))}
        </RowGroup>
      </View>
      {wasSnoozed && (
        <Button variant="secondary" label="Cancel snooze" onPress={() => saveSnooze(null)} />
      )}
    </Sheet>
  );
}
