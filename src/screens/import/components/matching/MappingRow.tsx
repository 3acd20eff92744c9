import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';

export interface MappingRowProps {
  title: string;
  description: string | undefined;
  errorMessage?: string;
}

/** A row of a RowGroup without an icon. children is its control. */
export function MappingRow({
  title,
  description,
  errorMessage,
  children,
}: PropsWithChildren<MappingRowProps>): ReactNode {
  return (
    <View className="gap-1 px-2.5 py-2">
      <View className="min-h-11 flex-row items-center gap-3 px-1.5">
        <View className="flex-1">
          <Text className="font-medium">{title}</Text>
          {description !== undefined && (
            <Text variant="caption" numberOfLines={2}>
              {description}
            </Text>
          )}
        </View>
        {children}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
