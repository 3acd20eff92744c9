import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { SproutIllustration } from '@/components/SproutIllustration';
import { Text } from '@/components/Text';

export function StatsEmptyCard(): ReactNode {
  return (
    <Card className="items-center gap-4 py-7">
      <SproutIllustration size={112} />
      <Text variant="subheading" className="text-center">
        Log sessions to see your progress.
      </Text>
    </Card>
  );
}
