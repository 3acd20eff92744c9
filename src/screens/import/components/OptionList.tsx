import { Separator } from 'heroui-native/separator';
import { cn } from 'heroui-native/utils';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ChipOption } from '@/components/ChipGroup';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

interface OptionListProps<Value> {
  accessibilityLabel: string;
  options: readonly (ChipOption<Value> & { description?: string; icon?: ReactNode })[];
  /** null selects no option. */
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  className?: string;
}

export function OptionList<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  className,
}: OptionListProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={cn('overflow-hidden rounded-3xl bg-background', className)}
    >
      {options.map(({ value, label, description, icon }, optionIndex) => {
        const isSelected = value === selectedValue;
        return (
          <Fragment key={optionIndex}>
            {optionIndex > 0 && <Separator className="mx-4" />}
            <Pressable
              role="radio"
              aria-checked={isSelected}
              aria-label={description ? `${label}, ${description}` : label}
              className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-surface-secondary"
              onPress={() => onSelect(value)}
            >
              {icon}
              <View className="flex-1">
                <Text className={cn('font-medium', isSelected && 'text-accent')}>{label}</Text>
                {description !== undefined && (
                  <Text variant="caption" numberOfLines={2}>
                    {description}
                  </Text>
                )}
              </View>
              <Icon
                glyph={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'muted'}
                size={22}
              />
            </Pressable>
          </Fragment>
        );
      })}
    </View>
  );
}
