import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionBarButton } from '@/components/ActionBarButton';
import { Text } from '@/components/Text';
import { ProgressRing } from '@/components/transfer/ProgressRing';
import { StepLayout } from './StepLayout';

interface ProgressStepProps {
  title: string;
  label: string;
  /** From 0 to 1. Omit it when the amount of work is unknown. */
  fraction?: number;
  /** Omit it once the task cannot be cancelled. */
  onCancel?: () => void;
  isCancelled?: boolean;
}

export function ProgressStep({
  title,
  label,
  fraction,
  onCancel,
  isCancelled = false,
}: ProgressStepProps): ReactNode {
  const cancelButton = onCancel && (
    <ActionBarButton
      variant="secondary"
      label={isCancelled ? 'Cancelling…' : 'Cancel'}
      isDisabled={isCancelled}
      onPress={onCancel}
    />
  );

  return (
    <StepLayout title={title} actions={cancelButton}>
      <View className="grow items-center justify-center gap-2 px-2">
        <ProgressRing accessibilityLabel={label} fraction={fraction} />
        <Text variant="heading" className="mt-4 self-stretch text-center">
          {label}
        </Text>
        <Text className="self-stretch text-center text-muted">Keep Tilth open.</Text>
      </View>
    </StepLayout>
  );
}
