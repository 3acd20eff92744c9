import { screen } from '@testing-library/react-native';
import type { ScheduleChanges } from '@/lib/schedules/plotSchedule';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, selectOption } from '@test/userActions';

/** Bed 3 was weeded every 10 days, most recently 10 days ago. */
function renderPlot(changes?: ScheduleChanges, schedulesPausedUntil: string | null = null) {
  return renderApp({
    sessions: ['06-09', '05-30', '05-20'].map((date) =>
      buildSession({ startAt: `2027-${date}T09:00Z` }),
    ),
    plotSchedules: changes ? [buildPlotSchedule(changes)] : [],
    settings: { ...DEFAULT_SETTINGS, trackingStatus: 'denied', schedulesPausedUntil },
  });
}

async function openPlotHistory(...args: Parameters<typeof renderPlot>) {
  const services = await renderPlot(...args);
  await pressButton('Plots');
  await pressButton(/^Bed 3: /);
  return services;
}

describe('schedule sheet', () => {
  async function openScheduleSheet() {
    const services = await openPlotHistory();
    await pressButton(/^Set a schedule/);
    return services;
  }

  it('saves the suggested interval by default', async () => {
    await openScheduleSheet();

    await pressButton('Save schedule');

    expect(screen.getByLabelText('Edit schedule: Every 10 days, Due today')).toBeOnTheScreen();
  });

  it('previews the due date of a preset', async () => {
    await openScheduleSheet();

    await selectOption('2 weeks');

    expect(screen.getByText(/^Wed,? 23 Jun$/)).toBeOnTheScreen();
  });

  it.each(['', '366'])('rejects the typed interval %j', async (text) => {
    await openScheduleSheet();

    await enterText('Days between rounds', text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 365.');
    expect(screen.getByRole('button', { name: 'Save schedule' })).toBeDisabled();
  });

  it('stays open when the write fails', async () => {
    const services = await openScheduleSheet();
    services.disk.failWrites();

    await pressButton('Save schedule');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(screen.getByText('How often for Bed 3?')).toBeOnTheScreen();
  });

  it('keeps the schedule when notification permission is denied', async () => {
    const services = await openScheduleSheet();
    services.reminderScheduler.permission = 'undetermined';
    services.reminderScheduler.promptAnswer = 'denied';

    await pressButton('Save schedule');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Schedule saved. Notifications are off/);
    expect(readStoredData(services).plotSchedules).toMatchObject([{ intervalDays: 10 }]);
  });

  it('removes the interval after No schedule', async () => {
    const services = await openPlotHistory({ intervalDays: 10 });
    await pressButton(/^Edit schedule/);

    await pressButton('No schedule');

    expect(readStoredData(services).plotSchedules).toMatchObject([{ intervalDays: null }]);
  });
});

describe('snooze sheet', () => {
  beforeEach(async () => {
    await openPlotHistory({ intervalDays: 7 });
    await pressButton('Snooze');
    await pressButton(/^For 3 days/);
  });

  it('postpones the due date', () => {
    expect(screen.getByText('Due in 3 days · 22 Jun')).toBeOnTheScreen();
  });

  it('restores the due date after Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
  });

  it('restores the due date after Cancel snooze', async () => {
    await pressButton('Snoozed');
    await pressButton('Cancel snooze');

    expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
  });
});

describe('ScheduleCard', () => {
  it('shows the end date of a pause', async () => {
    await openPlotHistory({ intervalDays: 7 }, '2027-08-01');

    expect(screen.getByText('Paused until 1 Aug')).toBeOnTheScreen();
  });
});

describe('ScheduleSuggestion', () => {
  it('shows the suggested interval on Session Detail', async () => {
    await renderPlot();

    await pressButton(/^Bed 3,.* 9 Jun/);

    expect(screen.getByText('You weed it about every 10 days.')).toBeOnTheScreen();
  });

  it.each([{ intervalDays: 14 }, { intervalDays: null, isArchived: true }])(
    'is absent for %j',
    async (changes) => {
      await renderPlot(changes);

      await pressButton(/^Bed 3,.* 9 Jun/);

      expect(screen.queryByText('Set a schedule')).not.toBeOnTheScreen();
    },
  );
});
