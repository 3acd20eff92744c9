import type { ReactNode } from 'react';
import { Text } from '@/components/Text';

export function TabTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="title" className="px-1.5">
      {title}
    </Text>
  );
}
