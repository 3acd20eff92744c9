import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { FieldError } from '@/components/FieldError';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import type { SheetControl } from '@/hooks/useSheetControl';
import { formatIsoDate, parseLocalDate } from '@/lib/time/dateTime';
import { setSchedulesPausedUntil } from '@/store/reminders/scheduleSettings.thunks';

const DEFAULT_PAUSE_DAYS = 14;

function listShortcuts(today: Date): ChipOption<string>[] {
  return [
    { label: '1 week', value: formatIsoDate(addDays(today, 7)) },
    { label: '2 weeks', value: formatIsoDate(addDays(today, 14)) },
    { label: '1 month', value: formatIsoDate(addMonths(today, 1)) },
    { label: '3 months', value: formatIsoDate(addMonths(today, 3)) },
  ];
}

interface PauseSchedulesSheetProps {
  control: SheetControl;
  /** The local date on which the current pause ends, or null without a pause. */
  pausedUntil: string | null;
}

export function PauseSchedulesSheet({ control, pausedUntil }: PauseSchedulesSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { today, formatDate, formatDay } = useCalendar();
  const [resumeDate, setResumeDate] = useState(
    pausedUntil ?? formatIsoDate(addDays(today, DEFAULT_PAUSE_DAYS)),
  );
  const isValid = resumeDate > formatIsoDate(today);

  const { startAction: pauseSchedules } = useAsyncAction(async () => {
    await dispatch(setSchedulesPausedUntil(resumeDate));
    playLightHaptic();
    control.close();
  });

  return (
    <Sheet title="Pause schedules" control={control}>
      <Text className="text-muted">
        No plot is due during the pause. Reminders that you set yourself still arrive.
      </Text>
      <View className="gap-1">
        <ChipGroup
          isCompact
          accessibilityLabel="Shortcuts"
          options={listShortcuts(today)}
          selectedValue={resumeDate}
          onSelect={setResumeDate}
        />
        <PickerField
          label="Resume on"
          mode="date"
          formatValue={formatDay}
          value={parseLocalDate(resumeDate)}
          onChange={(value) => setResumeDate(formatIsoDate(value))}
        />
        {!isValid && <FieldError message="Choose a date after today." />}
      </View>
      <Button
        label={`Pause until ${formatDate(parseLocalDate(resumeDate))}`}
        isDisabled={!isValid}
        onPress={pauseSchedules}
      />
    </Sheet>
  );
}
