import type { ComponentType } from 'react';

type SplashAdResult = 'loaded' | 'none';

export interface AdProvider {
  setPersonalizationEnabled: (isEnabled: boolean) => void;
  requestSplash: (timeoutMs: number) => Promise<SplashAdResult>;
  /** Starts the loaded splash ad, and resolves when it has finished. */
  showSplash: () => Promise<void>;
  /** The content of the splash ad. The app draws the skip control over it. */
  Splash: ComponentType;
  isBannerAvailable: () => boolean;
  Banner: ComponentType;
}

/** The app includes no ad SDK, so this provider never has an ad. */
export function createAdProvider(): AdProvider {
  return {
    setPersonalizationEnabled: () => undefined,
    requestSplash: async () => 'none',
    showSplash: async () => undefined,
    Splash: () => null,
    isBannerAvailable: () => false,
    Banner: () => null,
  };
}
