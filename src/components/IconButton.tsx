import type { ReactNode } from 'react';
import { BaseButton } from './BaseButton';
import { Icon, type Glyph } from './Icon';

interface IconButtonProps {
  glyph: Glyph;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Accepts the second tap of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

export function IconButton({ glyph, ...buttonProps }: IconButtonProps): ReactNode {
  return (
    <BaseButton variant="tertiary" className="size-11 rounded-full p-0" {...buttonProps}>
      <Icon glyph={glyph} />
    </BaseButton>
  );
}
