import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildSession } from '@test/builders';
import { advanceTime, renderApp } from '@test/renderApp';
import { enterText, fillNewSession, openTab, pressButton, TAB_ROLE } from '@test/userActions';

async function tapNotification(services: FakeServices) {
  act(() => services.reminderScheduler.tapNotification());
  await advanceTime(0);
}

describe('tapping a notification', () => {
  it('opens Records from another tab', async () => {
    const services = await renderApp();
    await openTab('Settings');

    await tapNotification(services);

    expect(screen.getByRole(TAB_ROLE, { name: 'Records' })).toBeSelected();
  });

  it('opens Records a second time', async () => {
    const services = await renderApp();
    await tapNotification(services);
    await openTab('Settings');

    await tapNotification(services);

    expect(screen.getByRole(TAB_ROLE, { name: 'Records' })).toBeSelected();
  });

  it('opens Records from Session Detail after its sheet has closed', async () => {
    const services = await renderApp({ sessions: [buildSession()] });
    await pressButton(/^Bed 3,/);
    await pressButton('Remind me');
    await pressButton('Save reminder');

    await tapNotification(services);

    expect(screen.getByRole('heading', { name: 'Records' })).toBeOnTheScreen();
  });

  it('leaves the session form open', async () => {
    const services = await renderApp();
    await fillNewSession('Bed 3');

    await tapNotification(services);

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  it('leaves the Add reminder sheet open', async () => {
    const services = await renderApp({ sessions: [buildSession()] });
    await pressButton(/^Bed 3,/);
    await pressButton('Remind me');
    await enterText('Message', 'Hoe the onions');

    await tapNotification(services);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hoe the onions');
  });
});
