import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useColor, type ColorToken } from '@/hooks/useColor';
import { useGrowthProgress } from '@/hooks/useGrowthProgress';
import { AnimatedRect } from './AnimatedRect';

const BAR_HEIGHT = 8;

interface HorizontalBarProps {
  value: number;
  /** The value that fills the track. */
  maxValue: number;
  color: ColorToken;
}

export function HorizontalBar({ value, maxValue, color }: HorizontalBarProps): ReactNode {
  const fillColor = useColor(color);
  const progress = useGrowthProgress();
  const [trackWidth, setTrackWidth] = useState(0);
  // Any value above 0 shows at least a dot.
  const barWidth = value === 0 ? 0 : Math.max(BAR_HEIGHT, (trackWidth * value) / maxValue);
  const animatedProps = useAnimatedProps(() => ({ width: barWidth * progress.get() }));

  return (
    <View
      className="rounded-full bg-surface-secondary"
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <AnimatedRect
          animatedProps={animatedProps}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={fillColor}
        />
      </Svg>
    </View>
  );
}
