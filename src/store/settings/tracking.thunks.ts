import type { TrackingStatus } from '@/lib/settings';
import { commitChange } from '../persistence/commitChange';
import type { AppThunk } from '../types';
import { selectSettings, settingsChanged } from './settings.slice';

/** Resolves with 'unknown' when the system call fails. */
export function readSystemTrackingStatus(): AppThunk<Promise<TrackingStatus>> {
  return async (_dispatch, _getState, { errorLog, trackingConsent }) => {
    try {
      return await trackingConsent.getStatus();
    } catch (error) {
      errorLog.reportError('readTrackingStatus', error);
      return 'unknown';
    }
  };
}

/**
 * Shows the system prompt if it is unanswered. Resolves with 'unknown' when a system call fails,
 * and with null when the app must ask in its own dialog.
 */
export function requestTrackingStatus(): AppThunk<Promise<TrackingStatus | null>> {
  return async (_dispatch, getState, { errorLog, trackingConsent }) => {
    if (!trackingConsent.hasSystemPrompt) {
      const { trackingStatus } = selectSettings(getState());
      return trackingStatus === 'unknown' ? null : trackingStatus;
    }
    try {
      const status = await trackingConsent.getStatus();
      return status === 'unknown' ? await trackingConsent.requestConsent() : status;
    } catch (error) {
      errorLog.reportError('requestTrackingStatus', error);
      return 'unknown';
    }
  };
}

/** Returns false when the provider throws; its ads could then be personalised without consent. */
export function configureAdPersonalization(status: TrackingStatus): AppThunk<boolean> {
  return (_dispatch, _getState, { adProvider, errorLog }) => {
    try {
      adProvider.setPersonalizationEnabled(status === 'granted');
      return true;
    } catch (error) {
      errorLog.reportError('setAdPersonalization', error);
      return false;
    }
  };
}

export function storeTrackingStatus(trackingStatus: TrackingStatus): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectSettings(getState()).trackingStatus === trackingStatus) return;
    await dispatch(commitChange(() => settingsChanged({ trackingStatus })));
  };
}
