import type { ReactNode } from 'react';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A small action at the end of a SectionLabel. Its touch target overlaps the space around it. */
export function TextLink({ label, accessibilityLabel, onPress }: TextLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      className="-my-2.5 min-h-11 min-w-11 items-end justify-center active:opacity-60"
      onPress={onPress}
    >
      <Text className="font-semibold text-sm text-accent">{label}</Text>
    </Pressable>
  );
}
