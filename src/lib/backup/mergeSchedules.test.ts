import { buildPlotSchedule, buildSession } from '@test/builders';
import type { BackupSettings } from './manifest';
import { findNewerSchedules, findRestorableSettings } from './mergeSchedules';
import { DEFAULT_SETTINGS } from '../settings';

describe('findNewerSchedules', () => {
  const STORED_SCHEDULES = [buildPlotSchedule({ updatedAt: '2027-06-18T08:00:00.000Z' })];

  it.each([
    ['another plotKey', { plotKey: 'path' }],
    ['a later updatedAt', { updatedAt: '2027-06-18T08:00:00.001Z' }],
  ])('includes a schedule with %s', (_description, overrides) => {
    const schedule = buildPlotSchedule(overrides);

    expect(findNewerSchedules(STORED_SCHEDULES, [schedule])).toEqual([schedule]);
  });

  it.each([
    ['an equal', '2027-06-18T08:00:00.000Z'],
    ['an earlier', '2027-06-17T08:00:00.000Z'],
  ])('excludes a schedule with %s updatedAt', (_description, updatedAt) => {
    const schedule = buildPlotSchedule({ intervalDays: 7, updatedAt });

    expect(findNewerSchedules(STORED_SCHEDULES, [schedule])).toEqual([]);
  });
});

describe('findRestorableSettings', () => {
  const SETTINGS: BackupSettings = {
    dueNotificationTime: null,
    schedulesPausedUntil: '2027-07-01',
  };
  const BACKUP = { sessions: [buildSession({ id: 'a' })], settings: SETTINGS };

  it.each([
    ['no session', []],
    ['only other sessions', [buildSession({ id: 'b' })]],
  ])('returns both settings for a device with %s', (_description, sessions) => {
    const stored = { sessions, settings: DEFAULT_SETTINGS };

    expect(findRestorableSettings(stored, BACKUP, new Date())).toEqual(SETTINGS);
  });

  it('returns no setting for a device that shares a session with the backup', () => {
    const stored = { sessions: BACKUP.sessions, settings: DEFAULT_SETTINGS };

    expect(findRestorableSettings(stored, BACKUP, new Date())).toEqual({});
  });

  it('omits a setting whose stored value is not the default', () => {
    const stored = {
      sessions: [],
      settings: { ...DEFAULT_SETTINGS, dueNotificationTime: '18:00' },
    };

    expect(findRestorableSettings(stored, BACKUP, new Date())).toEqual({
      schedulesPausedUntil: '2027-07-01',
    });
  });

  it('omits an expired pause', () => {
    const stored = { sessions: [], settings: DEFAULT_SETTINGS };

    expect(findRestorableSettings(stored, BACKUP, new Date('2027-07-01T00:30+01:00'))).toEqual({
      dueNotificationTime: null,
    });
  });
});
