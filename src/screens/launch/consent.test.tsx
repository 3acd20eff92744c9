import { fireEvent, screen } from '@testing-library/react-native';
import { waitForDelay } from '@dev/fakes/waitForDelay';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { advanceTime, launchApp, renderApp, restartApp, returnToForeground } from '@test/renderApp';
import { pressButton } from '@test/userActions';

describe('system consent prompt', () => {
  async function launchWithDelayedAnswer(delayMs: number) {
    const services = createSeededServices();
    services.adProvider.behavior = 'loaded';
    services.trackingConsent.requestConsent = () => waitForDelay(delayMs).then(() => 'granted');
    await launchApp(services);
    return services;
  }

  it('stores the answer', async () => {
    const services = await renderApp();

    expect(readStoredData(services).settings.trackingStatus).toBe('denied');
  });

  it('does not appear on the second launch', async () => {
    const services = await renderApp();
    const requestConsent = jest.spyOn(services.trackingConsent, 'requestConsent');

    await restartApp(services);

    expect(requestConsent).not.toHaveBeenCalled();
  });

  it('requests no ad when the app becomes active before the answer', async () => {
    const services = await launchWithDelayedAnswer(5000);

    await returnToForeground();

    expect(services.adProvider.splashRequests).toEqual([]);
  });

  it('requests the splash ad after the answer', async () => {
    const services = await launchWithDelayedAnswer(5000);

    await advanceTime(5000);

    expect(services.adProvider.splashRequests).toEqual([{ isPersonalized: true }]);
  });

  it('opens Records without a banner after 8 s with no answer', async () => {
    await launchWithDelayedAnswer(20_000);

    await advanceTime(8000);

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();
  });

  it('shows the banner but no splash ad after a late answer', async () => {
    const services = await launchWithDelayedAnswer(20_000);
    await advanceTime(8000);

    await advanceTime(12_000);

    expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
    expect(services.adProvider.splashRequests).toEqual([]);
  });

  it.each(['denied', 'restricted', 'unknown'] as const)(
    'requests a non-personalised ad for the answer %s',
    async (promptAnswer) => {
      const services = createSeededServices();
      services.trackingConsent.promptAnswer = promptAnswer;

      await launchApp(services);

      expect(services.adProvider.splashRequests).toEqual([{ isPersonalized: false }]);
    },
  );

  it.each(['getStatus', 'requestConsent'] as const)(
    'logs the error and opens Records when %s rejects',
    async (methodName) => {
      const services = createSeededServices();
      jest.spyOn(services.trackingConsent, methodName).mockRejectedValue(new Error('Unavailable'));

      await launchApp(services);

      expect(services.errorLog.readLog()).toContain('requestTrackingStatus\nError');
      expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
    },
  );

  it('opens Records without an error when the disk is full', async () => {
    const services = createSeededServices();
    services.disk.failWrites();

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('consent dialog', () => {
  async function launchWithoutSystemPrompt() {
    const services = createSeededServices();
    services.trackingConsent.hasSystemPrompt = false;
    await launchApp(services);
    return services;
  }

  it('waits for an answer before any ad request', async () => {
    const services = await launchWithoutSystemPrompt();

    await advanceTime(20_000);

    expect(screen.getByText('Allow ad tracking?')).toBeOnTheScreen();
    expect(services.adProvider.splashRequests).toEqual([]);
  });

  it.each([
    ['Allow', true],
    ["Don't allow", false],
  ])(
    'follows "%s" with an ad request whose isPersonalized is %s',
    async (label, isPersonalized) => {
      const services = await launchWithoutSystemPrompt();

      await pressButton(label);

      expect(services.adProvider.splashRequests).toEqual([{ isPersonalized }]);
    },
  );

  it('stores a dismissal as denied', async () => {
    const services = await launchWithoutSystemPrompt();

    fireEvent(screen.getByText('Allow ad tracking?'), 'accessibilityEscape');
    await advanceTime(0);

    expect(readStoredData(services).settings.trackingStatus).toBe('denied');
  });

  it('does not appear on the second launch', async () => {
    const services = await launchWithoutSystemPrompt();
    await pressButton("Don't allow");

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
  });

  it.each(['Allow', "Don't allow"])('opens Records when "%s" cannot be stored', async (label) => {
    const services = await launchWithoutSystemPrompt();
    services.disk.failWrites();

    await pressButton(label);

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
  });
});
