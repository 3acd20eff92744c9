import { Card } from 'heroui-native/card';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import { useGrowthProgress } from '@/hooks/useGrowthProgress';
import { formatCount, formatNumber } from '@/lib/count';
import type { MethodCount } from '@/lib/reports/stats';
import { METHOD_LABELS } from '@/lib/sessions/method';
import { MethodLabel } from '../method/MethodLabel';
import { METHOD_STYLES } from '../method/methodStyles';
import { Text } from '../Text';
import { AnimatedRect } from './AnimatedRect';
import { CardHeading } from './CardHeading';

const BAR_HEIGHT = 8;

function MethodBar({ method, sessionCount, percentage }: MethodCount): ReactNode {
  const color = useColor(METHOD_STYLES[method].color);
  const progress = useGrowthProgress();
  const [trackWidth, setTrackWidth] = useState(0);
  // A method that rounds to 0% still shows a dot.
  const barWidth = sessionCount === 0 ? 0 : Math.max(BAR_HEIGHT, (trackWidth * percentage) / 100);
  const animatedProps = useAnimatedProps(() => ({ width: barWidth * progress.get() }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${METHOD_LABELS[method]}: ${formatCount(sessionCount, 'session')}, ${percentage}%`}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <MethodLabel method={method} />
        <Text variant="caption">
          <Text className="font-semibold text-sm">{formatNumber(sessionCount)}</Text> · {percentage}
          %
        </Text>
      </View>
      <View
        className="rounded-full bg-surface-secondary"
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={BAR_HEIGHT}>
          <AnimatedRect
            animatedProps={animatedProps}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={color}
          />
        </Svg>
      </View>
    </View>
  );
}

export function MethodsCard({ methodCounts }: { methodCounts: MethodCount[] }): ReactNode {
  return (
    <Card className="gap-3.5">
      <CardHeading title="Methods" />
      {methodCounts.map((methodCount) => (
        <MethodBar key={methodCount.method} {...methodCount} />
      ))}
    </Card>
  );
}
