import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { advanceTime, renderApp } from '@test/renderApp';
import { enterText, fillNewSession, pickDateTime, pressButton } from '@test/userActions';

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

  it('counts the code points of Notes from 1,800', async () => {
    await renderApp();

    await pressButton('New session');
    await enterText('Notes', '🌱'.repeat(1800));

    expect(screen.getByText('1,800 of 2,000')).toBeOnTheScreen();
  });

  it('shows no counter for Notes of 1,799 characters', async () => {
    await renderApp();

    await pressButton('New session');
    await enterText('Notes', 'a'.repeat(1799));

    expect(screen.queryByText(/of 2,000/)).not.toBeOnTheScreen();
  });

  it('saves an edit of a format 1 session whose weedType is only a comma', async () => {
    const services = await renderApp({ sessions: [buildSession({ weedType: ',' })] });
    await pressButton(/^Bed 3,/);
    await pressButton('Edit');

    await enterText('Notes', 'Mulched');
    await pressButton('Save');

    expect(readStoredData(services).sessions).toMatchObject([{ weedType: ',', notes: 'Mulched' }]);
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
  it('writes the session once for a double tap', async () => {
    const services = await renderApp();
    await fillNewSession();
    const setString = jest.spyOn(services.keyValueStorage, 'setString');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(setString.mock.calls.filter(([key]) => key.startsWith('session:'))).toHaveLength(1);
  });
});

describe('the confirmation after Save', () => {
  async function saveSessionOn(startDate: string) {
    await renderApp({ sessions: [buildSession()] });
    await fillNewSession('Path');
    await enterText('Notes', 'Mulched');
    await pickDateTime('Start date', startDate);
    await pressButton('Save');
    await advanceTime(0);
  }

  it('has no action for the newest session', async () => {
    await saveSessionOn('2027-06-19');

    expect(screen.getByRole('alert')).toHaveTextContent('Session saved.');
    expect(screen.queryByRole('button', { name: 'View' })).not.toBeOnTheScreen();
  });

  it('states the start of a back-dated session', async () => {
    await saveSessionOn('2027-05-02');

    expect(screen.getByRole('alert')).toHaveTextContent('Session saved: 2 May, 12:00.');
  });

  it('opens a back-dated session through View', async () => {
    await saveSessionOn('2027-05-02');

    await pressButton('View');

    expect(screen.getByText('Mulched')).toBeOnTheScreen();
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
