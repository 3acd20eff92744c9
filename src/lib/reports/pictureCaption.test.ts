import { buildPhoto, buildSession } from '@test/builders';
import { buildDateFormatter } from '@test/reportExports';
import { createPictureCaption } from './pictureCaption';
import type { Session } from '../sessions/session';

function createCaption(
  beforeSession: Session,
  afterSession: Session,
  otherSessions: Session[] = [],
) {
  const comparison = {
    before: { session: beforeSession, photo: buildPhoto({ sessionId: beforeSession.id }) },
    after: { session: afterSession, photo: buildPhoto({ sessionId: afterSession.id }) },
  };
  const plotSessions = [...new Set([afterSession, ...otherSessions, beforeSession])];
  return createPictureCaption(comparison, plotSessions, buildDateFormatter());
}

function buildSessionOn(localDate: string, weedType = 'Bindweed') {
  return buildSession({ startAt: `${localDate}T09:00+01:00`, weedType });
}

describe('createPictureCaption for one session', () => {
  it('returns the plot, weeds, date, method and duration', () => {
    const session = buildSession({ weedType: 'Bindweed, Couch grass' });

    expect(createCaption(session, session)).toEqual({
      plot: 'Bed 3',
      weeds: 'Bindweed, Couch grass',
      dates: '18 June 2027',
      work: 'Hoeing · 1 h 25 min',
    });
  });

  it('omits the duration of a session without endAt', () => {
    const session = buildSession({ endAt: null });

    expect(createCaption(session, session).work).toBe('Hoeing');
  });
});

describe('createPictureCaption for two sessions', () => {
  const firstSession = buildSessionOn('2027-04-09');
  const lastSession = buildSessionOn('2027-06-09');

  it('returns both dates', () => {
    expect(createCaption(firstSession, lastSession).dates).toBe('9 April 2027 – 9 June 2027');
  });

  it('totals only the sessions from the first to the last', () => {
    const otherSessions = ['2027-06-10', '2027-05-01', '2027-04-08'].map((date) =>
      buildSessionOn(date),
    );

    expect(createCaption(firstSession, lastSession, otherSessions).work).toBe(
      '3 sessions · 4 h 15 min',
    );
  });

  it('lists the three most frequent weeds and counts the others', () => {
    const otherSessions = [
      buildSessionOn('2027-05-02', 'Dock, Nettle, Moss, Ivy'),
      buildSessionOn('2027-05-01', 'Ivy'),
    ];

    expect(createCaption(firstSession, lastSession, otherSessions).weeds).toBe(
      'Bindweed, Ivy, Dock and 2 more',
    );
  });

  it('lists fewer weeds when their names exceed 60 characters', () => {
    const otherSessions = [buildSessionOn('2027-05-01', 'w'.repeat(60))];

    expect(createCaption(firstSession, lastSession, otherSessions).weeds).toBe(
      'Bindweed and 1 more',
    );
  });
});
