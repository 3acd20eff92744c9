import { useState, type ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { isAtReminderLimit } from '@/lib/reminders/reminder';
import { selectReminders } from '@/store/reminders/reminders.slice';
import { ReminderFormSheet, type ReminderSheetProps } from './ReminderForm.sheet';
import { ReminderLimitSheet } from './ReminderLimit.sheet';

/** Adds or edits a reminder, or states the limit when the form could not be saved. */
export function ReminderSheet(props: ReminderSheetProps): ReactNode {
  const reminders = useAppSelector(selectReminders);
  // Saving the last allowed reminder must not replace the sheet while it closes.
  const [isAtLimit] = useState(() => isAtReminderLimit(reminders, new Date(), props.reminder?.id));

  if (isAtLimit) return <ReminderLimitSheet control={props.control} />;
  return <ReminderFormSheet {...props} />;
}
