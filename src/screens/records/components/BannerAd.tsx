import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useAdConsent } from '@/hooks/useAdConsent';
import { BAR_OVERLAP } from '@/hooks/useContentStyle';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services/services';

function isBannerAvailable({ adProvider, errorLog }: Services): boolean {
  return errorLog.tryOperation('isBannerAvailable', () => adProvider.isBannerAvailable()) ?? false;
}

function BannerSlot(): ReactNode {
  const services = useServices();
  const { Banner } = services.adProvider;
  const [isAvailable, setIsAvailable] = useState(() => isBannerAvailable(services));

  useForegroundEffect(() => setIsAvailable(isBannerAvailable(services)));

  if (!isAvailable) return null;
  // The slot overlaps the content as the tab bar would, and the tab bar overlaps its padding.
  return (
    <View
      className="border-t border-separator bg-background"
      style={{ marginTop: -BAR_OVERLAP, paddingBottom: BAR_OVERLAP }}
    >
      <View role="group" aria-label="Advertisement" className="py-2">
        <Banner />
      </View>
    </View>
  );
}

/** A ScreenLayout footer that takes no space when there is no ad or the provider fails. */
export function BannerAd(): ReactNode {
  const { errorLog } = useServices();
  const { status, canRequestAds } = useAdConsent();

  if (!canRequestAds) return null;
  // The key replaces an ad that was requested under a previous status.
  return (
    <ErrorBoundary
      key={status}
      fallback={null}
      onError={(error) => errorLog.reportError('renderBannerAd', error)}
    >
      <BannerSlot />
    </ErrorBoundary>
  );
}
