import { buildSession } from '@test/builders';
import { getBackupPromptCount } from './backupPrompt';
import type { Session } from '../sessions/session';
import { DEFAULT_SETTINGS, type Settings } from '../settings';

const LAST_BACKUP_AT = '2027-06-18T12:00:00.000Z';
const LATER = '2027-06-18T12:00:00.001Z';

function buildSessions(length: number, overrides: Partial<Session> = {}) {
  return Array.from({ length }, () => buildSession(overrides));
}

function getCount(sessions: Session[], settings: Partial<Settings> = {}) {
  return getBackupPromptCount(sessions, { ...DEFAULT_SETTINGS, ...settings }, new Date());
}

describe('getBackupPromptCount', () => {
  it.each([
    [null, 19],
    [20, 20],
  ])('returns %s for %d sessions without a backup', (expectedCount, sessionCount) => {
    expect(getCount(buildSessions(sessionCount))).toBe(expectedCount);
  });

  it.each(['createdAt', 'updatedAt'])('counts sessions whose %s follows lastBackupAt', (field) => {
    const sessions = [...buildSessions(21, { [field]: LATER }), ...buildSessions(30)];

    expect(getCount(sessions, { lastBackupAt: LAST_BACKUP_AT })).toBe(21);
  });

  it('counts untimed sessions', () => {
    expect(getCount(buildSessions(20, { endAt: null, isUntimed: true }))).toBe(20);
  });

  it.each([
    [null, 29, '2027-05-20T23:00:00.000Z'],
    [20, 30, '2027-05-20T22:59:00.000Z'],
  ])('returns %s at %d local days after a dismissal', (expectedCount, _dayCount, dismissedAt) => {
    expect(getCount(buildSessions(20), { backupPromptDismissedAt: dismissedAt })).toBe(
      expectedCount,
    );
  });

  it.each(['lastBackupAt', 'backupPromptDismissedAt'])('ignores a %s one year ahead', (field) => {
    expect(getCount(buildSessions(20), { [field]: '2028-06-19T11:00:00.000Z' })).toBe(20);
  });
});
