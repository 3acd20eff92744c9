import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '@/components/Gradient';

const STOPS = [
  { offset: 0.3, opacity: 1 },
  { offset: 1, opacity: 0 },
];

/** Fades scrolling content into one side of its card, over the width of the card's padding. */
export function EdgeFade({ edge }: { edge: 'left' | 'right' }): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-y-0 w-4" style={{ [edge]: 0 }}>
      <Gradient color="surface" edge={edge} stops={STOPS} />
    </View>
  );
}
