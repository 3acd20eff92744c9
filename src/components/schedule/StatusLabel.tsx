import { cn } from 'heroui-native/utils';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/hooks/useColor';
import type { PlotStatus } from '@/lib/schedules/plotStatus';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';

const STATUS_STYLES = {
  overdue: { glyph: CircleAlert, color: 'danger', className: 'text-danger' },
  dueToday: { glyph: Clock, color: 'warning', className: 'text-warning' },
  dueLater: { glyph: CircleCheck, color: 'accent', className: 'text-accent' },
  paused: { glyph: CirclePause, color: 'muted', className: 'text-muted' },
  unscheduled: { glyph: RotateCcwClock, color: 'muted', className: 'text-muted' },
  archived: { glyph: Archive, color: 'muted', className: 'text-muted' },
} satisfies Record<PlotStatus['kind'], { glyph: Glyph; color: ColorToken; className: string }>;

export function StatusLabel({ status }: { status: PlotStatus }): ReactNode {
  const { glyph, color, className } = STATUS_STYLES[status.kind];

  return (
    <View className="flex-row items-center gap-1">
      <Icon glyph={glyph} color={color} size={15} />
      <Text className={cn('shrink font-semibold text-sm', className)}>{status.text}</Text>
    </View>
  );
}
