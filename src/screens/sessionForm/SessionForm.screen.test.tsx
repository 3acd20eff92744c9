import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildSession } from '@test/builders';
import { setNow } from '@test/clock';
import { readStoredData } from '@test/createTestStore';
import { getSessionRowLabels } from '@test/queries';
import { advanceTime, renderApp } from '@test/renderApp';
import { enterText, fillNewSession, pickDateTime, pressButton } from '@test/userActions';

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

describe('text fields', () => {
  it('shows an error under each empty required field', async () => {
    await renderApp();

    await pressButton('New session');
    await pressButton('Save');

    expect(screen.getByText('Enter a plot.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a weed type.')).toBeOnTheScreen();
  });

  it('rejects over-long text without cutting it', async () => {
    await renderApp();

    await fillNewSession('a'.repeat(61));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Plot can be at most 60 characters.');
    expect(screen.getByLabelText('Plot')).toHaveProp('value', 'a'.repeat(61));
  });

  it('does not trim while typing', async () => {
    await renderApp();

    await fillNewSession('Bed ');

    expect(screen.getByLabelText('Plot')).toHaveProp('value', 'Bed ');
  });

  it('trims on save', async () => {
    const services = await renderApp();

    await fillNewSession('  Bed 3 ');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([{ plot: 'Bed 3' }]);
  });

  it('fills a field from a suggestion that appears on focus', async () => {
    await renderApp({ sessions: [buildSession({ weedType: 'Bramble' })] });

    await pressButton('New session');
    fireEvent(screen.getByLabelText('Weed type'), 'focus');
    await pressButton('Bramble');

    expect(screen.getByLabelText('Weed type')).toHaveDisplayValue('Bramble');
  });
});

describe('Cancel', () => {
  it('closes an unchanged form without confirmation', async () => {
    await renderApp();

    await pressButton('New session');
    await pressButton('Cancel');

    expect(screen.getByText('No sessions yet.')).toBeOnTheScreen();
  });

  it('keeps the text after Keep editing', async () => {
    await renderApp();

    await fillNewSession('Bed 3');
    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
  });

  it('saves nothing after Discard', async () => {
    await renderApp();

    await fillNewSession();
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('No sessions yet.')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('stores one session for a double tap', async () => {
    const services = await renderApp();
    await fillNewSession();

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(readStoredData(services).sessions).toHaveLength(1);
  });
});

describe('a failed write', () => {
  async function failToSave() {
    const services = await renderApp();
    services.disk.failWrites();
    await fillNewSession('Bed 3');
    await pressButton('Save');
    return services;
  }

  it('shows and announces the storage error', async () => {
    await failToSave();

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Couldn't save. Check free storage.",
    );
  });

  it('keeps the form', async () => {
    await failToSave();

    expect(screen.getByLabelText('Plot')).toHaveDisplayValue('Bed 3');
  });

  it('leaves the list unchanged', async () => {
    await failToSave();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('No sessions yet.')).toBeOnTheScreen();
  });

  it('stores exactly one session on retry', async () => {
    const services = await failToSave();
    services.disk.allowWrites();

    await pressButton('Save');

    expect(readStoredData(services).sessions).toHaveLength(1);
  });
});
