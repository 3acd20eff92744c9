import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS, type TrackingStatus } from '@/lib/settings';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { advanceTime, launchApp, renderApp, returnToForeground } from '@test/renderApp';
import { openTab, pressButton } from '@test/userActions';

describe('privacy note', () => {
  it('renders in Settings', async () => {
    await renderApp();

    await openTab('Settings');

    expect(
      screen.getByText(
        "Your records, notes and photos stay on this device, and are left out of your phone's cloud backup. To move them to a new phone, use Tilth's own backup file.",
      ),
    ).toBeOnTheScreen();
  });
});

describe('tracking status with a system prompt', () => {
  async function openSettings(status: TrackingStatus) {
    const services = createSeededServices();
    services.trackingConsent.promptAnswer = status;
    await launchApp(services);
    await openTab('Settings');
    return services;
  }

  it.each([
    ['granted', 'Allowed'],
    ['denied', 'Not allowed'],
    ['restricted', 'Restricted on this phone'],
    ['unknown', 'Not chosen yet'],
  ] as const)('shows %s as "%s"', async (status, expectedLabel) => {
    await openSettings(status);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens the system settings when denied', async () => {
    const services = await openSettings('denied');

    await pressButton('Open Settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('follows a change made in the system settings', async () => {
    const services = await openSettings('denied');
    services.trackingConsent.status = 'granted';

    await returnToForeground();

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
    expect(services.adProvider.isPersonalizationEnabled).toBe(true);
  });

  it('disables personalisation after a withdrawal that cannot be stored', async () => {
    const services = await openSettings('granted');
    services.disk.failWrites();
    services.trackingConsent.status = 'denied';

    await returnToForeground();

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    expect(services.adProvider.isPersonalizationEnabled).toBe(false);
  });

  it('disables personalisation when the status can no longer be read', async () => {
    const services = await openSettings('granted');
    jest.spyOn(services.trackingConsent, 'getStatus').mockRejectedValue(new Error('Unavailable'));

    await returnToForeground();

    expect(services.adProvider.isPersonalizationEnabled).toBe(false);
  });
});

describe('tracking status without a system prompt', () => {
  async function openSettings(trackingStatus: TrackingStatus) {
    const services = createSeededServices({ settings: { ...DEFAULT_SETTINGS, trackingStatus } });
    services.trackingConsent.hasSystemPrompt = false;
    await launchApp(services);
    await openTab('Settings');
    return services;
  }

  async function toggleTracking() {
    fireEvent.press(screen.getByRole('switch', { name: 'Allow ad tracking' }));
    await advanceTime(0);
  }

  it('stores a change made with the switch', async () => {
    const services = await openSettings('denied');

    await toggleTracking();

    expect(readStoredData(services).settings.trackingStatus).toBe('granted');
  });

  it('disables personalisation when the switch is turned off', async () => {
    const services = await openSettings('granted');

    await toggleTracking();

    expect(services.adProvider.isPersonalizationEnabled).toBe(false);
  });

  it('shows an error when the change cannot be stored', async () => {
    const services = await openSettings('granted');
    services.disk.failWrites();

    await toggleTracking();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
  });

  it.each([
    ['granted', 'Allowed', true],
    ['denied', 'Not allowed', false],
  ] as const)('shows the stored answer %s after a failed write', async (status, label, checked) => {
    const services = await openSettings(status);
    services.disk.failWrites();

    await toggleTracking();

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Allow ad tracking', checked })).toBeOnTheScreen();
  });

  it.each(['granted', 'denied'] as const)(
    'disables personalisation after a failed change from %s',
    async (status) => {
      const services = await openSettings(status);
      services.disk.failWrites();

      await toggleTracking();

      expect(services.adProvider.isPersonalizationEnabled).toBe(false);
    },
  );

  it('keeps the stored answer on return to the foreground', async () => {
    await openSettings('granted');

    await returnToForeground();

    expect(screen.getByRole('switch', { name: 'Allow ad tracking' })).toBeChecked();
  });
});
