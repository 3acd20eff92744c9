import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorToken } from '@/hooks/useColor';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { glyph: CircleCheck, color: 'accent', className: 'bg-accent/12' },
  info: { glyph: Info, color: 'muted', className: 'bg-muted/12' },
  error: { glyph: CircleAlert, color: 'danger', className: 'bg-danger/12' },
} satisfies Record<string, { glyph: Glyph; color: ColorToken; className: string }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
}

export function Notice({ tone, message }: NoticeProps): ReactNode {
  const { glyph, color, className } = TONES[tone];
  useAnnouncement(message);

  return (
    <View className={cn('flex-row gap-3 rounded-2xl p-4', className)}>
      <Icon glyph={glyph} color={color} size={22} />
      <Text role="alert" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
