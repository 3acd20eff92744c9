import { useEffect, useEffectEvent, useState } from 'react';
import { useAdConsent } from '@/hooks/useAdConsent';
import { useServices } from '@/hooks/useServices';
import { useTimeout } from './useTimeout';

const SPLASH_AD_TIMEOUT_MS = 3000;

/**
 * Loads and starts the splash ad. Calls onFinished when the ad ends, fails or does not load in
 * time; the caller must then unmount, so that an ad that loads later is never shown.
 */
export function useSplashAd(onFinished: () => void): { isLoaded: boolean } {
  const { adProvider, errorLog } = useServices();
  const { canRequestAds } = useAdConsent();
  const [isLoaded, setIsLoaded] = useState(false);
  const finishAd = useEffectEvent(onFinished);
  const handleError = useEffectEvent((error: unknown) => {
    errorLog.reportError('runSplashAd', error);
    onFinished();
  });

  useTimeout(onFinished, isLoaded ? null : SPLASH_AD_TIMEOUT_MS);

  useEffect(() => {
    if (!canRequestAds) {
      finishAd();
      return;
    }
    adProvider
      .requestSplash(SPLASH_AD_TIMEOUT_MS)
      .then((result) => (result === 'loaded' ? setIsLoaded(true) : finishAd()), handleError);
  }, [adProvider, canRequestAds]);

  useEffect(() => {
    if (isLoaded) adProvider.showSplash().then(() => finishAd(), handleError);
  }, [adProvider, isLoaded]);

  return { isLoaded };
}
