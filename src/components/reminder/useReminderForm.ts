import { zodResolver } from '@hookform/resolvers/zod';
import { isFuture } from 'date-fns/isFuture';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { playLightHaptic } from '@/feedback/haptics';
import { showErrorToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import {
  getShortcutFireAt,
  PAST_TIME_MESSAGE,
  reminderFieldsSchema,
  type Reminder,
  type ReminderFields,
} from '@/lib/reminders/reminder';
import { addReminder, type AddReminderResult } from '@/store/reminders/reminders.thunks';

const DEFAULT_DELAY_DAYS = 14;

interface ReminderForm {
  control: Control<ReminderFields>;
  isSaving: boolean;
  /** The result of the latest save. */
  saveResult: AddReminderResult | null;
  submitForm: () => void;
}

/** With an id, saving replaces that reminder. A missing or past fireAt gets the default. */
export function useReminderForm(
  { id, fireAt, message }: Partial<Reminder> & Pick<Reminder, 'message'>,
  onSaved: (fireAt: string) => void,
): ReminderForm {
  const dispatch = useAppDispatch();
  const { today } = useCalendar();
  const [saveResult, setSaveResult] = useState<AddReminderResult | null>(null);
  const { control, handleSubmit, setError } = useForm<ReminderFields>({
    resolver: zodResolver(reminderFieldsSchema),
    defaultValues: {
      fireAt: fireAt && isFuture(fireAt) ? fireAt : getShortcutFireAt(today, DEFAULT_DELAY_DAYS),
      message,
    },
  });

  const { startAction: saveFields, isPending } = useAsyncAction(async (fields: ReminderFields) => {
    Keyboard.dismiss();
    setSaveResult(null);
    const result = await dispatch(addReminder(fields, id));
    setSaveResult(result);
    if (result === 'added') {
      playLightHaptic();
      onSaved(fields.fireAt);
    }
    if (result === 'past_time') setError('fireAt', { message: PAST_TIME_MESSAGE });
    if (result === 'scheduling_failed') showErrorToast("Couldn't set the reminder. Try again.");
  });
  const isSaving = isPending || saveResult === 'added';
  const validateAndSave = handleSubmit((fields) => saveFields(fields));

  return {
    control,
    isSaving,
    saveResult,
    submitForm: () => void validateAndSave(),
  };
}
