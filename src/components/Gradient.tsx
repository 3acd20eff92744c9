import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColor, type ColorToken } from '@/hooks/useColor';

const DIRECTIONS = {
  top: { x1: 0, x2: 0, y1: 0, y2: 1 },
  bottom: { x1: 0, x2: 0, y1: 1, y2: 0 },
  left: { x1: 0, x2: 1, y1: 0, y2: 0 },
  right: { x1: 1, x2: 0, y1: 0, y2: 0 },
};

interface GradientProps {
  color: ColorToken;
  /** The edge at offset 0. */
  edge: keyof typeof DIRECTIONS;
  stops: readonly { offset: number; opacity: number }[];
}

/** Fills its parent with one colour of varying opacity. */
export function Gradient({ color, edge, stops }: GradientProps): ReactNode {
  const gradientId = useId();
  const stopColor = useColor(color);

  // A Rect with a percentage size keeps its first size on a phone, so the viewBox is stretched.
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradientId} {...DIRECTIONS[edge]}>
          {stops.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={stopColor} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
