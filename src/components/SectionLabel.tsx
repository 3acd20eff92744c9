import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The title above a field or a group of rows. children appear at the trailing edge. */
export function SectionLabel({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1.5">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </View>
  );
}
