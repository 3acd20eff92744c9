import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/count';

interface CountCardsProps {
  countsByLabel: Record<string, number>;
}

/** Two equal columns, compact enough for six cards to fit in a sheet on a small phone. */
export function CountCards({ countsByLabel }: CountCardsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(countsByLabel).map(([label, count]) => (
        <View
          key={label}
          accessible
          role="summary"
          aria-label={`${label}: ${formatNumber(count)}`}
          className="grow basis-2/5 rounded-2xl bg-background px-4 py-2.5"
        >
          <Text
            variant="heading"
            adjustsFontSizeToFit
            numberOfLines={1}
            className={count === 0 ? 'text-muted' : 'text-foreground'}
          >
            {formatNumber(count)}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
