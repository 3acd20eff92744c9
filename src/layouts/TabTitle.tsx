import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

/** children appear at the trailing edge. */
export function TabTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="title" className="px-1.5">
        {title}
      </Text>
      {children}
    </View>
  );
}
