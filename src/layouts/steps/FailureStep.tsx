import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionBarButton } from '@/components/ActionBarButton';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { StepLayout } from './StepLayout';

interface FailureStepProps {
  title: string;
  heading: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function FailureStep({
  title,
  heading,
  message,
  actionLabel,
  onAction,
}: FailureStepProps): ReactNode {
  useAnnouncement(`${heading}. ${message}`);

  return (
    <StepLayout title={title} actions={<ActionBarButton label={actionLabel} onPress={onAction} />}>
      <View className="grow items-center justify-center gap-2 px-2">
        <View className="size-24 items-center justify-center rounded-full bg-danger/12">
          <Icon glyph={CircleAlert} color="danger" size={40} />
        </View>
        <Text role="heading" variant="heading" className="mt-3 self-stretch text-center">
          {heading}
        </Text>
        <Text role="alert" className="self-stretch text-center text-muted">
          {message}
        </Text>
      </View>
    </StepLayout>
  );
}
