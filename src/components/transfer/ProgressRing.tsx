import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import { ProgressContainer } from './ProgressContainer';
import { Text } from '../Text';

const SIZE = 168;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
/** Keeps "100%" inside the ring. */
const MAX_FONT_SCALE = 1.5;

interface ProgressRingProps {
  accessibilityLabel: string;
  /** From 0 to 1, or undefined when the amount of work is unknown. */
  fraction: number | undefined;
}

export function ProgressRing({ accessibilityLabel, fraction }: ProgressRingProps): ReactNode {
  const accentColor = useColor('accent');
  const percentage = fraction === undefined ? undefined : Math.floor(fraction * 100);

  return (
    <ProgressContainer label={accessibilityLabel} percentage={percentage}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={accentColor} opacity={0.12} />
        {fraction !== undefined && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={accentColor}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {percentage === undefined ? (
          <ActivityIndicator aria-hidden size="large" color={accentColor} />
        ) : (
          <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>{`${percentage}%`}</Text>
        )}
      </View>
    </ProgressContainer>
  );
}
