import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import type { SheetControl } from '@/hooks/useSheetControl';
import { createSystemClock, parseTimeOfDay } from '@/lib/time/systemClock';
import { requestDueNotificationPermission } from '@/store/reminders/notificationPermission';
import { setDueNotificationTime } from '@/store/reminders/scheduleSettings.thunks';

const INITIAL_TIME = '09:00';
const SHORTCUT_TIMES = ['07:00', INITIAL_TIME, '12:00', '18:00'];

interface DueNotificationsSheetProps {
  control: SheetControl;
  /** HH:mm, or null while the due notifications are off. */
  storedTime: string | null;
}

export function DueNotificationsSheet({
  control,
  storedTime,
}: DueNotificationsSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { formatTime } = useCalendar();
  const [selectedTime, setSelectedTime] = useState(storedTime ?? INITIAL_TIME);

  const { startAction: saveTime } = useAsyncAction(async (timeOfDay: string | null) => {
    await dispatch(setDueNotificationTime(timeOfDay));
    playLightHaptic();
    control.close(() => {
      if (timeOfDay !== null) void dispatch(requestDueNotificationPermission());
    });
  });

  return (
    <Sheet title="Notification time" control={control}>
      <Text className="text-muted">
        One notification on the day that a plot is due, and one more a week later if it is still
        overdue.
      </Text>
      <View className="gap-1">
        <ChipGroup
          isCompact
          accessibilityLabel="Shortcuts"
          options={SHORTCUT_TIMES.map((value) => ({
            value,
            label: formatTime(parseTimeOfDay(value)),
          }))}
          selectedValue={selectedTime}
          onSelect={setSelectedTime}
        />
        <PickerField
          label="Notify me at"
          mode="time"
          formatValue={formatTime}
          value={parseTimeOfDay(selectedTime)}
          onChange={(value) => setSelectedTime(createSystemClock().getLocalTime(value).timeOfDay)}
        />
      </View>
      <View className="gap-2">
        <Button label="Save time" onPress={() => saveTime(selectedTime)} />
        <Button variant="secondary" label="No notifications" onPress={() => saveTime(null)} />
      </View>
    </Sheet>
  );
}
