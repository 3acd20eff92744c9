import type { TrackingStatus } from '@/lib/settings';
import type { TrackingConsent } from '@/services/trackingConsent.service';

export interface FakeTrackingConsent extends TrackingConsent {
  status: TrackingStatus;
  /** The user's answer to the system prompt, which appears only while status is 'unknown'. */
  promptAnswer: TrackingStatus;
}

export function createFakeTrackingConsent(): FakeTrackingConsent {
  const consent: FakeTrackingConsent = {
    hasSystemPrompt: true,
    status: 'unknown',
    promptAnswer: 'denied',
    getStatus: async () => consent.status,
    requestConsent: async () => {
      if (consent.status === 'unknown') consent.status = consent.promptAnswer;
      return consent.status;
    },
  };
  return consent;
}
