import { Card } from 'heroui-native/card';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Glyph } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface StatCardProps {
  label: string;
  value: string;
  glyph?: Glyph;
  className?: string;
}

export function StatCard({ label, value, glyph, className }: StatCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();

  return (
    <Card
      accessible
      role="summary"
      aria-label={`${label}: ${value}`}
      className={cn('shrink grow gap-0.5', className)}
    >
      <View className="flex-row items-center justify-between gap-3">
        <Text variant={isNarrow ? 'heading' : 'title'} className="shrink">
          {value}
        </Text>
        {glyph && <IconTile glyph={glyph} />}
      </View>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

/** Shows StatCards side by side, or stacked when their figures do not fit. */
export function StatCardRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
