import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useServices } from '@/hooks/useServices';
import type { DateTimePickerMode } from '@/services/dateTimePicker.types';

interface PickerFieldProps {
  label: string;
  mode: DateTimePickerMode;
  value: Date;
  onChange: (value: Date) => void;
}

/** A field for a date without a time, or a time without a date. */
export function PickerField({ label, mode, value, onChange }: PickerFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatDay, formatTime } = useCalendar();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatDay(value) : formatTime(value);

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
        <DateTimePicker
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
