import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { SproutIllustration } from '../SproutIllustration';
import { Text } from '../Text';

export function EmptyPeriodCard(): ReactNode {
  return (
    <Card className="items-center gap-1 py-6">
      <SproutIllustration size={96} />
      <Text variant="subheading" className="mt-2 text-center">
        No sessions in this period.
      </Text>
      <Text variant="caption" className="text-center">
        Use the arrows, or choose a longer one.
      </Text>
    </Card>
  );
}
