import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { openSessionDetail } from '@test/photoActions';
import { advanceTime } from '@test/renderApp';
import { pressButton } from '@test/userActions';

describe('duration', () => {
  it('updates the elapsed time of a session in progress', async () => {
    await openSessionDetail(buildSession({ startAt: '2027-06-19T11:36+01:00', endAt: null }));

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('24:02');
  });

  it('shows "Not timed" and no timer for an untimed session', async () => {
    await openSessionDetail(buildSession({ endAt: null, isUntimed: true }));

    expect(screen.getByText('Not timed')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });
});

describe('person-hours', () => {
  it('multiplies the duration by peopleCount', async () => {
    await openSessionDetail(buildSession({ endAt: '2027-06-18T12:00+01:00', peopleCount: 12 }));

    expect(screen.getByText('36 h')).toBeOnTheScreen();
  });

  it('is absent for one person', async () => {
    await openSessionDetail(buildSession());

    expect(screen.queryByText('Person-hours')).toBeNull();
  });

  it('is absent for an untimed session, which still shows peopleCount', async () => {
    await openSessionDetail(buildSession({ endAt: null, isUntimed: true, peopleCount: 12 }));

    expect(screen.queryByText('Person-hours')).toBeNull();
    expect(screen.getByText('12')).toBeOnTheScreen();
  });
});

describe('herbicide details', () => {
  it('shows only the fields that are not empty', async () => {
    await openSessionDetail(buildSession({ method: 'herbicide', herbicideRate: '20 ml/l' }));

    expect(screen.getByText('20 ml/l')).toBeOnTheScreen();
    expect(screen.queryByText('Product')).toBeNull();
  });
});

describe('history links', () => {
  it('opens the history of one of several weeds', async () => {
    await openSessionDetail(buildSession({ weedType: 'Bindweed, Couch grass' }));

    await pressButton(/^Couch grass$/);

    expect(screen.getByRole('heading', { name: 'Couch grass' })).toBeOnTheScreen();
  });
});

describe('Share before and after', () => {
  it('opens the picture sheet', async () => {
    await openSessionDetail(buildSession({ photoKinds: ['before', 'after'] }));

    await pressButton('Share before and after');

    expect(screen.getByRole('button', { name: 'Share picture' })).toBeOnTheScreen();
  });

  it('is absent when the session has one kind of photo', async () => {
    await openSessionDetail(buildSession({ photoKinds: ['before', 'before'] }));

    expect(screen.queryByRole('button', { name: 'Share before and after' })).toBeNull();
  });
});
