import { screen } from '@testing-library/react-native';
import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { getLabels } from '@test/queries';
import { renderApp, restartApp } from '@test/renderApp';
import { enterText, pressButton, selectOption } from '@test/userActions';

const SESSIONS = [
  buildSession({ plot: 'Bed 3', weedType: 'Bindweed', method: 'hoeing' }),
  buildSession({ plot: 'Path', weedType: 'Dock', method: 'mowing', startAt: '2027-06-01T09:00Z' }),
];

async function openNewForm(plotSchedules: PlotSchedule[] = []) {
  const services = await renderApp({ sessions: SESSIONS, plotSchedules });
  await pressButton('New session');
  return services;
}

function getPlotSuggestionLabels() {
  return getLabels('button', /^(Bed 3|Path)$/);
}

describe('plot suggestions', () => {
  it('list a due plot first, without focus', async () => {
    await openNewForm([buildPlotSchedule({ plotKey: 'path' })]);

    expect(getPlotSuggestionLabels()).toEqual(['Path', 'Bed 3']);
  });

  it('omit an archived plot', async () => {
    await openNewForm([buildPlotSchedule({ isArchived: true })]);

    expect(getPlotSuggestionLabels()).toEqual(['Path']);
  });

  it('are filtered by typed text', async () => {
    await openNewForm();

    await enterText('Plot', 'pa');

    expect(getPlotSuggestionLabels()).toEqual(['Path']);
  });

  it('are unchanged by a selection', async () => {
    await openNewForm();

    await pressButton('Path');

    expect(getPlotSuggestionLabels()).toEqual(['Bed 3', 'Path']);
  });
});

describe('selecting a plot', () => {
  it('replaces the weed and method that another plot filled in', async () => {
    await openNewForm();
    await pressButton('Bed 3');

    await pressButton('Path');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Dock');
    expect(screen.getByRole('radio', { name: 'Mowing' })).toBeChecked();
  });

  it('keeps a typed weed', async () => {
    await openNewForm();
    await enterText('Weed type', 'Moss');

    await pressButton('Path');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Moss');
  });

  it('keeps a selected method that equals the default', async () => {
    await openNewForm();
    await selectOption('Manual pulling');

    await pressButton('Path');

    expect(screen.getByRole('radio', { name: 'Manual pulling' })).toBeChecked();
  });

  it('keeps the weed of a stored session', async () => {
    await renderApp({ sessions: SESSIONS });
    await pressButton(/^Bed 3,/);
    await pressButton('Edit');

    await pressButton('Path');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Bindweed');
  });

  it('keeps the values that the user set before a restart', async () => {
    const services = await openNewForm();
    await enterText('Weed type', 'Bindweed');
    await selectOption('Hoeing');
    await restartApp(services);

    await pressButton('Path');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Bindweed');
    expect(screen.getByRole('radio', { name: 'Hoeing' })).toBeChecked();
  });

  it('replaces the values that another plot filled in before a restart', async () => {
    const services = await openNewForm();
    await pressButton('Bed 3');
    await restartApp(services);

    await pressButton('Path');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Dock');
    expect(screen.getByRole('radio', { name: 'Mowing' })).toBeChecked();
  });

  it('ignores a future session of the plot', async () => {
    await renderApp({
      sessions: [...SESSIONS, buildSession({ weedType: 'Knotweed', startAt: '2027-09-01T09:00Z' })],
    });
    await pressButton('New session');

    await pressButton('Bed 3');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Bindweed');
  });

  it('clears the errors of the fields that it fills in', async () => {
    await openNewForm();
    await pressButton('Save');

    await pressButton('Path');

    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });
});

describe('a weed suggestion', () => {
  it('appends to the list', async () => {
    await openNewForm();
    await pressButton('Bindweed');

    await pressButton('Add Dock');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Bindweed, Dock');
  });
});
