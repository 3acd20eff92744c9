import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
  type PermissionStatus,
} from 'expo-tracking-transparency';
import { AppState, Platform } from 'react-native';
import type { TrackingStatus } from '@/lib/settings';

// The library reports the iOS status "restricted" as denied.
const TRACKING_STATUSES: Record<PermissionStatus, TrackingStatus> = {
  undetermined: 'unknown',
  granted: 'granted',
  denied: 'denied',
};

export interface TrackingConsent {
  /** False on Android, where the app asks in its own dialog and both methods return 'unknown'. */
  hasSystemPrompt: boolean;
  getStatus: () => Promise<TrackingStatus>;
  requestConsent: () => Promise<TrackingStatus>;
}

async function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export function createTrackingConsent(): TrackingConsent {
  // On Android the library answers granted without asking the user, which is not consent.
  if (Platform.OS === 'android') {
    return {
      hasSystemPrompt: false,
      getStatus: async () => 'unknown',
      requestConsent: async () => 'unknown',
    };
  }

  return {
    hasSystemPrompt: true,
    getStatus: async () => {
      const { status } = await getTrackingPermissionsAsync();
      return TRACKING_STATUSES[status];
    },
    requestConsent: async () => {
      // iOS skips the prompt while the app is inactive, as it is early in a launch.
      await waitUntilAppIsActive();
      const { status } = await requestTrackingPermissionsAsync();
      return TRACKING_STATUSES[status];
    },
  };
}
