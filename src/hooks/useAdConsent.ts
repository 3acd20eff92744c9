import { createContext, use } from 'react';
import type { TrackingStatus } from '@/lib/settings';

interface AdConsent {
  status: TrackingStatus;
  /** True until the answer has been read or given at launch. */
  isPending: boolean;
  /** True once the ad provider has accepted the personalisation setting for status. */
  canRequestAds: boolean;
  /** Applies status at once, then stores it. Rejects when the write fails. */
  changeStatus: (status: TrackingStatus) => Promise<void>;
}

export const AdConsentContext = createContext<AdConsent | null>(null);

export function useAdConsent(): AdConsent {
  const adConsent = use(AdConsentContext);
  if (!adConsent) throw new Error('useAdConsent requires an AdConsentProvider');
  return adConsent;
}
