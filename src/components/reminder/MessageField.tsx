import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DEFAULT_REMINDER_MESSAGE, type ReminderFields } from '@/lib/reminders/reminder';
import { TextField } from '../TextField';

/** The field starts one line high, and grows with its text. */
const INPUT_STYLE = { minHeight: 48 };

export function MessageField({ control }: { control: Control<ReminderFields> }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'message' });

  return (
    <TextField
      ref={ref}
      multiline
      label="Message"
      hint="Optional"
      variant="secondary"
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      style={INPUT_STYLE}
      placeholder={DEFAULT_REMINDER_MESSAGE}
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}
