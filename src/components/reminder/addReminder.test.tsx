import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildReminder, buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { readStoredData } from '@test/createTestStore';
import { advanceTime, renderApp } from '@test/renderApp';
import { enterText, openTab, pickDateTime, pressButton, selectOption } from '@test/userActions';

async function openSheet() {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton('Add reminder');
  return services;
}

function countReminders(services: FakeServices) {
  return {
    storedCount: readStoredData(services).reminders.length,
    pendingCount: services.reminderScheduler.pendingNotifications.size,
  };
}

describe('Add reminder', () => {
  it.each([
    ['Tomorrow', '2027-06-20T08:00:00.000Z'],
    ['In 1 week', '2027-06-26T08:00:00.000Z'],
    ['In 2 weeks', '2027-07-03T08:00:00.000Z'],
  ])('sets "%s" to 09:00 local time', async (shortcut, expectedFireAt) => {
    const services = await openSheet();
    await pickDateTime('When time', '18:30');

    await selectOption(shortcut);
    await pressButton('Save reminder');

    expect(readStoredData(services).reminders).toMatchObject([{ fireAt: expectedFireAt }]);
  });

  it('keeps a shortcut at 09:00 across a daylight-saving change', async () => {
    setNow('2027-10-30T12:00+01:00');
    const services = await openSheet();

    await selectOption('Tomorrow');
    await pressButton('Save reminder');

    expect(readStoredData(services).reminders[0]?.fireAt).toBe('2027-10-31T09:00:00.000Z');
  });

  it('deselects the shortcut when another time is picked', async () => {
    await openSheet();

    await pickDateTime('When time', '18:30');

    expect(screen.getByRole('radio', { name: 'In 2 weeks' })).not.toBeChecked();
  });

  it('replaces a blank message with the default', async () => {
    const services = await openSheet();

    await enterText('Message', '  ');
    await pressButton('Save reminder');

    expect(readStoredData(services).reminders[0]?.message).toBe('Time for your next weeding round');
  });

  it('closes with a toast that gives the time', async () => {
    await openSheet();

    await selectOption('In 1 week');
    await pressButton('Save reminder');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Reminder set: Sat 26 Jun, 09:00');
  });

  it('ignores a second tap on Save reminder', async () => {
    const services = await openSheet();
    const saveButton = screen.getByRole('button', { name: 'Save reminder' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(countReminders(services)).toEqual({ storedCount: 1, pendingCount: 1 });
  });

  it('rejects a past time', async () => {
    const services = await openSheet();

    await pickDateTime('When date', '2027-06-19');
    await pressButton('Save reminder');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time in the future.');
    expect(countReminders(services)).toEqual({ storedCount: 0, pendingCount: 0 });
  });

  it('rejects a time that passes during the permission prompt', async () => {
    const services = await openSheet();
    services.reminderScheduler.requestPermission = async () => {
      setNow('2027-06-19T12:02+01:00');
      return 'granted';
    };

    await pickDateTime('When date', '2027-06-19');
    await pickDateTime('When time', '12:01');
    await pressButton('Save reminder');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time in the future.');
    expect(countReminders(services)).toEqual({ storedCount: 0, pendingCount: 0 });
  });

  it('rejects a message of 201 characters without truncating it', async () => {
    await openSheet();

    await enterText('Message', 'a'.repeat(201));
    await pressButton('Save reminder');

    expect(screen.getByRole('alert')).toHaveTextContent('Message can be at most 200 characters.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(201));
  });

  it('shows an error and saves nothing when scheduling fails', async () => {
    const services = await openSheet();
    services.reminderScheduler.shouldFailScheduling = true;

    await pressButton('Save reminder');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't set the reminder. Try again.");
    expect(countReminders(services)).toEqual({ storedCount: 0, pendingCount: 0 });
  });

  it('shows an error and keeps the message when the write fails', async () => {
    const services = await openSheet();
    services.disk.failWrites();

    await enterText('Message', 'Hoe the onions');
    await pressButton('Save reminder');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hoe the onions');
  });
});

describe('Add reminder with notifications denied', () => {
  async function saveWithoutPermission() {
    const services = await renderApp({ sessions: [buildSession()] });
    services.reminderScheduler.permission = 'denied';
    await pressButton(/^Bed 3,/);
    await pressButton('Remind me');
    await pressButton('Save reminder');
    return services;
  }

  it('saves nothing and explains how to enable notifications', async () => {
    const services = await saveWithoutPermission();

    expect(screen.getByRole('alert')).toHaveTextContent(/Allow notifications for Tilth/);
    expect(countReminders(services)).toEqual({ storedCount: 0, pendingCount: 0 });
  });

  it('opens the system settings', async () => {
    const services = await saveWithoutPermission();

    await pressButton('Open Settings');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('saves on a retry after permission is granted', async () => {
    const services = await saveWithoutPermission();
    services.reminderScheduler.permission = 'granted';

    await pressButton('Save reminder');

    expect(countReminders(services)).toEqual({ storedCount: 1, pendingCount: 1 });
  });
});

describe('Remind me', () => {
  it('adds a reminder two weeks ahead that names the plot and the weed', async () => {
    const services = await renderApp({ sessions: [buildSession()] });
    await pressButton(/^Bed 3,/);

    await pressButton('Remind me');
    await pressButton('Save reminder');

    expect(readStoredData(services).reminders).toMatchObject([
      { fireAt: '2027-07-03T08:00:00.000Z', message: 'Check Bed 3 for Bindweed' },
    ]);
  });

  it('is absent from a session in progress', async () => {
    await renderApp({ sessions: [buildSession({ endAt: null })] });

    await pressButton(/^Bed 3,/);

    expect(screen.queryByRole('button', { name: 'Remind me' })).not.toBeOnTheScreen();
  });

  describe('with 20 upcoming reminders', () => {
    beforeEach(async () => {
      const reminders = Array.from({ length: 20 }, () => buildReminder());
      await renderApp({ sessions: [buildSession()], reminders });
      await pressButton(/^Bed 3,/);
      await pressButton('Remind me');
    });

    it('states the limit instead of showing the form', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(
        'You can have up to 20 reminders. Delete one in Settings to add another.',
      );
      expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    });

    it('opens Settings from Show reminders', async () => {
      await pressButton('Show reminders');

      expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });
  });
});
