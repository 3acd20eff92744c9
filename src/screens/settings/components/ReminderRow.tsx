import Bell from 'lucide-react-native/icons/bell';
import BellCheck from 'lucide-react-native/icons/bell-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SwipeableRow } from '@/components/SwipeableRow';
import { useCalendar } from '@/hooks/useCalendar';
import { formatFireAt, type Reminder } from '@/lib/reminders/reminder';
import { useReminderDeletion } from '../hooks/useReminderDeletion';

interface ReminderRowProps {
  reminder: Reminder;
  isFired?: boolean;
  onEdit: (reminder: Reminder) => void;
}

export function ReminderRow({ reminder, isFired = false, onEdit }: ReminderRowProps): ReactNode {
  const calendar = useCalendar();
  const startDeletion = useReminderDeletion();
  const { id, fireAt, message } = reminder;
  const fireAtText = formatFireAt(fireAt, calendar);
  const description = isFired ? `Fired · ${fireAtText}` : fireAtText;

  return (
    <SwipeableRow
      itemId={id}
      accessibilityLabel={`${message}, ${description}`}
      className="flex-row items-center bg-surface active:bg-surface-secondary"
      onPress={() => onEdit(reminder)}
      onDelete={() => startDeletion(reminder)}
    >
      <Row
        glyph={isFired ? BellCheck : Bell}
        tone={isFired ? 'muted' : 'default'}
        title={message}
        description={description}
      />
      <View className="-ml-2 pr-3.5">
        <Icon glyph={ChevronRight} color="muted" />
      </View>
    </SwipeableRow>
  );
}
