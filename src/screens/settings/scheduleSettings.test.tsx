import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { renderApp } from '@test/renderApp';
import { openTab, pickDateTime, pressButton, selectOption } from '@test/userActions';

async function openSettings(settings: Partial<Settings> = {}) {
  const services = await renderApp({
    sessions: [buildSession()],
    plotSchedules: [buildPlotSchedule()],
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
  await openTab('Settings');
  return services;
}

describe('Plot schedules section', () => {
  it.each([
    ['no schedule', []],
    ['only an archived plot', [buildPlotSchedule({ isArchived: true })]],
    ['only a schedule without sessions', [buildPlotSchedule({ plotKey: 'path' })]],
  ])('is absent with %s', async (_description, plotSchedules) => {
    await renderApp({ sessions: [buildSession()], plotSchedules });

    await openTab('Settings');

    expect(screen.queryByText('Plot schedules')).not.toBeOnTheScreen();
  });
});

describe('due notification time', () => {
  it('shows a picked time after saving', async () => {
    await openSettings();
    await pressButton('When plots are due');

    await pickDateTime('Notify me at', '06:45');
    await pressButton('Save time');

    expect(screen.getByText('Notify me at 06:45')).toBeOnTheScreen();
  });

  it('stores null for No notifications', async () => {
    const services = await openSettings();
    await pressButton('When plots are due');

    await pressButton('No notifications');

    expect(readStoredData(services).settings.dueNotificationTime).toBeNull();
  });

  it('requests an undetermined permission when a time is saved', async () => {
    const { reminderScheduler } = await openSettings({ dueNotificationTime: null });
    reminderScheduler.permission = 'undetermined';
    await pressButton('When plots are due');

    await pressButton('Save time');

    expect(reminderScheduler.promptCount).toBe(1);
  });

  it('shows an error and keeps the selection when the write fails', async () => {
    const services = await openSettings();
    await pressButton('When plots are due');
    services.disk.failWrites();

    await selectOption('18:00');
    await pressButton('Save time');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(screen.getByRole('radio', { name: '18:00' })).toBeChecked();
  });
});

describe('pausing schedules', () => {
  it('stores the date of a shortcut', async () => {
    const services = await openSettings();
    await pressButton('Pause schedules');

    await selectOption('1 month');
    await pressButton('Pause until 19 Jul');

    expect(readStoredData(services).settings.schedulesPausedUntil).toBe('2027-07-19');
  });

  it('changes the date of the current pause', async () => {
    await openSettings({ schedulesPausedUntil: '2027-07-19' });
    await pressButton('Paused until 19 Jul');

    await pickDateTime('Resume on', '2028-03-01');
    await pressButton('Pause until 1 Mar 2028');

    expect(screen.getByRole('button', { name: 'Paused until 1 Mar 2028' })).toBeOnTheScreen();
  });

  it('rejects the current date', async () => {
    await openSettings();
    await pressButton('Pause schedules');

    await pickDateTime('Resume on', '2027-06-19');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date after today.');
    expect(screen.getByRole('button', { name: 'Pause until 19 Jun' })).toBeDisabled();
  });

  it('stores null for Resume now', async () => {
    const services = await openSettings({ schedulesPausedUntil: '2027-07-19' });

    await pressButton('Resume now');

    expect(readStoredData(services).settings.schedulesPausedUntil).toBeNull();
  });

  it('restores the pause on Undo', async () => {
    const services = await openSettings({ schedulesPausedUntil: '2027-07-19' });
    await pressButton('Resume now');

    await pressButton('Undo');

    expect(readStoredData(services).settings.schedulesPausedUntil).toBe('2027-07-19');
  });

  it('shows no pause on the resume date', async () => {
    await openSettings({ schedulesPausedUntil: '2027-06-19' });

    expect(screen.getByRole('button', { name: 'Pause schedules' })).toBeOnTheScreen();
  });
});
