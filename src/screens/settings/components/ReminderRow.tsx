import Bell from 'lucide-react-native/icons/bell';
import BellCheck from 'lucide-react-native/icons/bell-check';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { SwipeableRow } from '@/components/SwipeableRow';
import { playLightHaptic } from '@/feedback/haptics';
import { showErrorToast, showSuccessToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { formatFireAt, type Reminder } from '@/lib/reminders/reminder';
import { deleteReminder } from '@/store/reminders/reminders.thunks';

interface ReminderRowProps {
  reminder: Reminder;
  isFired?: boolean;
}

export function ReminderRow({ reminder, isFired = false }: ReminderRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const calendar = useCalendar();
  const { id, fireAt, message } = reminder;
  const fireAtText = formatFireAt(fireAt, calendar);
  const description = isFired ? `Fired · ${fireAtText}` : fireAtText;

  const { startAction: deleteRow } = useAsyncAction(async () => {
    const result = await dispatch(deleteReminder(id));
    if (result === 'cancellation_failed') {
      showErrorToast("Couldn't delete the reminder. Try again.");
      return;
    }
    playLightHaptic();
    showSuccessToast('Reminder deleted.');
  });

  return (
    <SwipeableRow
      itemId={id}
      accessibilityLabel={`${message}, ${description}`}
      className="bg-surface active:bg-surface-secondary"
      onDelete={deleteRow}
    >
      <Row
        glyph={isFired ? BellCheck : Bell}
        tone={isFired ? 'muted' : 'default'}
        title={message}
        description={description}
      />
    </SwipeableRow>
  );
}
