import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AdConsentContext } from '@/hooks/useAdConsent';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import type { TrackingStatus } from '@/lib/settings';
import { selectSettings } from '@/store/settings/settings.slice';
import {
  configureAdPersonalization,
  readSystemTrackingStatus,
  requestTrackingStatus,
  storeTrackingStatus,
} from '@/store/settings/tracking.thunks';

/**
 * Requests tracking consent on mount, and synchronizes ad personalisation with it. The status is
 * local state because a failed write resets the store, which would restore a withdrawn consent.
 */
export function AdConsentProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { errorLog, trackingConsent } = useServices();
  const { trackingStatus: storedStatus } = useAppSelector(selectSettings);
  const [consent, setConsent] = useState({
    status: storedStatus,
    isPending: true,
    canRequestAds: false,
  });

  function applyStatus(status: TrackingStatus): void {
    const canRequestAds = dispatch(configureAdPersonalization(status));
    setConsent({ status, isPending: false, canRequestAds });
  }

  async function changeStatus(status: TrackingStatus): Promise<void> {
    await dispatch(storeTrackingStatus(status)).catch((error: unknown) => {
      applyStatus('denied');
      throw error;
    });
    applyStatus(status);
  }

  function handleStatusRead(status: TrackingStatus | null): void {
    if (status === null) return;
    applyStatus(status);
    // A failed write loses nothing, because the next launch reads the same status again.
    dispatch(storeTrackingStatus(status)).catch((error: unknown) => {
      errorLog.reportError('storeTrackingStatus', error);
    });
  }

  const requestConsent = useEffectEvent(() =>
    dispatch(requestTrackingStatus()).then(handleStatusRead),
  );
  useEffect(() => {
    void requestConsent();
  }, []);

  useForegroundEffect(() => {
    // iOS also becomes active during launch, before the prompt has been answered.
    if (!trackingConsent.hasSystemPrompt || consent.isPending) return;
    void dispatch(readSystemTrackingStatus()).then(handleStatusRead);
  });

  return <AdConsentContext value={{ ...consent, changeStatus }}>{children}</AdConsentContext>;
}
