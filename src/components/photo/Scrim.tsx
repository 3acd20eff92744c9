import { useId, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';

interface ScrimProps {
  edge: 'top' | 'bottom';
  height: DimensionValue;
}

/** Darkens one edge of its parent, so that white text is readable on a white photo. */
export function Scrim({ edge, height }: ScrimProps): ReactNode {
  const gradientId = useId();
  const color = useColor('photo-background');
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-0"
      style={{ [edge]: 0, height }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={0} stopColor={color} stopOpacity={0.8} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.55} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
