import { screen } from '@testing-library/react-native';
import type { Session } from '@/lib/sessions/session';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function openDetail(session: Session) {
  const services = await renderApp({ sessions: [session] });
  await pressButton(/^Bed 3,/);
  return services;
}

describe('End now', () => {
  it('is absent from a finished session', async () => {
    await openDetail(buildSession());

    expect(screen.queryByRole('button', { name: 'End now' })).not.toBeOnTheScreen();
  });

  it('rejects a session that starts in the future', async () => {
    await openDetail(buildSession({ startAt: '2027-06-20T09:00Z', endAt: null }));

    await pressButton('End now');

    expect(screen.getByRole('alert')).toHaveTextContent('End time must be after start time.');
  });

  it('ends a session of more than 24 h after confirmation', async () => {
    await openDetail(buildSession({ startAt: '2027-06-18T09:00+01:00', endAt: null }));

    await pressButton('End now');
    await pressButton('End now anyway');

    expect(screen.getByText('27 h')).toBeOnTheScreen();
  });

  it('offers the End picker for a session of more than 24 h', async () => {
    await openDetail(buildSession({ startAt: '2027-06-18T09:00+01:00', endAt: null }));

    await pressButton('End now');
    await pressButton('Set the real end time');

    expect(screen.getByLabelText('End time picker')).toBeOnTheScreen();
  });

  it('leaves the session in progress when the write fails', async () => {
    const services = await openDetail(buildSession({ startAt: '2027-06-19T09:00Z', endAt: null }));
    services.disk.failWrites();

    await pressButton('End now');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });
});

describe('Log again', () => {
  it('starts a repeat session in two taps, without notes or photos', async () => {
    const services = await openDetail(
      buildSession({ notes: 'Deep roots', photoKinds: ['before'] }),
    );

    await pressButton('Log again');
    await pressButton('Save');

    expect(readStoredData(services).sessions[0]).toMatchObject({
      plot: 'Bed 3',
      weedType: 'Bindweed',
      method: 'hoeing',
      startAt: '2027-06-19T11:00:00.000Z',
      endAt: null,
      notes: '',
      photos: [],
    });
  });

  it('returns to Records with the timer card', async () => {
    await openDetail(buildSession());

    await pressButton('Log again');
    await pressButton('Save');

    expect(screen.getByText('Weeding now')).toBeOnTheScreen();
  });
});
