import type { DateTimePickerProps } from '@/services/dateTimePicker.types';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { formatPickerTexts, parsePickerText } from './pickerText';

/** The picker for the phone presets of Jest: a text input that takes 2027-06-13 or 10:25. */
export function TextDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onValueChange,
}: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      defaultValue={formatPickerTexts(value)[mode]}
      onChangeText={(text) => {
        const pickedValue = parsePickerText(value, mode, text);
        if (pickedValue) onValueChange(pickedValue);
      }}
    />
  );
}
