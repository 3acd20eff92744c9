import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { showSuccessToast } from '@/feedback/toast';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import { useCalendar } from '@/hooks/useCalendar';
import type { SheetControl } from '@/hooks/useSheetControl';
import { formatFireAt, MAX_UPCOMING_REMINDERS } from '@/lib/reminders/reminder';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Sheet } from '../Sheet';
import { FireAtField } from './FireAtField';
import { MessageField } from './MessageField';
import { useReminderForm } from './useReminderForm';

const LIMIT_MESSAGE = `You can have up to ${MAX_UPCOMING_REMINDERS} reminders. Delete one in Settings to add another.`;
const PERMISSION_MESSAGE =
  "Notifications are off, so this reminder wasn't saved. Allow notifications for Tilth in your phone's Settings, then save it again.";

interface AddReminderSheetProps {
  initialMessage?: string;
  control: SheetControl;
}

export function AddReminderSheet({
  initialMessage = '',
  control: sheet,
}: AddReminderSheetProps): ReactNode {
  const calendar = useCalendar();
  const openAppSettings = useAppSettingsLink();
  const { control, isSaving, saveResult, submitForm } = useReminderForm(initialMessage, (fireAt) =>
    sheet.close(() => showSuccessToast(`Reminder set: ${formatFireAt(fireAt, calendar)}`)),
  );
  const message = useWatch({ control, name: 'message' });

  return (
    <Sheet title="Add reminder" hasUnsavedText={message !== initialMessage} control={sheet}>
      <FireAtField control={control} />
      <MessageField control={control} />
      {saveResult === 'limit_reached' && <FieldError message={LIMIT_MESSAGE} />}
      {saveResult === 'permission_denied' && <FieldError message={PERMISSION_MESSAGE} />}
      <View className="gap-2">
        {saveResult === 'permission_denied' && (
          <Button variant="secondary" label="Open Settings" onPress={openAppSettings} />
        )}
        <Button label="Save reminder" isDisabled={isSaving} onPress={submitForm} />
      </View>
    </Sheet>
  );
}
