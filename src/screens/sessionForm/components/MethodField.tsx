import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { Pressable } from '@/components/Pressable';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { METHOD_LABELS, WEEDING_METHODS } from '@/lib/sessions/method';
import type { SessionFields } from '@/lib/sessions/session';

export function MethodField({ control }: { control: Control<SessionFields> }): ReactNode {
  const { field } = useController({ control, name: 'method' });
  const isNarrow = useIsNarrowLayout();

  return (
    <View className="gap-2">
      <SectionLabel title="Method" />
      <Surface
        role="radiogroup"
        aria-label="Method"
        className="flex-row flex-wrap rounded-[20px] p-1"
      >
        {WEEDING_METHODS.map((method) => {
          const { glyph, color, textClassName, tintClassName, borderClassName } =
            METHOD_STYLES[method];
          const isSelected = method === field.value;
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
              onPress={() => field.onChange(method)}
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
    </View>
  );
}
