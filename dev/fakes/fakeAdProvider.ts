import type { AdProvider } from '@/services/adProvider.service';
import { FakeBannerAd, FakeSplashAd } from './FakeAds';
import { waitForDelay } from './waitForDelay';

export const FAKE_AD_BEHAVIORS = ['none', 'loaded', 'slow', 'error'] as const;

const SLOW_LOAD_DELAY_MS = 5000;
const SPLASH_DURATION_MS = 5000;

export interface FakeAdProvider extends AdProvider {
  behavior: (typeof FAKE_AD_BEHAVIORS)[number];
  splashRequests: { isPersonalized: boolean }[];
  isPersonalizationEnabled: boolean;
}

export function createFakeAdProvider(): FakeAdProvider {
  function throwIfFailing(): void {
    if (provider.behavior === 'error') throw new Error('Ad request failed');
  }

  const provider: FakeAdProvider = {
    behavior: 'none',
    splashRequests: [],
    isPersonalizationEnabled: true,
    setPersonalizationEnabled: (isEnabled) => {
      provider.isPersonalizationEnabled = isEnabled;
    },
    requestSplash: async () => {
      provider.splashRequests.push({ isPersonalized: provider.isPersonalizationEnabled });
      throwIfFailing();
      if (provider.behavior === 'slow') await waitForDelay(SLOW_LOAD_DELAY_MS);
      return provider.behavior === 'none' ? 'none' : 'loaded';
    },
    showSplash: () => waitForDelay(SPLASH_DURATION_MS),
    Splash: FakeSplashAd,
    isBannerAvailable: () => {
      throwIfFailing();
      return provider.behavior === 'loaded';
    },
    Banner: FakeBannerAd,
  };
  return provider;
}
