import { screen } from '@testing-library/react-native';
import type { Session } from '@/lib/sessions/session';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

function renderOverduePlot(...otherSessions: Session[]) {
  return renderApp({
    sessions: [...otherSessions, buildSession({ plot: 'Bed 2', startAt: '2027-06-02T09:00Z' })],
    plotSchedules: [buildPlotSchedule({ plotKey: 'bed 2' })],
  });
}

describe('Start', () => {
  it('shows a running timer after one tap', async () => {
    await renderOverduePlot();

    await pressButton('Start Bed 2');

    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
  });

  it('returns from Plots to the timer on Records', async () => {
    await renderOverduePlot();
    await pressButton('Plots');

    await pressButton('Start Bed 2');

    expect(screen.getByText('Bed 2 · Bindweed')).toBeOnTheScreen();
  });

  it('lists the plot as due again after Undo', async () => {
    await renderOverduePlot();
    await pressButton('Start Bed 2');

    await pressButton('Undo');

    expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
  });

  it('shows an error when the write fails', async () => {
    const services = await renderOverduePlot();
    services.disk.failWrites();

    await pressButton('Start Bed 2');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
  });
});

describe('Start while a timer runs', () => {
  async function openConflictDialog(startAt: string) {
    const services = await renderOverduePlot(buildSession({ plot: 'Bed 7', startAt, endAt: null }));
    await pressButton('Start Bed 2');
    return services;
  }

  it.each([
    ['End Bed 7 and start Bed 2', ['Bed 2']],
    ['Keep both', ['Bed 2', 'Bed 7']],
    ['Cancel', ['Bed 7']],
  ])('after %j leaves %j running', async (buttonName, expectedPlots) => {
    const services = await openConflictDialog('2027-06-19T10:30Z');

    await pressButton(buttonName);

    const runningSessions = readStoredData(services).sessions.filter(({ endAt }) => endAt === null);
    expect(runningSessions.map(({ plot }) => plot)).toEqual(expectedPlots);
  });

  it('opens the End picker of a timer that is 23 h old', async () => {
    await openConflictDialog('2027-06-18T12:00Z');

    await pressButton('Set its end time and start Bed 2');

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 7');
    expect(screen.getByLabelText('End time picker')).toBeOnTheScreen();
  });
});
