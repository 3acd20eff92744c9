import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { showSuccessToast } from '@/feedback/toast';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import { useCalendar } from '@/hooks/useCalendar';
import type { SheetControl } from '@/hooks/useSheetControl';
import { formatFireAt, REMINDER_LIMIT_MESSAGE, type Reminder } from '@/lib/reminders/reminder';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Sheet } from '../Sheet';
import { FireAtField } from './FireAtField';
import { MessageField } from './MessageField';
import { useReminderForm } from './useReminderForm';

const PERMISSION_MESSAGE =
  "Notifications are off, so this reminder wasn't saved. Allow notifications for Tilth in your phone's Settings, then save it again.";

export interface ReminderSheetProps {
  control: SheetControl;
  /** The reminder to edit. */
  reminder?: Reminder;
  initialMessage?: string;
  /** Adds a Delete button, and runs after the sheet has closed. */
  onDelete?: () => void;
}

export function ReminderFormSheet({
  control: sheet,
  reminder,
  initialMessage = '',
  onDelete,
}: ReminderSheetProps): ReactNode {
  const calendar = useCalendar();
  const openAppSettings = useAppSettingsLink();
  const initialValues = reminder ?? { message: initialMessage };
  const { control, isSaving, saveResult, submitForm } = useReminderForm(initialValues, (fireAt) =>
    sheet.close(() => showSuccessToast(`Reminder set: ${formatFireAt(fireAt, calendar)}`)),
  );
  const message = useWatch({ control, name: 'message' });

  return (
    <Sheet
      title={reminder ? 'Edit reminder' : 'Add reminder'}
      hasUnsavedText={message !== initialValues.message}
      control={sheet}
    >
      <FireAtField control={control} />
      <MessageField control={control} />
      {saveResult === 'limit_reached' && <FieldError message={REMINDER_LIMIT_MESSAGE} />}
      {saveResult === 'permission_denied' && <FieldError message={PERMISSION_MESSAGE} />}
      <View className="gap-2">
        {saveResult === 'permission_denied' && (
          <Button variant="secondary" label="Open Settings" onPress={openAppSettings} />
        )}
        <Button label="Save reminder" isDisabled={isSaving} onPress={submitForm} />
        {onDelete && (
          <Button
            variant="dangerText"
            label="Delete reminder"
            isDisabled={isSaving}
            onPress={() => sheet.close(onDelete)}
          />
        )}
      </View>
    </Sheet>
  );
}
