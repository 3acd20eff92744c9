import { AppState, Platform, type AppStateStatus } from 'react-native';
import { createTrackingConsent } from './trackingConsent.service';

jest.mock('expo-tracking-transparency', () => ({
  getTrackingPermissionsAsync: jest.fn(),
  requestTrackingPermissionsAsync: jest.fn(),
}));

const { getTrackingPermissionsAsync, requestTrackingPermissionsAsync } = jest.requireMock(
  'expo-tracking-transparency',
);

const STATUS_CASES = [
  ['undetermined', 'unknown'],
  ['granted', 'granted'],
  ['denied', 'denied'],
];

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  for (const listener of appStateListeners) listener(appState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  getTrackingPermissionsAsync.mockResolvedValue({ status: 'granted' });
  requestTrackingPermissionsAsync.mockResolvedValue({ status: 'granted' });
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('createTrackingConsent on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('has a system prompt', () => {
    expect(createTrackingConsent().hasSystemPrompt).toBe(true);
  });

  it.each(STATUS_CASES)('reports the current status %s as %s', async (status, expectedStatus) => {
    getTrackingPermissionsAsync.mockResolvedValue({ status });

    expect(await createTrackingConsent().getStatus()).toBe(expectedStatus);
  });

  it.each(STATUS_CASES)('reports the prompt result %s as %s', async (status, expectedStatus) => {
    requestTrackingPermissionsAsync.mockResolvedValue({ status });

    expect(await createTrackingConsent().requestConsent()).toBe(expectedStatus);
  });

  describe('when consent is requested while the app is inactive', () => {
    let statusPromise: Promise<string>;

    beforeEach(async () => {
      await setAppState('inactive');
      statusPromise = createTrackingConsent().requestConsent();
    });

    it('does not prompt in the background', async () => {
      await setAppState('background');

      expect(requestTrackingPermissionsAsync).not.toHaveBeenCalled();
    });

    it('prompts when the app becomes active', async () => {
      await setAppState('active');

      expect(await statusPromise).toBe('granted');
    });

    it('removes its listener when the app becomes active', async () => {
      await setAppState('active');

      expect(appStateListeners.size).toBe(0);
    });
  });
});

describe('createTrackingConsent on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('has no system prompt', () => {
    expect(createTrackingConsent().hasSystemPrompt).toBe(false);
  });

  it.each(['getStatus', 'requestConsent'] as const)(
    'returns unknown from %s, although the library answers granted',
    async (methodName) => {
      expect(await createTrackingConsent()[methodName]()).toBe('unknown');
    },
  );
});
