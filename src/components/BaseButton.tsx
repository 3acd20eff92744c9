import { Button as HeroButton, type ButtonVariant } from 'heroui-native/button';
import type { PropsWithChildren, ReactNode } from 'react';
import { guardPress } from '@/feedback/doubleTap';

interface BaseButtonProps extends PropsWithChildren {
  variant: ButtonVariant;
  className: string;
  accessibilityLabel: string | undefined;
  onPress: () => void;
  isDisabled?: boolean;
  /** Accepts the second tap of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

/** HeroUI's Button with the double-tap guard. */
export function BaseButton({
  accessibilityLabel,
  onPress,
  isRepeatable,
  ...props
}: BaseButtonProps): ReactNode {
  return (
    <HeroButton
      aria-label={accessibilityLabel}
      onPress={guardPress(onPress, isRepeatable)}
      {...props}
    />
  );
}
