import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import { useCalendar } from '@/hooks/useCalendar';
import { formatFireAt, MAX_UPCOMING_REMINDERS } from '@/lib/reminders/reminder';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Sheet } from '../Sheet';
import { showSuccessToast } from '../Toast';
import { FireAtField } from './FireAtField';
import { MessageField } from './MessageField';
import { useReminderForm } from './useReminderForm';

const LIMIT_MESSAGE = `You can have up to ${MAX_UPCOMING_REMINDERS} reminders. Delete one in Settings to add another.`;
const PERMISSION_MESSAGE =
  "Notifications are off, so this reminder wasn't saved. Allow notifications for Tilth in your phone's Settings, then save it again.";

interface AddReminderSheetProps {
  initialMessage?: string;
  onDismissed: () => void;
}

export function AddReminderSheet({
  initialMessage = '',
  onDismissed,
}: AddReminderSheetProps): ReactNode {
  const calendar = useCalendar();
  const openAppSettings = useAppSettingsLink();
  const { control, isSaving, saveResult, getFireAt, submitForm } = useReminderForm(initialMessage);
  const message = useWatch({ control, name: 'message' });
  const isSaved = saveResult === 'added';

  function handleDismissed(): void {
    onDismissed();
    if (isSaved) showSuccessToast(`Reminder set: ${formatFireAt(getFireAt(), calendar)}`);
  }

  return (
    <Sheet
      title="Add reminder"
      hasUnsavedText={message !== initialMessage}
      shouldDismiss={isSaved}
      onDismissed={handleDismissed}
    >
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
