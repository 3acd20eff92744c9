import { screen } from '@testing-library/react-native';
import type { Reminder } from '@/lib/reminders/reminder';
import type { NotificationPermissionStatus } from '@/services/reminderScheduler.service';
import { buildReminder } from '@test/builders';
import { setNow } from '@test/clock';
import { createSeededServices, readStoredData } from '@test/createTestStore';
import { getLabels } from '@test/queries';
import { advanceTime, launchApp, renderApp, returnToForeground } from '@test/renderApp';
import {
  doubleTapButton,
  enterText,
  openTab,
  pressButton,
  requestRowDeletion,
} from '@test/userActions';

async function openSettings(reminders: Reminder[]) {
  const services = await renderApp({ reminders });
  await openTab('Settings');
  return services;
}

function getReminderLabels() {
  return getLabels('button', /, \d\d:\d\d$/);
}

describe('reminder lists', () => {
  const dueSoonReminder = buildReminder({ message: 'Hoe', fireAt: '2027-06-19T12:01+01:00' });

  it('shows an empty state when no reminder is upcoming', async () => {
    await openSettings([]);

    expect(screen.getByText('No upcoming reminders')).toBeOnTheScreen();
  });

  it('lists upcoming reminders soonest first, then fired ones latest first', async () => {
    await openSettings([
      buildReminder({ message: 'Dig', fireAt: '2027-06-01T09:00+01:00', state: 'fired' }),
      buildReminder({ message: 'Mow', fireAt: '2027-07-03T09:00+01:00' }),
      buildReminder({ message: 'Rake', fireAt: '2027-06-18T09:00+01:00', state: 'fired' }),
      buildReminder({ message: 'Hoe', fireAt: '2027-06-20T18:30+01:00' }),
    ]);

    expect(getReminderLabels()).toEqual([
      'Hoe, Tomorrow, 18:30',
      'Mow, Sat 3 Jul, 09:00',
      'Rake, Fired · Yesterday, 09:00',
      'Dig, Fired · Tue 1 Jun, 09:00',
    ]);
  });

  it('omits a reminder that fired 31 days ago', async () => {
    await openSettings([buildReminder({ fireAt: '2027-05-19T12:00+01:00', state: 'fired' })]);

    expect(getReminderLabels()).toEqual([]);
  });

  it('shows a reminder as fired at its fireAt while Settings is open', async () => {
    await openSettings([dueSoonReminder]);

    await advanceTime(60_000);

    expect(getReminderLabels()).toEqual(['Hoe, Fired · Today, 12:01']);
  });

  it('moves a past reminder to fired on return to the foreground', async () => {
    const services = await openSettings([dueSoonReminder]);
    setNow('2027-06-19T15:00+01:00');

    await returnToForeground();

    expect(getReminderLabels()).toEqual(['Hoe, Fired · Today, 12:01']);
    expect(readStoredData(services).reminders).toMatchObject([{ state: 'fired' }]);
  });

  it('shows a past reminder as fired when the disk is full at launch', async () => {
    const services = createSeededServices({ reminders: [dueSoonReminder] });
    services.disk.failWrites();
    setNow('2027-06-19T15:00+01:00');

    await launchApp(services);
    await openTab('Settings');

    expect(getReminderLabels()).toEqual(['Hoe, Fired · Today, 12:01']);
  });

  it('restores the lost notification of an upcoming reminder at launch', async () => {
    const services = await renderApp({ reminders: [buildReminder({ notificationId: 'n1' })] });

    expect([...services.reminderScheduler.pendingNotifications.keys()]).toEqual(['n1']);
  });

  describe('with 20 upcoming reminders', () => {
    const reminders = [dueSoonReminder, ...Array.from({ length: 19 }, () => buildReminder())];

    it('disables Add reminder and states the limit', async () => {
      await openSettings(reminders);

      expect(
        screen.getByRole('button', {
          name: 'You can have up to 20 reminders. Delete one to add another.',
        }),
      ).toBeDisabled();
    });

    it('accepts another after one has fired', async () => {
      const services = await openSettings(reminders);
      await advanceTime(60_000);

      await pressButton('Add reminder');
      await pressButton('Save reminder');

      expect(readStoredData(services).reminders).toHaveLength(21);
    });
  });
});

