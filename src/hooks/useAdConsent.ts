import { createContext, use } from 'react';
import type { TrackingStatus } from '@/lib/settings';

interface AdConsent {
  /** The status that ad requests use. After a failed write it can differ from the stored one. */
  status: TrackingStatus;
  /** True until the answer has been read or given at launch. */
  isPending: boolean;
  /** True once the ad provider has accepted the personalisation setting for status. */
  canRequestAds: boolean;
  /** Stores and applies status. When the write fails, applies 'denied' and rejects. */
  changeStatus: (status: TrackingStatus) => Promise<void>;
}

export const AdConsentContext = createContext<AdConsent | null>(null);

export function useAdConsent(): AdConsent {
  const adConsent = use(AdConsentContext);
  if (!adConsent) throw new Error('useAdConsent requires an AdConsentProvider');
  return adConsent;
}
