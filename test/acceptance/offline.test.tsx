import { screen } from '@testing-library/react-native';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { launchApp } from '@test/renderApp';
import { fillNewSession, pressButton } from '@test/userActions';

describe('Acceptance 11: offline', () => {
  /** The ad provider is the only service that could use the network. */
  async function launchOffline() {
    const services = createSeededServices();
    services.adProvider.behavior = 'error';
    await launchApp(services);
    return services;
  }

  it('opens Records without a splash ad', async () => {
    await launchOffline();

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Test splash ad')).not.toBeOnTheScreen();
  });

  it('shows no banner', async () => {
    await launchOffline();

    expect(screen.queryByLabelText('Advertisement')).not.toBeOnTheScreen();
  });

  it('saves a session', async () => {
    const services = await launchOffline();

    await fillNewSession('Bed 3', 'Bindweed');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([{ plot: 'Bed 3' }]);
  });
});
