import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { METHOD_LABELS, WEEDING_METHODS, type WeedingMethod } from '@/lib/sessions/method';

interface MethodPickerProps {
  selectedMethod: WeedingMethod;
  onSelect: (method: WeedingMethod) => void;
}

export function MethodPicker({ selectedMethod, onSelect }: MethodPickerProps): ReactNode {
  const isNarrow = useIsNarrowLayout();

  return (
    <Surface
      role="radiogroup"
      aria-label="Method"
      className="flex-row flex-wrap rounded-[20px] p-1"
    >
      {WEEDING_METHODS.map((method) => {
        const { glyph, color, textClassName, tintClassName, borderClassName } =
          METHOD_STYLES[method];
        const isSelected = method === selectedMethod;
        return (
          <Pressable
            key={method}
            role="radio"
            aria-checked={isSelected}
            className={cn(
              'grow items-center gap-1 rounded-2xl border-[1.5px] border-transparent pt-2.5 pb-1.5 active:opacity-60',
              isNarrow ? 'min-w-[30%]' : 'basis-0',
              isSelected && [tintClassName, borderClassName],
            )}
            onPress={() => onSelect(method)}
          >
            <Icon glyph={glyph} color={isSelected ? color : 'muted'} size={22} />
            <Text
              className={cn(
                'text-center font-semibold text-xs',
                isSelected ? textClassName : 'text-muted',
              )}
            >
              {METHOD_LABELS[method]}
            </Text>
          </Pressable>
        );
      })}
    </Surface>
  );
}
