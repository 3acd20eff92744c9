import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export function CardHeading({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View className="shrink">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
    </View>
  );
}
