import type { TrackingStatus } from '@/lib/settings';

export interface TrackingConsent {
  /** False on Android, where the app asks in its own dialog and both methods return 'unknown'. */
  hasSystemPrompt: boolean;
  getStatus: () => Promise<TrackingStatus>;
  requestConsent: () => Promise<TrackingStatus>;
}
