import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getFormSchema, normalizeFormFields } from '@/lib/sessions/formFields';
import type { SessionFields } from '@/lib/sessions/session';
import type { FormSource } from './useFormSource';

export type SessionForm = UseFormReturn<SessionFields>;

/** Holds the form's values and validates them. */
export function useSessionForm({ initialFields, storedFields }: FormSource): SessionForm {
  return useForm<SessionFields>({
    defaultValues: initialFields,
    // The library focuses in registration order, and only text inputs. See useSectionScroll.
    shouldFocusError: false,
    resolver: (values, context, options) => {
      const fields = normalizeFormFields(values, storedFields);
      // The form always holds the fields that have a default.
      const schema = getFormSchema(fields, storedFields).required();
      return zodResolver(schema)(fields, context, options);
    },
  });
}
