import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  isCompact?: boolean;
  chipClassName?: string;
}

export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  isCompact,
  chipClassName,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="shrink flex-row flex-wrap gap-x-1.5"
    >
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          className={chipClassName}
          isCompact={isCompact}
          aria-checked={value === selectedValue}
          isAccented={value === selectedValue}
          label={label}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
