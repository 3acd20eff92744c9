import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { showSuccessToast } from '@/feedback/toast';
import { useAppStore } from '@/hooks/useAppStore';
import { useCalendar } from '@/hooks/useCalendar';
import { selectSessionById, selectSessions } from '@/store/sessions/sessions.selectors';
import type { RootNavigation } from '@/types/routes';
import type { FormSource } from './useFormSource';

/** Closes the form once isSaved holds, and confirms the save on the screen that it returns to. */
export function useCloseAfterSave({ sessionId, storedFields }: FormSource, isSaved: boolean): void {
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();
  const { formatDateTime } = useCalendar();
  const isNew = storedFields === undefined;

  const showConfirmation = useEffectEvent(() => {
    const session = selectSessionById(store.getState(), sessionId);
    const isFirstRow = session === selectSessions(store.getState())[0];
    if (!session || !isNew || isFirstRow) {
      showSuccessToast('Session saved.');
      return;
    }
    showSuccessToast(`Session saved: ${formatDateTime(session.startAt)}.`, {
      label: 'View',
      onPress: () => navigation.navigate('SessionDetail', { sessionId }),
    });
  });

  // Closing waits for this render, in which DiscardGuard has stopped blocking it.
  useEffect(() => {
    if (!isSaved) return;
    if (isNew) navigation.popTo('Tabs', { screen: 'Records' });
    else navigation.goBack();
    // The form's ToastHost unmounts with it, and the root host mounts in the next render.
    return () => void setTimeout(() => showConfirmation());
  }, [isSaved, isNew, navigation]);
}
