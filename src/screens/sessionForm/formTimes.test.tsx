import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { readStoredData } from '@test/createTestStore';
import { getLabels, getSessionRowLabels } from '@test/queries';
import { renderApp, restartApp } from '@test/renderApp';
import {
  enterText,
  fillNewSession,
  pickDateTime,
  pressButton,
  selectOption,
} from '@test/userActions';

async function openEditForm() {
  await pressButton(/^Bed 3,/);
  await pressButton('Edit');
}

describe('times', () => {
  it('defaults to manual pulling from the current minute, with no end', async () => {
    setNow('2027-06-19T09:00:40+01:00');
    const services = await renderApp();

    await fillNewSession();
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { method: 'manual_pulling', startAt: '2027-06-19T08:00:00.000Z', endAt: null },
    ]);
  });

  it('previews "1 h 25 min" when opened at 09:00:40 and ended at 10:25', async () => {
    setNow('2027-06-19T09:00:40+01:00');
    await renderApp();

    await pressButton('New session');
    await pickDateTime('End time', '10:25');

    expect(screen.getByText('1 h 25 min')).toBeOnTheScreen();
  });

  it('keeps the seconds of Now', async () => {
    setNow('2027-06-19T09:00:40+01:00');
    const services = await renderApp();

    await fillNewSession();
    await pressButton('Now');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { endAt: '2027-06-19T08:00:40.000Z' },
    ]);
  });

  it("opens an empty End picker on the start's date", async () => {
    await renderApp();

    await pressButton('New session');
    await pickDateTime('Start date', '2027-06-13');
    await pickDateTime('End time', '13:00');

    expect(screen.getByRole('button', { name: 'End date, Sun 13 Jun' })).toBeOnTheScreen();
  });

  it("moves the end with the start's date", async () => {
    const services = await renderApp({ sessions: [buildSession()] });

    await openEditForm();
    await pickDateTime('Start date', '2027-06-17');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { startAt: '2027-06-17T08:00:00.000Z', endAt: '2027-06-17T09:25:00.000Z' },
    ]);
  });

  it.each([
    ['12:00', 0],
    ['12:01', 1],
  ])('with a start of %s at 12:00 shows %d future notices', async (startTime, expectedCount) => {
    await renderApp();

    await pressButton('New session');
    await pickDateTime('Start time', startTime);

    expect(screen.queryAllByText('This session starts in the future.')).toHaveLength(expectedCount);
  });

  it('keeps untouched times in the repeated DST hour', async () => {
    const services = await renderApp({
      sessions: [
        buildSession({ startAt: '2027-10-31T01:30+01:00', endAt: '2027-10-31T01:15:20+00:00' }),
      ],
    });

    await openEditForm();
    await enterText('Notes', 'Mulched');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { notes: 'Mulched', startAt: '2027-10-31T00:30:00.000Z', endAt: '2027-10-31T01:15:20.000Z' },
    ]);
  });

  it('returns a session to "In progress" when its end is cleared', async () => {
    await renderApp({ sessions: [buildSession()] });

    await openEditForm();
    await pressButton('Clear end time');
    await pressButton('Save');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });
});

describe('a session longer than 24 hours', () => {
  async function submitLongSession() {
    const services = await renderApp();
    await fillNewSession();
    await pickDateTime('Start date', '2027-06-17');
    await pressButton('Now');
    await pressButton('Save');
    return services;
  }

  it('asks for confirmation before saving', async () => {
    const services = await submitLongSession();

    expect(screen.getByText('This session would last 48 h. Is that right?')).toBeOnTheScreen();
    expect(readStoredData(services).sessions).toEqual([]);
  });

  it('is saved after confirmation', async () => {
    await submitLongSession();

    await pressButton('Save anyway');

    expect(getSessionRowLabels()).toEqual(['Bed 3, Bindweed, Manual pulling, 17 Jun, 12:00, 48 h']);
  });
});

describe('a duration chip', () => {
  function getTimeLabels() {
    return getLabels('button', /^(Start|End) time,/);
  }

  it('ends now while the start is untouched, also after another chip', async () => {
    await renderApp();
    await pressButton('New session');
    await selectOption('2 h');

    await selectOption('30 min');

    expect(getTimeLabels()).toEqual(['Start time, 11:30', 'End time, 12:00']);
  });

  it('sets the end from a picked start', async () => {
    await renderApp();
    await pressButton('New session');
    await pickDateTime('Start time', '09:00');

    await selectOption('30 min');

    expect(getTimeLabels()).toEqual(['Start time, 09:00', 'End time, 09:30']);
  });

  it('sets the end from the start of a stored session', async () => {
    await renderApp({ sessions: [buildSession()] });
    await openEditForm();

    await selectOption('30 min');

    expect(getTimeLabels()).toEqual(['Start time, 09:00', 'End time, 09:30']);
  });

  it('ends now in a restored form whose start was not picked', async () => {
    const services = await renderApp();
    await pressButton('New session');
    await selectOption('2 h');
    await restartApp(services);

    await selectOption('30 min');

    expect(getTimeLabels()).toEqual(['Start time, 11:30', 'End time, 12:00']);
  });

  it('sets the end from the picked start of a restored form', async () => {
    const services = await renderApp();
    await pressButton('New session');
    await pickDateTime('Start time', '10:00');
    await restartApp(services);

    await selectOption('30 min');

    expect(getTimeLabels()).toEqual(['Start time, 10:00', 'End time, 10:30']);
  });
});

describe('Not timed', () => {
  async function selectNotTimed() {
    const services = await renderApp({ sessions: [buildSession()] });
    await openEditForm();
    await selectOption('Not timed');
    return services;
  }

  it('clears endAt and keeps startAt', async () => {
    const services = await selectNotTimed();

    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { startAt: '2027-06-18T08:00:00.000Z', endAt: null, isUntimed: true },
    ]);
  });

  it('is cleared by picking an end time', async () => {
    const services = await selectNotTimed();

    await pickDateTime('End time', '10:00');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([
      { endAt: '2027-06-18T09:00:00.000Z', isUntimed: false },
    ]);
  });

  it('is cleared by a second press', async () => {
    await selectNotTimed();

    await selectOption('Not timed');

    expect(screen.getByRole('radio', { name: 'Not timed' })).not.toBeChecked();
  });
});
