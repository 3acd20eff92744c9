import { cn } from 'heroui-native/utils';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TONES = {
  info: { glyph: Info, color: 'accent', className: 'bg-accent/12' },
  warning: { glyph: TriangleAlert, color: 'warning', className: 'bg-warning/12' },
} as const;

interface FormNoticeProps {
  tone: keyof typeof TONES;
  message: string;
}

/** A compact message that does not block Save. */
export function FormNotice({ tone, message }: FormNoticeProps): ReactNode {
  const { glyph, color, className } = TONES[tone];
  useAnnouncement(message);

  return (
    <View className={cn('flex-row gap-2 rounded-2xl px-3.5 py-2.5', className)}>
      <Icon glyph={glyph} color={color} size={18} />
      <Text className="flex-1 font-medium text-sm">{message}</Text>
    </View>
  );
}
