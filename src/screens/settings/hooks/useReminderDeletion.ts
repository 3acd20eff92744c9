import { playLightHaptic } from '@/feedback/haptics';
import { showErrorToast } from '@/feedback/toast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUndoToast } from '@/hooks/useUndoToast';
import type { Reminder } from '@/lib/reminders/reminder';
import { deleteReminder, undoReminderDeletion } from '@/store/reminders/reminders.thunks';

/** Returns a function that deletes a reminder and offers Undo. */
export function useReminderDeletion(): (reminder: Reminder) => void {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();

  return useAsyncAction(async (reminder: Reminder) => {
    const result = await dispatch(deleteReminder(reminder.id));
    if (result === 'cancellation_failed') {
      showErrorToast("Couldn't delete the reminder. Try again.");
      return;
    }
    playLightHaptic();
    showUndoToast('Reminder deleted.', () => dispatch(undoReminderDeletion(reminder)));
  }).startAction;
}
