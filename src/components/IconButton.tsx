import { Button as HeroButton } from 'heroui-native/button';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './Icon';

interface IconButtonProps {
  glyph: Glyph;
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({ glyph, accessibilityLabel, onPress }: IconButtonProps): ReactNode {
  return (
    <HeroButton
      isIconOnly
      variant="tertiary"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="size-11 rounded-full p-0"
    >
      <Icon glyph={glyph} />
    </HeroButton>
  );
}
