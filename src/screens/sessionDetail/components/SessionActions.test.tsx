import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { readStoredData } from '@test/createTestStore';
import { openSessionDetail } from '@test/photoActions';
import { pressButton } from '@test/userActions';

describe('End now', () => {
  it.each([
    ['an ended', {}],
    ['an untimed', { endAt: null, isUntimed: true }],
  ])('is absent from %s session', async (_description, fields) => {
    await openSessionDetail(buildSession(fields));

    expect(screen.queryByRole('button', { name: 'End now' })).not.toBeOnTheScreen();
  });

  it('rejects a session that starts in the future', async () => {
    await openSessionDetail(buildSession({ startAt: '2027-06-20T09:00Z', endAt: null }));

    await pressButton('End now');

    expect(screen.getByRole('alert')).toHaveTextContent('End time must be after start time.');
  });

  it('ends a session of more than 24 h after confirmation', async () => {
    await openSessionDetail(buildSession({ startAt: '2027-06-18T09:00+01:00', endAt: null }));

    await pressButton('End now');
    await pressButton('End now anyway');

    expect(screen.getByText('27 h')).toBeOnTheScreen();
  });

  it('offers the End picker for a session of more than 24 h', async () => {
    await openSessionDetail(buildSession({ startAt: '2027-06-18T09:00+01:00', endAt: null }));

    await pressButton('End now');
    await pressButton('Set the real end time');

    expect(screen.getByLabelText('End time picker')).toBeOnTheScreen();
  });

  it('leaves the session in progress when the write fails', async () => {
    const services = await openSessionDetail(
      buildSession({ startAt: '2027-06-19T09:00Z', endAt: null }),
    );
    services.disk.failWrites();

    await pressButton('End now');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save. Check free storage.");
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });
});

describe('Log again', () => {
  it('starts a repeat session in two taps, without notes or photos', async () => {
    const services = await openSessionDetail(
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
    await openSessionDetail(buildSession());

    await pressButton('Log again');
    await pressButton('Save');

    expect(screen.getByText('Weeding now')).toBeOnTheScreen();
  });
});
