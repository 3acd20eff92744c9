import { buildSession } from '@test/builders';
import { findConflictingSession, formatElapsedTime, isLongRunning } from './activeSession';

const NOW = new Date('2027-06-19T12:00:00Z');

describe('findConflictingSession', () => {
  const sessionsInProgress = [
    buildSession({ id: 'future', plot: 'Bed 1', startAt: '2027-06-19T12:01Z', endAt: null }),
    buildSession({ id: 'latest', plot: 'Bed 2', startAt: '2027-06-19T11:00Z', endAt: null }),
    buildSession({ id: 'earliest', plot: 'Bed 3', startAt: '2026-06-19T08:00Z', endAt: null }),
  ];

  it('returns the latest session that has started', () => {
    expect(findConflictingSession(sessionsInProgress, 'Bed 1', NOW)?.id).toBe('latest');
  });

  it('prefers a running session on the same plot', () => {
    expect(findConflictingSession(sessionsInProgress, 'bed 3', NOW)?.id).toBe('earliest');
  });
});

describe('isLongRunning', () => {
  it.each([
    [false, '2027-06-19T08:00:01Z'],
    [true, '2027-06-19T08:00:00Z'],
  ])('returns %s at 12:00 for startAt %s', (expectedResult, startAt) => {
    expect(isLongRunning(startAt, NOW)).toBe(expectedResult);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    ['2027-06-19T11:59:55Z', '00:05'],
    ['2027-06-19T11:35:42Z', '24:18'],
    ['2027-06-19T10:55:42Z', '1:04:18'],
    ['2027-06-18T12:00:01Z', '23:59:59'],
    ['2027-06-17T09:00:00Z', '2 d 3 h'],
  ])('formats the time since %s as %j', (startAt, expectedText) => {
    expect(formatElapsedTime(startAt, NOW)).toBe(expectedText);
  });
});
