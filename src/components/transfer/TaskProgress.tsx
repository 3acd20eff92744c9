import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColor } from '@/hooks/useColor';
import { ProgressContainer } from './ProgressContainer';
import { Button } from '../Button';
import { Text } from '../Text';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. Omit it when the amount of work is unknown. */
  fraction?: number;
  /** Omit it once the task cannot be cancelled. */
  onCancel?: () => void;
  isCancelled?: boolean;
}

export function TaskProgress({
  label,
  fraction,
  onCancel,
  isCancelled = false,
}: TaskProgressProps): ReactNode {
  const accentColor = useColor('accent');
  const percentage = fraction === undefined ? undefined : Math.floor(fraction * 100);
  useAnnouncement(label);

  return (
    <>
      <ProgressContainer
        label={label}
        percentage={percentage}
        className="gap-3 rounded-2xl bg-background p-4"
      >
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={accentColor} />
          <View className="flex-1">
            <Text className="font-medium">{label}</Text>
            <Text variant="caption">Keep Tilth open.</Text>
          </View>
          {percentage !== undefined && <Text variant="subheading">{percentage}%</Text>}
        </View>
        {percentage !== undefined && (
          <View className="h-2 overflow-hidden rounded-full bg-surface-tertiary">
            <View className="h-2 rounded-full bg-accent" style={{ width: `${percentage}%` }} />
          </View>
        )}
      </ProgressContainer>
      {onCancel && (
        <Button
          variant="secondary"
          label={isCancelled ? 'Cancelling…' : 'Cancel'}
          isDisabled={isCancelled}
          onPress={onCancel}
        />
      )}
    </>
  );
}
