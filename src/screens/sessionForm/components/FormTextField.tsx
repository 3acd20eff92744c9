import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/TextField';
import type { HerbicideField, NameField, SessionFields } from '@/lib/sessions/session';

interface FormTextFieldProps extends TextFieldProps {
  control: Control<SessionFields>;
  name: NameField | HerbicideField | 'notes';
}

/** Binds a TextField to the form. onChangeText replaces the default change handler. */
export function FormTextField({ control, name, ...props }: FormTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
