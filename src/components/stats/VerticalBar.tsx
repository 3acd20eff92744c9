import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import { useGrowthProgress } from '@/hooks/useGrowthProgress';
import { formatNumber } from '@/lib/count';
import { Text } from '../Text';
import { AnimatedRect } from './AnimatedRect';

const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 10;
const MUTED_OPACITY = 0.4;

interface VerticalBarProps {
  value: number;
  /** The value whose bar has maxHeight. */
  maxValue: number;
  maxHeight: number;
  isHighlighted: boolean;
  testID?: string;
}

/** One bar of a chart, with its value above it. */
export function VerticalBar({
  value,
  maxValue,
  maxHeight,
  isHighlighted,
  testID,
}: VerticalBarProps): ReactNode {
  const color = useColor('accent');
  const progress = useGrowthProgress();
  const height = Math.max(MIN_BAR_HEIGHT, (maxHeight * value) / Math.max(1, maxValue));
  const animatedProps = useAnimatedProps(() => ({
    y: height * (1 - progress.get()),
    height: height * progress.get(),
  }));

  return (
    <View className="gap-1.5">
      <Text adjustsFontSizeToFit numberOfLines={1} className="text-center font-semibold text-sm">
        {formatNumber(value)}
      </Text>
      <Svg testID={testID} width="100%" height={height}>
        <AnimatedRect
          animatedProps={animatedProps}
          width="100%"
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={color}
          opacity={isHighlighted ? 1 : MUTED_OPACITY}
        />
      </Svg>
    </View>
  );
}
