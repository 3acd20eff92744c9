import type { DateTimePickerProps } from '@/services/dateTimePicker.types';
import type { CSSProperties, ReactNode } from 'react';
import { formatPickerTexts, parsePickerText } from './pickerText';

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
  function handleChange(text: string): void {
    const pickedValue = parsePickerText(value, mode, text);
    if (pickedValue) onValueChange(pickedValue);
  }

  return (
    <input
      autoFocus
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={formatPickerTexts(value)[mode]}
      max={mode === 'date' ? '9999-12-31' : undefined}
      style={INPUT_STYLE}
      onChange={(event) => handleChange(event.target.value)}
      onKeyUp={(event) => {
        if (event.key === 'Escape') onClose();
      }}
    />
  );
}
