import { screen } from '@testing-library/react-native';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { buildPlotSchedule, buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton } from '@test/userActions';

const SESSIONS = [
  buildSession({ plot: 'Bed 30', weedType: 'Dock, Bindweed', startAt: '2027-06-18T09:00Z' }),
  buildSession({ plot: 'Bed 3', startAt: '2027-06-15T09:00Z' }),
  buildSession({ plot: 'bed 3', startAt: '2027-05-10T09:00Z' }),
  buildSession({ plot: 'Bed 3', startAt: '2026-09-01T09:00Z' }),
];

async function openHistory(linkName = /^Plot history/) {
  const plotSchedules = [buildPlotSchedule({ plotKey: 'bed 30' })];
  const services = await renderApp({ sessions: SESSIONS, plotSchedules });
  await pressButton(/^Bed 3, .* 15 Jun,/);
  await pressButton(linkName);
  return services;
}

async function submitRename(newName: string) {
  await pressButton(/ options$/);
  await pressButton(/^Rename/);
  await enterText('Name', newName);
  await pressButton('Rename');
}

function getStoredPlots(services: FakeServices) {
  return readStoredData(services).sessions.map(({ plot }) => plot);
}

describe('Rename', () => {
  it('stores the trimmed name in every session of the plot', async () => {
    const services = await openHistory();

    await submitRename(' Salad bed ');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'Salad bed', 'Salad bed', 'Salad bed']);
  });

  it.each([/^Plot history/, /^Weed history/])('updates the title of %s', async (linkName) => {
    await openHistory(linkName);

    await submitRename('Sorrel');

    expect(screen.getByRole('heading', { name: 'Sorrel' })).toBeOnTheScreen();
  });

  it('updates a History lower in the stack', async () => {
    await openHistory();
    await pressButton(/^bed 3,/);
    await pressButton(/^Plot history/);
    await submitRename('Salad bed');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('Sessions: 3')).toBeOnTheScreen();
  });

  it('changes only the case without a merge confirmation', async () => {
    const services = await openHistory();

    await submitRename('BED 3');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'BED 3', 'BED 3', 'BED 3']);
  });

  it('rejects a blank name', async () => {
    await openHistory();

    await submitRename(' ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a plot.');
  });

  it('rejects a weed name that makes a list exceed 60 characters', async () => {
    await openHistory(/^Weed history/);

    await submitRename('x'.repeat(55));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^The weeds of 1 session would be over 60 characters/,
    );
  });

  it('shows the session count before a merge', async () => {
    await openHistory();

    await submitRename('bed 30');

    expect(
      screen.getByText(
        "Bed 30 already exists. 3 sessions will move to it from Bed 3. This can't be undone.",
      ),
    ).toBeOnTheScreen();
  });

  it('names the schedule that a merge keeps', async () => {
    await openHistory();

    await submitRename('Bed 30');

    expect(screen.getByText('The schedule for Bed 30 is kept.')).toBeOnTheScreen();
  });

  it('merges into the existing spelling after confirmation', async () => {
    const services = await openHistory();

    await submitRename('bed 30');
    await pressButton('Merge');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'Bed 30', 'Bed 30', 'Bed 30']);
  });

  it('shows renamedCount after a failed write', async () => {
    const services = await openHistory();
    services.disk.failWrites(1);

    await submitRename('Salad bed');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't save. Check free storage. 1 of 3 sessions renamed; tap Rename to finish the rest.",
    );
  });

  it('renames the rest on retry', async () => {
    const services = await openHistory();
    services.disk.failWrites(1);
    await submitRename('Salad bed');
    services.disk.allowWrites();

    await pressButton('Rename');

    expect(getStoredPlots(services)).toEqual(['Bed 30', 'Salad bed', 'Salad bed', 'Salad bed']);
  });
});
