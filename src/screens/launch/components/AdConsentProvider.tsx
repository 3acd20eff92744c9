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
 * Requests tracking consent on mount, and keeps ad personalisation in step with it. The status is
 * local state because a failed write resets the store, which would restore a withdrawn consent.
 */
export function AdConsentProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { hasSystemPrompt } = useServices().trackingConsent;
  const { trackingStatus: storedStatus } = useAppSelector(selectSettings);
  const [consent, setConsent] = useState({
    status: storedStatus,
    isPending: true,
    canRequestAds: false,
  });

  async function changeStatus(status: TrackingStatus): Promise<void> {
    const canRequestAds = dispatch(configureAdPersonalization(status));
    setConsent({ status, isPending: false, canRequestAds });
    await dispatch(storeTrackingStatus(status));
  }

  function handleStatusRead(status: TrackingStatus | null): void {
    // A failed write loses nothing, because the next launch reads the same status again.
    if (status !== null) changeStatus(status).catch(() => undefined);
  }

  const requestConsent = useEffectEvent(() =>
    dispatch(requestTrackingStatus()).then(handleStatusRead),
  );
  useEffect(() => {
    void requestConsent();
  }, []);

  useForegroundEffect(() => {
    // iOS also becomes active during launch, before the prompt has been answered.
    if (!hasSystemPrompt || consent.isPending) return;
    void dispatch(readSystemTrackingStatus()).then(handleStatusRead);
  });

  return <AdConsentContext value={{ ...consent, changeStatus }}>{children}</AdConsentContext>;
}
