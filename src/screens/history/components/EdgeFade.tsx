import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';

/** Fades scrolling content into one side of its card, over the width of the card's padding. */
export function EdgeFade({ edge }: { edge: 'left' | 'right' }): ReactNode {
  const gradientId = useId();
  const color = useColor('surface');
  const [x1, x2] = edge === 'left' ? [0, 1] : [1, 0];

  return (
    <View aria-hidden className="pointer-events-none absolute inset-y-0 w-4" style={{ [edge]: 0 }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={x1} x2={x2}>
            <Stop offset={0.3} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
