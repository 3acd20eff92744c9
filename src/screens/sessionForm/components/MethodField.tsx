import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { METHOD_LABELS, WEEDING_METHODS } from '@/lib/method';
import type { SessionFields } from '@/lib/session';

/** Fits "Herbicide" at a font scale of 1. The segments wrap when five do not fit. */
const MIN_SEGMENT_WIDTH = 63;

export function MethodField({ control }: { control: Control<SessionFields> }): ReactNode {
  const { field } = useController({ control, name: 'method' });
  const { fontScale } = useWindowDimensions();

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
                isSelected && [tintClassName, borderClassName],
              )}
              style={{ flexBasis: MIN_SEGMENT_WIDTH * fontScale }}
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
