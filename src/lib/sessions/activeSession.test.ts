import { buildSession } from '@test/builders';
import { findActiveSession, formatElapsedTime } from './activeSession';

const NOW = new Date('2027-06-19T12:00:00Z');

describe('findActiveSession', () => {
  it('returns the latest session in progress', () => {
    const sessions = [
      buildSession({ id: 'finished', startAt: '2027-06-19T10:00Z' }),
      buildSession({ id: 'latest', startAt: '2027-06-19T09:00Z', endAt: null }),
      buildSession({ id: 'earlier', startAt: '2027-06-19T08:00Z', endAt: null }),
    ];

    expect(findActiveSession(sessions, NOW)?.id).toBe('latest');
  });

  it.each([
    ['more than 24 h ago', '2027-06-18T11:59Z'],
    ['in the future', '2027-06-19T12:01Z'],
  ])('ignores a session that starts %s', (_description, startAt) => {
    expect(findActiveSession([buildSession({ startAt, endAt: null })], NOW)).toBeUndefined();
  });
});

describe('formatElapsedTime', () => {
  it.each([
    ['2027-06-19T11:59:55Z', '00:05'],
    ['2027-06-19T11:35:42Z', '24:18'],
    ['2027-06-19T10:55:42Z', '1:04:18'],
  ])('formats the time since %s as %j', (startAt, expectedText) => {
    expect(formatElapsedTime(startAt, NOW)).toBe(expectedText);
  });
});
