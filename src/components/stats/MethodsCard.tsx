import { Card } from 'heroui-native/card';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber } from '@/lib/count';
import type { MethodCount } from '@/lib/reports/stats';
import { METHOD_LABELS, type WeedingMethod } from '@/lib/sessions/method';
import { Icon } from '../Icon';
import { MethodLabel } from '../method/MethodLabel';
import { METHOD_STYLES } from '../method/methodStyles';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { CardHeading } from './CardHeading';
import { HorizontalBar } from './HorizontalBar';

interface MethodRowProps extends MethodCount {
  onPress?: (method: WeedingMethod) => void;
}

function MethodRow({ method, sessionCount, percentage, onPress }: MethodRowProps): ReactNode {
  const isPressable = onPress !== undefined && sessionCount > 0;
  const label = `${METHOD_LABELS[method]}: ${formatCount(sessionCount, 'session')}, ${percentage}%`;
  const content = (
    <View className="gap-1.5 px-4 py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <MethodLabel method={method} />
        <View className="flex-row items-center gap-1">
          <Text variant="caption">
            <Text className="font-semibold text-sm">{formatNumber(sessionCount)}</Text>
            {` · ${percentage}%`}
          </Text>
          {isPressable && <Icon glyph={ChevronRight} color="muted" size={16} />}
        </View>
      </View>
      <HorizontalBar
        value={sessionCount === 0 ? 0 : Math.max(1, percentage)}
        maxValue={100}
        color={METHOD_STYLES[method].color}
      />
    </View>
  );

  if (!isPressable) {
    return (
      <View accessible role="img" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="active:opacity-60"
      onPress={() => onPress(method)}
    >
      {content}
    </Pressable>
  );
}

interface MethodsCardProps {
  methodCounts: MethodCount[];
  /** Makes the bar of each method that has sessions a button. */
  onMethodPress?: (method: WeedingMethod) => void;
}

export function MethodsCard({ methodCounts, onMethodPress }: MethodsCardProps): ReactNode {
  return (
    <Card className="p-0 pb-2.5">
      <View className="px-4 pt-4 pb-1">
        <CardHeading title="Methods" />
      </View>
      {methodCounts.map((methodCount) => (
        <MethodRow key={methodCount.method} onPress={onMethodPress} {...methodCount} />
      ))}
    </Card>
  );
}
