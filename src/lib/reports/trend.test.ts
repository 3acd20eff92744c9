import { addMinutes } from 'date-fns/addMinutes';
import { buildSession } from '@test/builders';
import { computeTrend } from './trend';

const TODAY = new Date('2027-06-19T00:00+01:00');

/** durations are oldest first, and the result is newest first. */
function buildSessions(durations: number[]) {
  return durations
    .map((durationMinutes, index) => {
      const startAt = new Date(Date.UTC(2027, 4, 1 + index)).toISOString();
      return buildSession({ startAt, endAt: addMinutes(startAt, durationMinutes).toISOString() });
    })
    .reverse();
}

describe('computeTrend', () => {
  it('returns the latest 12 sessions, oldest first', () => {
    const sessions = buildSessions([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);

    expect(computeTrend(sessions, TODAY).points.map(({ personMinutes }) => personMinutes)).toEqual([
      2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13,
    ]);
  });

  it.each([
    ['running', { endAt: null }],
    ['untimed', { endAt: null, isUntimed: true }],
    ['dated tomorrow', { startAt: '2027-06-20T00:00+01:00' }],
  ])('skips a session that is %s', (_title, fields) => {
    expect(computeTrend([buildSession(fields)], TODAY).points).toEqual([]);
  });

  it('uses person-minutes when a charted session has several people', () => {
    expect(computeTrend([buildSession({ peopleCount: 2 }), buildSession()], TODAY)).toMatchObject({
      hasSeveralPeople: true,
      points: [{ personMinutes: 85 }, { personMinutes: 170 }],
    });
  });

  it('ignores the peopleCount of a session outside the chart', () => {
    const sessions = [
      ...buildSessions(Array<number>(12).fill(30)),
      buildSession({ startAt: '2027-04-01T09:00Z', peopleCount: 5 }),
    ];

    expect(computeTrend(sessions, TODAY).hasSeveralPeople).toBe(false);
  });

  it('returns no change for five sessions', () => {
    expect(computeTrend(buildSessions([50, 40, 30, 20, 10]), TODAY).change).toBeNull();
  });

  it('compares the mean of the last three with the three before', () => {
    expect(computeTrend(buildSessions([600, 45, 35, 40, 30, 25, 21]), TODAY).change).toEqual({
      direction: 'down',
      recentMeanMinutes: 25,
      previousMeanMinutes: 40,
    });
  });

  it.each([
    [[100, 100, 100, 110, 110, 110], 'same'],
    [[100, 100, 100, 110, 110, 111], 'up'],
    [[100, 100, 100, 90, 90, 90], 'same'],
    [[100, 100, 100, 90, 90, 89], 'down'],
    [[1, 1, 1, 1, 1, 2], 'same'],
  ])('classifies %j as %s', (durations, expectedDirection) => {
    expect(computeTrend(buildSessions(durations), TODAY).change?.direction).toBe(expectedDirection);
  });
});
