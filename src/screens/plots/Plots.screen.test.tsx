import { screen } from '@testing-library/react-native';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { getLabels } from '@test/queries';
import { renderApp } from '@test/renderApp';
import { enterText, openTab, pressButton, selectOption } from '@test/userActions';

function getCardLabels() {
  return getLabels('button', /^[^,]+: /);
}

describe('Plots', () => {
  beforeEach(async () => {
    await renderApp({
      sessions: [
        buildSession(),
        buildSession({ plot: 'Patio', weedType: 'Moss', startAt: '2027-05-29T09:00Z' }),
        buildSession({ plot: 'Old bed', startAt: '2027-03-01T09:00Z' }),
      ],
      plotSchedules: [
        buildPlotSchedule(),
        buildPlotSchedule({ plotKey: 'old bed', intervalDays: null, isArchived: true }),
      ],
    });
    await pressButton('Plots');
  });

  it('lists the unarchived plots with their status and interval', () => {
    expect(getCardLabels()).toEqual([
      'Bed 3: Due in 13 days, Every 2 weeks',
      'Patio: 21 days ago, No schedule',
    ]);
  });

  it('includes archived plots in a search', async () => {
    await enterText('Search by name', 'OLD');

    expect(getCardLabels()).toEqual(['Old bed: Archived, No schedule']);
  });

  it('clears a search without results', async () => {
    await enterText('Search by name', 'pond');

    await pressButton('Clear');

    expect(getCardLabels()).toHaveLength(2);
  });

  it('lists weeds longest ago first', async () => {
    await selectOption('Weeds');

    expect(getCardLabels()).toEqual([
      'Moss: 21 days ago, 1 session',
      'Bindweed: Yesterday, 2 sessions',
    ]);
  });

  it('lists a plot again after Unarchive', async () => {
    await pressButton(/^Archived plots/);

    await pressButton('Unarchive Old bed');
    await pressButton('Back');

    expect(getCardLabels()).toContain('Old bed: 110 days ago, No schedule');
  });
});

describe('Plots navigation', () => {
  it('opens from Last weeded with its selected field', async () => {
    await renderApp({ sessions: [buildSession()] });
    await openTab('Stats');
    await selectOption('Weeds');

    await pressButton('See all');

    expect(getCardLabels()).toEqual(['Bindweed: Yesterday, 1 session']);
  });

  it('opens the form from the empty state', async () => {
    await renderApp();
    await pressButton('Plots');

    await pressButton('Log a session');

    expect(screen.getByLabelText('Weed type')).toBeOnTheScreen();
  });
});
