import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { getLabels } from '@test/queries';
import { renderApp, returnToForeground } from '@test/renderApp';
import { enterText, openTab, pressButton, selectOption } from '@test/userActions';

function getLastWeededLabels() {
  return getLabels('button', / sessions? · /);
}

describe('Stats', () => {
  it('refreshes "This month" on return to the foreground', async () => {
    await renderApp({ sessions: [buildSession()] });
    await openTab('Stats');

    setNow('2027-07-01T08:00+01:00');
    await returnToForeground();

    expect(screen.getByLabelText('This month: 0')).toBeOnTheScreen();
  });
});

describe('Last weeded', () => {
  beforeEach(async () => {
    await renderApp({
      sessions: [
        buildSession({ plot: 'Bed 3', startAt: '2027-06-15T09:00Z' }),
        buildSession({ plot: 'bed  3', startAt: '2027-04-01T09:00Z' }),
        buildSession({ plot: 'Gravel drive', startAt: '2027-05-16T09:00Z' }),
      ],
    });
    await openTab('Stats');
  });

  it('lists plots longest ago first', () => {
    expect(getLastWeededLabels()).toEqual([
      'Gravel drive, 34 days ago, 1 session · 1 h 25 min',
      'Bed 3, 4 days ago, 2 sessions · 2 h 50 min',
    ]);
  });

  it('groups by weed type after a tap on Weeds', async () => {
    await selectOption('Weeds');

    expect(getLastWeededLabels()).toEqual(['Bindweed, 4 days ago, 3 sessions · 4 h 15 min']);
  });
});

describe('Last weeded with 200 plots', () => {
  beforeEach(async () => {
    await renderApp({
      sessions: Array.from({ length: 200 }, (_, index) =>
        buildSession({ plot: `Bed ${index + 1}` }),
      ),
    });
    await openTab('Stats');
  });

  it('shows five on the card', () => {
    expect(getLastWeededLabels()).toHaveLength(5);
  });

  it('finds any plot in the full list', async () => {
    await pressButton('See all 200');
    await enterText('Search by name', '187');

    expect(getLabels('button', /^Bed \d+: /)).toEqual(['Bed 187: Yesterday, No schedule']);
  });
});
