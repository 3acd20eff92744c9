import type { DateTimePickerProps } from '@/services/dateTimePicker.types';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactNode } from 'react';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  marginBottom: 8,
  padding: '0 16px',
  border: '2px solid var(--accent)',
  borderRadius: 16,
  outline: 'none',
  background: 'transparent',
  color: 'var(--foreground)',
  colorScheme: 'light dark',
  font: '17px Inter_500Medium',
};

/** An HTML date or time input, shown inline like the iOS picker. */
export function FakeDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onValueChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(text: string): void {
    const pickedParts = { ...parts, [mode]: text };
    const pickedValue = parseISO(`${pickedParts.date}T${pickedParts.time}`);
    // The input's text is empty while a date or time is partly typed.
    if (text !== '' && isValid(pickedValue)) onValueChange(pickedValue);
  }

  return (
    <input
      autoFocus
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      max={mode === 'date' ? '9999-12-31' : undefined}
      style={INPUT_STYLE}
      onChange={(event) => handleChange(event.target.value)}
      onKeyUp={(event) => {
        if (event.key === 'Escape') onClose();
      }}
    />
  );
}
