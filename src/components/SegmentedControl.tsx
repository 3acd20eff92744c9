import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ChipOption } from './ChipGroup';
import { Pressable } from './Pressable';
import { Text } from './Text';

const MAX_REGULAR_OPTION_COUNT = 4;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const isCompact = useIsNarrowLayout() || options.length > MAX_REGULAR_OPTION_COUNT;

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row flex-wrap rounded-3xl bg-surface-secondary"
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 min-w-11 grow p-0.75 active:opacity-60"
            onPress={() => onSelect(value)}
          >
            <View
              // Android drops borderRadius from a flattened view that later gains a background.
              collapsable={false}
              className={cn('grow justify-center rounded-full px-0.5', isSelected && 'bg-segment')}
            >
              <Text
                className={cn(
                  'text-center font-semibold',
                  isCompact ? 'text-sm' : 'text-md',
                  isSelected && 'text-accent',
                )}
              >
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
