import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { hasOpenOverlay } from '@/feedback/overlayRegistry';
import { useServices } from '@/hooks/useServices';
import type { RootNavigation } from '@/types/routes';

/** Opens Records when the user taps a notification, unless that would close a form or a sheet. */
export function useReminderTapNavigation(): void {
  const navigation = useNavigation<RootNavigation>();
  const { reminderScheduler } = useServices();

  const handleTap = useEffectEvent(() => {
    if (hasOpenOverlay()) return;
    navigation.navigate('Tabs', { screen: 'Records' }, { pop: true });
  });

  useEffect(() => reminderScheduler.addTapListener(() => handleTap()), [reminderScheduler]);
}
