import type { DateTimePickerMode } from '@/services/dateTimePicker.types';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

export function formatPickerTexts(value: Date): Record<DateTimePickerMode, string> {
  return { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };
}

/** Returns value with its date or time replaced by text, or null while text is incomplete. */
export function parsePickerText(value: Date, mode: DateTimePickerMode, text: string): Date | null {
  const texts = { ...formatPickerTexts(value), [mode]: text };
  const pickedValue = parseISO(`${texts.date}T${texts.time}`);
  return text !== '' && isValid(pickedValue) ? pickedValue : null;
}
