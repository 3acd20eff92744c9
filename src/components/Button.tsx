import type { ButtonVariant } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useColor, type ColorToken } from '@/hooks/useColor';
import { BaseButton } from './BaseButton';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { heroVariant: 'primary', contentColor: 'accent-foreground' },
  secondary: { heroVariant: 'tertiary', contentColor: 'foreground' },
  danger: { heroVariant: 'danger', contentColor: 'danger-foreground' },
  text: { heroVariant: 'ghost', contentColor: 'accent' },
  dangerText: { heroVariant: 'ghost', contentColor: 'danger' },
} satisfies Record<string, { heroVariant: ButtonVariant; contentColor: ColorToken }>;

export interface ButtonProps {
  label: string;
  /** Replaces label for a screen reader. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  glyph?: Glyph;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  glyph,
  isDisabled,
  className,
}: ButtonProps): ReactNode {
  const { heroVariant, contentColor } = VARIANTS[variant];
  const color = useColor(contentColor);

  return (
    <BaseButton
      variant={heroVariant}
      isDisabled={isDisabled}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={cn('h-auto min-h-12.5 rounded-full px-5 py-2', className)}
    >
      {glyph && <Icon glyph={glyph} color={contentColor} />}
      <Text variant="label" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </BaseButton>
  );
}
