import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces message. Renders nothing when message is undefined. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View className="flex-row gap-1.5 px-1.5">
      <Icon glyph={CircleAlert} color="danger" size={18} />
      <Text role="alert" variant="caption" className="flex-1 font-medium text-danger">
        {message}
      </Text>
    </View>
  );
}
