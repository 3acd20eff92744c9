import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { playLightHaptic } from '@/feedback/haptics';
import { showSuccessToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import type { SheetControl } from '@/hooks/useSheetControl';
import {
  formatInterval,
  formatSuggestion,
  getPresetIntervals,
  suggestIntervalDays,
} from '@/lib/schedules/interval';
import { getIntervalDays, type PlotEntry } from '@/lib/schedules/plotEntries';
import {
  intervalDaysSchema,
  MAX_INTERVAL_DAYS,
  MIN_INTERVAL_DAYS,
} from '@/lib/schedules/plotSchedule';
import { requestDueNotificationPermission } from '@/store/reminders/notificationPermission';
import { setPlotInterval } from '@/store/schedules/schedules.thunks';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { NextRoundRow } from './NextRoundRow';

const DEFAULT_INTERVAL_DAYS = 14;
const SAVED_MESSAGES = {
  granted: 'Schedule saved',
  denied: 'Schedule saved. Notifications are off, so look for due plots on Records.',
};

interface ScheduleSheetProps {
  entry: PlotEntry;
  control: SheetControl;
}

export function ScheduleSheet({ entry, control: sheet }: ScheduleSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { today } = useCalendar();
  const suggestedDays = suggestIntervalDays(entry.sessions, today);
  const [initialDays] = useState(getIntervalDays(entry));
  const [intervalDays, setIntervalDays] = useState(
    initialDays ?? suggestedDays ?? DEFAULT_INTERVAL_DAYS,
  );
  const { error } = intervalDaysSchema.safeParse(intervalDays);

  async function requestPermission(): Promise<void> {
    const permission = await dispatch(requestDueNotificationPermission());
    showSuccessToast(SAVED_MESSAGES[permission]);
  }

  const { startAction: saveSchedule } = useAsyncAction(async () => {
    await dispatch(setPlotInterval(entry.name, intervalDays));
    playLightHaptic();
    sheet.close(() => void requestPermission());
  });

  const { startAction: removeSchedule } = useAsyncAction(async () => {
    await dispatch(setPlotInterval(entry.name, null));
    sheet.close(() => showSuccessToast('Schedule removed'));
  });

  return (
    <Sheet title={`How often for ${entry.name}?`} control={sheet}>
      <View className="gap-2">
        {suggestedDays !== null && (
          <View className="flex-row items-center gap-3 rounded-2xl bg-accent/12 px-3.5 py-3">
            <Icon glyph={Sprout} color="accent" />
            <Text className="flex-1 font-medium text-md text-accent">
              {formatSuggestion(suggestedDays)}
            </Text>
          </View>
        )}
        <ChipGroup
          isCompact
          accessibilityLabel="How often"
          options={getPresetIntervals(suggestedDays).map((value) => ({
            value,
            label: formatInterval(value),
          }))}
          selectedValue={intervalDays}
          onSelect={setIntervalDays}
        />
      </View>
      <Stepper
        label="Days between rounds"
        value={intervalDays}
        minValue={MIN_INTERVAL_DAYS}
        maxValue={MAX_INTERVAL_DAYS}
        errorMessage={error?.issues[0]?.message}
        onChange={setIntervalDays}
      />
      <NextRoundRow entry={entry} intervalDays={error ? null : intervalDays} />
      <View className="gap-2">
        <Button label="Save schedule" isDisabled={error !== undefined} onPress={saveSchedule} />
        <Button
          variant="secondary"
          label="No schedule"
          onPress={initialDays === null ? sheet.close : removeSchedule}
        />
      </View>
    </Sheet>
  );
}
