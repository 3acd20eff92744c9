import { screen } from '@testing-library/react-native';
import { setNow } from '@test/clock';
import { readStoredData } from '@test/createTestStore';
import { getLabels } from '@test/queries';
import { launchApp, renderApp } from '@test/renderApp';
import { enterText, openTab, pickDateTime, pressButton } from '@test/userActions';

describe('Acceptance 9: reminder', () => {
  async function addReminderAndCloseApp() {
    const services = await renderApp();
    await openTab('Settings');
    await pressButton('Add reminder');
    await pickDateTime('When date', '2027-06-19');
    await pickDateTime('When time', '12:02');
    await enterText('Message', 'Hoe the onions');
    await pressButton('Save reminder');
    screen.unmount();
    return services;
  }

  it('delivers a notification with the message two minutes later', async () => {
    const services = await addReminderAndCloseApp();

    setNow('2027-06-19T12:02+01:00');

    expect(services.reminderScheduler.deliverDueNotifications()).toEqual([
      { fireAt: '2027-06-19T11:02:00.000Z', message: 'Hoe the onions' },
    ]);
  });

  it('shows the reminder as fired on the next launch', async () => {
    const services = await addReminderAndCloseApp();
    setNow('2027-06-19T12:05+01:00');

    await launchApp(services);
    await openTab('Settings');

    expect(getLabels('button', /^Hoe/)).toEqual(['Hoe the onions, Fired · Today, 12:02']);
    expect(readStoredData(services).reminders).toMatchObject([{ state: 'fired' }]);
  });
});
