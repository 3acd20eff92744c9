import { Card } from 'heroui-native/card';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { HERBICIDE_FIELD_LABELS, HERBICIDE_FIELDS, type Session } from '@/lib/sessions/session';

/** Shows the herbicide fields that are not empty, and nothing when all are. */
export function HerbicideCard({ session }: { session: Session }): ReactNode {
  const fields = HERBICIDE_FIELDS.filter((field) => session[field] !== '');

  if (fields.length === 0) return null;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        {fields.map((field) => (
          <View
            key={field}
            accessible
            className={field === 'herbicideProduct' ? 'w-full' : 'shrink grow'}
          >
            <Text variant="caption">{HERBICIDE_FIELD_LABELS[field]}</Text>
            <Text selectable className="font-medium">
              {session[field]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
