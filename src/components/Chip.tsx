import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon, type Glyph } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const getChipClassNames = tv({
  slots: {
    target: 'min-h-11 justify-center active:opacity-60',
    pill: 'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3.5 py-1',
    text: 'shrink font-semibold text-md',
  },
  variants: {
    isCompact: { true: { target: 'grow', pill: 'px-1.5', text: 'text-sm' } },
    isAccented: {
      true: { pill: 'bg-accent/12', text: 'text-accent' },
      false: { pill: 'bg-surface-secondary' },
    },
  },
});

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  isAccented?: boolean;
  /** Uses smaller text and stretches, so that four chips fill a row. */
  isCompact?: boolean;
  trailingGlyph?: Glyph;
  className?: string;
}

/** The touch target is taller than the pill, to reach 44 points. */
export function Chip({
  label,
  onPress,
  isAccented = false,
  isCompact,
  trailingGlyph,
  className,
  ...accessibilityProps
}: ChipProps): ReactNode {
  const classNames = getChipClassNames({ isAccented, isCompact });

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={classNames.target({ className })}
      {...accessibilityProps}
    >
      <View className={classNames.pill()}>
        <Text className={classNames.text()}>{label}</Text>
        {trailingGlyph && (
          <Icon glyph={trailingGlyph} color={isAccented ? 'accent' : 'foreground'} size={16} />
        )}
      </View>
    </Pressable>
  );
}
