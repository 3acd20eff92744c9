import { buildPlotSchedule, buildSession } from '@test/builders';
import type { BackupSettings } from './manifest';
import { findActiveSchedules, findNewerSchedules, findRestorableSettings } from './mergeSchedules';
import type { Session } from '../sessions/session';
import { DEFAULT_SETTINGS } from '../settings';
import { IMPORTED_UPDATED_AT } from '../transfer/importedSession';

const LATER = '2027-06-19T08:00:00.000Z';

describe('findNewerSchedules', () => {
  const STORED = {
    sessions: [],
    plotSchedules: [buildPlotSchedule({ updatedAt: '2027-06-18T08:00:00.000Z' })],
  };

  it.each([
    ['another plotKey', { plotKey: 'path' }],
    ['a later updatedAt', { updatedAt: '2027-06-18T08:00:00.001Z' }],
  ])('includes a schedule with %s', (_description, overrides) => {
    const schedule = buildPlotSchedule(overrides);

    expect(findNewerSchedules(STORED, { sessions: [], plotSchedules: [schedule] })).toEqual([
      schedule,
    ]);
  });

  it.each([
    ['an equal', '2027-06-18T08:00:00.000Z'],
    ['an earlier', '2027-06-17T08:00:00.000Z'],
  ])('excludes a schedule with %s updatedAt', (_description, updatedAt) => {
    const schedule = buildPlotSchedule({ intervalDays: 7, updatedAt });

    expect(findNewerSchedules(STORED, { sessions: [], plotSchedules: [schedule] })).toEqual([]);
  });
});

describe('findNewerSchedules for an archived and snoozed plot', () => {
  const BACKUP = {
    sessions: [buildSession({ id: 'a' }), buildSession({ id: 'b', plot: 'Path' })],
    plotSchedules: [buildPlotSchedule({ isArchived: true, snoozedUntil: '2027-07-01' })],
  };

  function mergeWithSession(overrides: Partial<Session>) {
    return findNewerSchedules({ sessions: [buildSession(overrides)], plotSchedules: [] }, BACKUP);
  }

  it.each([
    ['was logged later', { plot: 'BED 3', createdAt: LATER, updatedAt: LATER }],
    ['was moved to the plot later', { id: 'b', updatedAt: LATER }],
    ['was imported and starts later', { startAt: LATER, updatedAt: IMPORTED_UPDATED_AT }],
  ])('clears both for a session that %s', (_description, overrides) => {
    expect(mergeWithSession(overrides)).toMatchObject([
      { intervalDays: 14, isArchived: false, snoozedUntil: null },
    ]);
  });

  it.each([
    ['was not logged later', {}],
    ['is in the backup', { id: 'a', createdAt: LATER, updatedAt: LATER }],
    ['is on another plot', { plot: 'Path', createdAt: LATER, updatedAt: LATER }],
    ['was only imported later', { createdAt: LATER, updatedAt: IMPORTED_UPDATED_AT }],
  ])('keeps both for a session that %s', (_description, overrides) => {
    expect(mergeWithSession(overrides)).toEqual(BACKUP.plotSchedules);
  });
});

describe('findActiveSchedules', () => {
  it.each([
    [1, {}],
    [1, { snoozedUntil: '2027-07-01' }],
    [0, { intervalDays: null }],
    [0, { isArchived: true }],
    [0, { plotKey: 'path' }],
  ])('returns %d schedules for %j', (expectedCount, overrides) => {
    const schedules = findActiveSchedules([buildPlotSchedule(overrides)], [buildSession()]);

    expect(schedules).toHaveLength(expectedCount);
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
    ['an imported copy of a session', [buildSession({ id: 'a', createdAt: LATER })]],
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
