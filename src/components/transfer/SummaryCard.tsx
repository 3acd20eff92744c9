import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { Text } from '../Text';

interface SummaryCardProps {
  title: string;
  subtitle: string;
  description?: string;
}

export function SummaryCard({ title, subtitle, description }: SummaryCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();

  return (
    <View accessible className="gap-0.5 rounded-3xl bg-highlight px-4.5 py-4">
      <Text variant={isNarrow ? 'heading' : 'title'} className="text-highlight-foreground">
        {title}
      </Text>
      <Text className="font-semibold text-sm text-highlight-accent">{subtitle}</Text>
      {description !== undefined && (
        <Text className="mt-2 text-md text-highlight-foreground">{description}</Text>
      )}
    </View>
  );
}