describe('editing a reminder', () => {
  it('changes the message and keeps the time', async () => {
    await openSettings([buildReminder({ message: 'Hoe', fireAt: '2027-06-20T18:30+01:00' })]);
    await pressButton(/^Hoe,/);

    await enterText('Message', 'Mow');
    await pressButton('Save reminder');

    expect(getReminderLabels()).toEqual(['Mow, Tomorrow, 18:30']);
  });

  it('schedules a fired reminder 14 days ahead by default', async () => {
    await openSettings([buildReminder({ message: 'Hoe', fireAt: '2027-06-18T18:30+01:00' })]);
    await pressButton(/^Hoe, Fired/);

    await pressButton('Save reminder');

    expect(getReminderLabels()).toEqual(['Hoe, Sat 3 Jul, 09:00']);
  });

  it('does not affect the next Add reminder', async () => {
    await openSettings([buildReminder({ message: 'Hoe' })]);
    await pressButton(/^Hoe,/);
    await pressButton('Close');

    await pressButton('Add reminder');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('notification permission row', () => {
  async function openSettingsWithPermission(
    permission: NotificationPermissionStatus,
    reminders = [buildReminder()],
  ) {
    const services = await openSettings(reminders);
    services.reminderScheduler.permission = permission;
    await returnToForeground();
    return services;
  }

  it('appears when notifications are turned off', async () => {
    await openSettingsWithPermission('denied');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const services = await openSettingsWithPermission('denied');

    await pressButton('Open Settings for notifications');

    expect(services.systemSettings.openedPages).toEqual(['app']);
  });

  it('disappears when notifications are turned on', async () => {
    const services = await openSettingsWithPermission('denied');
    services.reminderScheduler.permission = 'granted';

    await returnToForeground();

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('disappears when Allow notifications is granted', async () => {
    await openSettingsWithPermission('undetermined');

    await pressButton('Allow notifications');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('is absent while the permission is undetermined and nothing needs it', async () => {
    await openSettingsWithPermission('undetermined', []);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('deleting a reminder', () => {
  const reminder = buildReminder({ message: 'Hoe' });

  it('does not happen on a double tap', async () => {
    const services = await openSettings([reminder]);

    await doubleTapButton(/^Hoe,/, 'Delete reminder');

    expect(readStoredData(services).reminders).toMatchObject([{ state: 'scheduled' }]);
  });

  it('is available in the Edit reminder sheet', async () => {
    await openSettings([reminder]);
    await pressButton(/^Hoe,/);

    await pressButton('Delete reminder');

    expect(getReminderLabels()).toEqual([]);
  });

  it('is reversed by Undo', async () => {
    await openSettings([reminder]);
    await requestRowDeletion(/^Hoe,/);

    await pressButton('Undo');

    expect(getReminderLabels()).toEqual(['Hoe, Sat 3 Jul, 09:00']);
  });

  it('removes its row and its notification', async () => {
    const services = await openSettings([reminder]);

    await requestRowDeletion(/^Hoe,/);

    expect(getReminderLabels()).toEqual([]);
    expect(services.reminderScheduler.pendingNotifications.size).toBe(0);
  });

  it('removes the row of a fired reminder', async () => {
    await openSettings([buildReminder({ message: 'Hoe', fireAt: '2027-06-18T09:00+01:00' })]);

    await requestRowDeletion(/^Hoe, Fired/);

    expect(getReminderLabels()).toEqual([]);
  });

  it('shows an error and keeps the row when the write fails', async () => {
    const services = await openSettings([reminder]);
    services.disk.failWrites();

    await requestRowDeletion(/^Hoe,/);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(getReminderLabels()).toEqual(['Hoe, Sat 3 Jul, 09:00']);
  });

  it('shows an error and keeps the row when the cancellation fails', async () => {
    const services = await openSettings([reminder]);
    services.reminderScheduler.shouldFailCancellation = true;

    await requestRowDeletion(/^Hoe,/);

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't delete the reminder. Try again.");
    expect(getReminderLabels()).toEqual(['Hoe, Sat 3 Jul, 09:00']);
  });
});

describe('exact-alarm row', () => {
  it('opens the system setting', async () => {
    const services = createSeededServices();
    services.systemSettings.hasExactAlarmSetting = true;
    await launchApp(services);
    await openTab('Settings');

    await pressButton('Get reminders on time');

    expect(services.systemSettings.openedPages).toEqual(['exact_alarm']);
  });

  it('is absent when the phone has no such setting', async () => {
    await openSettings([]);

    expect(screen.queryByRole('button', { name: 'Get reminders on time' })).not.toBeOnTheScreen();
  });
});
