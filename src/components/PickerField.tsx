import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateTimePickerMode } from '@/services/dateTimePicker.types';
import { Chip } from './Chip';
import { DevicePicker } from './DevicePicker';
import { Text } from './Text';

interface PickerFieldProps {
  label: string;
  mode: DateTimePickerMode;
  value: Date;
  formatValue: (value: Date) => string;
  onChange: (value: Date) => void;
}

/** A field for a date without a time, or a time without a date. */
export function PickerField({
  label,
  mode,
  value,
  formatValue,
  onChange,
}: PickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = formatValue(value);

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1.5 py-1.5 pl-1.5">
        <Text className="font-medium">{label}</Text>
        <Chip
          label={valueText}
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isOpen}
          isAccented={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <DevicePicker
          mode={mode}
          value={value}
          accessibilityLabel={`${label} picker`}
          onValueChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
