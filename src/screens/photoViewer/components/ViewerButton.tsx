import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';

interface ViewerButtonProps {
  glyph: Glyph;
  accessibilityLabel: string;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
}

/** An icon button for the viewer's background, which is black in both themes. */
export function ViewerButton({
  glyph,
  accessibilityLabel,
  isDisabled = false,
  isRepeatable,
  onPress,
}: ViewerButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={cn(
        'size-12 items-center justify-center rounded-full bg-photo-foreground/15 active:bg-photo-foreground/30',
        isDisabled && 'opacity-40',
      )}
      isRepeatable={isRepeatable}
      onPress={onPress}
    >
      <Icon glyph={glyph} color="photo-foreground" size={22} />
    </Pressable>
  );
}
