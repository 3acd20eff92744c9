import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import type { NotificationPermissionStatus } from '@/services/reminderScheduler.service';
import { requestDueNotificationPermission } from '@/store/reminders/notificationPermission';

interface NotificationPermissionState {
  /** null until the first read. */
  status: NotificationPermissionStatus | null;
  requestPermission: () => void;
}

/** Reads the status again on a change of focus, and after the system's prompt or Settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const dispatch = useAppDispatch();
  const { reminderScheduler, errorLog } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<NotificationPermissionStatus | null>(null);

  function readStatus(): void {
    reminderScheduler.getPermissionStatus().then(setStatus, (error: unknown) => {
      errorLog.reportError('getNotificationPermissionStatus', error);
    });
  }

  const handleFocus = useEffectEvent(readStatus);
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
  useForegroundEffect(readStatus);

  return {
    status,
    requestPermission: () => void dispatch(requestDueNotificationPermission()).then(setStatus),
  };
}
