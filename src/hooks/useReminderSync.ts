import { useEffect } from 'react';
import { syncReminders } from '@/store/reminders/reminders.thunks';
import { useAppDispatch } from './useAppStore';
import { useForegroundEffect } from './useForegroundEffect';

/** Syncs the reminders and the notifications on mount and on each return to the foreground. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(syncReminders());
  }, [dispatch]);
  useForegroundEffect(() => void dispatch(syncReminders()));
}
