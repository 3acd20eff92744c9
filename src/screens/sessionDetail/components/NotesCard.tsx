import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { Text } from '@/components/Text';

export function NotesCard({ notes }: { notes: string }): ReactNode {
  const text = notes.trim();

  return (
    <Card className="gap-1">
      <Text variant="caption">Notes</Text>
      {text === '' ? (
        <Text className="text-muted">No notes for this session.</Text>
      ) : (
        <Text selectable>{text}</Text>
      )}
    </Card>
  );
}
