import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Announces text, because a screen reader does not notice that a sheet's content was replaced. */
export function StepDescription({ text }: { text: string }): ReactNode {
  useAnnouncement(text);

  return <Text className="text-muted">{text}</Text>;
}
