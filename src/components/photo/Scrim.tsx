import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Gradient } from '../Gradient';

const STOPS = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.5, opacity: 0.55 },
  { offset: 1, opacity: 0 },
];

interface ScrimProps {
  edge: 'top' | 'bottom';
  height: DimensionValue;
}

/** Darkens one edge of its parent, so that white text is readable on a white photo. */
export function Scrim({ edge, height }: ScrimProps): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-0"
      style={{ [edge]: 0, height }}
    >
      <Gradient color="photo-background" edge={edge} stops={STOPS} />
    </View>
  );
}
