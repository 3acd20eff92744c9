import { screen } from '@testing-library/react-native';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { renderApp, returnToForeground } from '@test/renderApp';
import { searchRecords } from '@test/userActions';

/** The plot was last weeded yesterday, on 18 June. */
function renderScheduledPlot(intervalDays: number) {
  return renderApp({
    sessions: [buildSession()],
    plotSchedules: [buildPlotSchedule({ intervalDays })],
  });
}

describe('Due next', () => {
  it('is absent when no plot is due within three days', async () => {
    await renderScheduledPlot(5);

    expect(screen.queryByText('Due next')).not.toBeOnTheScreen();
  });

  it('is absent during a search', async () => {
    await renderScheduledPlot(1);
    expect(screen.getByText('Due next')).toBeOnTheScreen();

    await searchRecords('bed');

    expect(screen.queryByText('Due next')).not.toBeOnTheScreen();
  });

  it('updates on return to the foreground', async () => {
    await renderScheduledPlot(5);

    setNow('2027-06-23T08:00+01:00');
    await returnToForeground();

    expect(
      screen.getByRole('button', { name: 'Bed 3: Due today, Every 5 days' }),
    ).toBeOnTheScreen();
  });
});
