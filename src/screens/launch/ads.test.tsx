import { screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { FakeAdProvider } from '@dev/fakes/fakeAdProvider';
import { createSeededServices } from '@test/createTestStore';
import { advanceTime, launchApp, returnToForeground } from '@test/renderApp';
import { openTab, pressButton } from '@test/userActions';

async function launchWithAds(overrides: Partial<FakeAdProvider> = {}) {
  const services = createSeededServices();
  Object.assign(services.adProvider, { behavior: 'loaded' }, overrides);
  await launchApp(services);
  return services;
}

function throwProviderError(): never {
  throw Object.assign(new Error('Ad provider failed'), { code: 'ERR_AD_PROVIDER' });
}

function expectSilentProviderError({ errorLog }: FakeServices) {
  expect(errorLog.readLog()).toContain('ERR_AD_PROVIDER');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
}

/** React logs each error that a boundary catches. */
function allowConsoleErrors() {
  jest.mocked(console.error).mockImplementation(() => undefined);
}

function queryRecordsHeading() {
  return screen.queryByRole('heading', { name: 'Records' });
}

describe('splash ad', () => {
  it('appears once it has loaded', async () => {
    await launchWithAds();

    expect(screen.getByLabelText('Test splash ad')).toBeOnTheScreen();
  });

  it('opens Records on Skip ad', async () => {
    await launchWithAds();

    await pressButton('Skip ad');

    expect(queryRecordsHeading()).toBeOnTheScreen();
  });

  it('is not ended by the load timeout', async () => {
    await launchWithAds();

    await advanceTime(4000);

    expect(screen.getByLabelText('Test splash ad')).toBeOnTheScreen();
  });

  it('opens Records when the ad ends', async () => {
    await launchWithAds();

    await advanceTime(5000);

    expect(queryRecordsHeading()).toBeOnTheScreen();
  });

  it('adds no delay when the provider has no ad', async () => {
    await launchWithAds({ behavior: 'none' });

    expect(queryRecordsHeading()).toBeOnTheScreen();
  });

  it('shows the app mark until the timeout', async () => {
    await launchWithAds({ behavior: 'slow' });

    await advanceTime(2999);

    expect(screen.getByLabelText('Tilth')).toBeOnTheScreen();
  });

  it('opens Records after 3 s when the request hangs', async () => {
    await launchWithAds({ requestSplash: () => new Promise(() => undefined) });

    await advanceTime(3000);

    expect(queryRecordsHeading()).toBeOnTheScreen();
  });

  it('never starts an ad that loads after the timeout', async () => {
    const showSplash = jest.fn();
    await launchWithAds({ behavior: 'slow', showSplash });
    await advanceTime(3000);

    await advanceTime(2000);

    expect(showSplash).not.toHaveBeenCalled();
  });

  it.each(['requestSplash', 'showSplash'])(
    'logs the error and opens Records when %s rejects',
    async (methodName) => {
      const services = await launchWithAds({ [methodName]: async () => throwProviderError() });

      expectSilentProviderError(services);
      expect(queryRecordsHeading()).toBeOnTheScreen();
    },
  );

  it.each(['setPersonalizationEnabled', 'requestSplash', 'showSplash', 'Splash'])(
    'logs the error and opens Records when %s throws',
    async (memberName) => {
      allowConsoleErrors();

      const services = await launchWithAds({ [memberName]: throwProviderError });

      expectSilentProviderError(services);
      expect(queryRecordsHeading()).toBeOnTheScreen();
    },
  );

  it('is not requested when personalisation cannot be set', async () => {
    const services = await launchWithAds({ setPersonalizationEnabled: throwProviderError });

    expect(services.adProvider.splashRequests).toEqual([]);
  });
});

describe('banner ad', () => {
  function openRecords(overrides: Partial<FakeAdProvider> = {}) {
    return launchWithAds({ requestSplash: async () => 'none', ...overrides });
  }

  it('appears on Records', async () => {
    await openRecords();

    expect(screen.getByLabelText('Advertisement')).toHaveTextContent('Test banner ad');
  });

  it('is absent from other tabs', async () => {
    await openRecords();

    await openTab('Settings');

    expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();
  });

  it('collapses when the provider has no ad', async () => {
    await openRecords({ behavior: 'none' });

    expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();
  });

  it('collapses on return to the foreground when the ad is gone', async () => {
    const services = await openRecords();
    services.adProvider.behavior = 'none';

    await returnToForeground();

    expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();
  });

  it('is replaced when the tracking status changes', async () => {
    const services = await openRecords();
    const previousBanner = screen.getByLabelText('Test banner ad');
    services.trackingConsent.status = 'granted';

    await returnToForeground();

    expect(screen.getByLabelText('Test banner ad') === previousBanner).toBe(false);
  });

  it.each(['setPersonalizationEnabled', 'isBannerAvailable', 'Banner'])(
    'logs the error and collapses when %s throws',
    async (memberName) => {
      allowConsoleErrors();

      const services = await openRecords({ [memberName]: throwProviderError });

      expectSilentProviderError(services);
      expect(queryRecordsHeading()).toBeOnTheScreen();
      expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();
    },
  );
});
