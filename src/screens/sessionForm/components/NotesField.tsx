import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '@/components/TextField';
import type { SessionFields } from '@/lib/sessions/session';

export function NotesField({ control }: { control: Control<SessionFields> }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'notes' });

  return (
    <TextField
      ref={ref}
      multiline
      label="Notes"
      placeholder="Anything to remember next time?"
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}
