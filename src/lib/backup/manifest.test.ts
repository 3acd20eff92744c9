import { buildPhoto, buildPlotSchedule, buildReminder, buildSession } from '@test/builders';
import { assertManifestSize, formatManifest, parseManifest } from './manifest';
import { DEFAULT_SETTINGS } from '../settings';

const EMPTY_DATA = { sessions: [], reminders: [], plotSchedules: [], settings: DEFAULT_SETTINGS };

function parseFields(fields: object) {
  return parseManifest(
    JSON.stringify({ ...JSON.parse(formatManifest(EMPTY_DATA, new Date())), ...fields }),
  );
}

describe('formatManifest', () => {
  it('writes the header, every collection and only the schedule settings', () => {
    expect(JSON.parse(formatManifest(EMPTY_DATA, new Date()))).toEqual({
      format: 'tilth-backup',
      formatVersion: 2,
      createdAt: '2027-06-19T11:00:00.000Z',
      sessions: [],
      reminders: [],
      plotSchedules: [],
      settings: { dueNotificationTime: '09:00', schedulesPausedUntil: null },
    });
  });

  it('writes only scheduled reminders, without their notificationId', () => {
    const reminders = [
      buildReminder({ id: 'a', message: 'Hoe' }),
      buildReminder({ state: 'fired' }),
      buildReminder({ state: 'cancelled' }),
    ];

    expect(JSON.parse(formatManifest({ ...EMPTY_DATA, reminders }, new Date())).reminders).toEqual([
      { id: 'a', fireAt: '2027-07-03T08:00:00.000Z', message: 'Hoe' },
    ]);
  });

  it('rejects more sessions than a restore accepts', () => {
    const sessions = Array(100_001).fill(buildSession());

    expect(() => formatManifest({ ...EMPTY_DATA, sessions }, new Date())).toThrow(
      'the limit is 100,000',
    );
  });
});

describe('parseManifest', () => {
  it('rejects truncated JSON as damaged', () => {
    expect(() => parseManifest('{"format":"tilth-ba')).toThrow('incomplete or damaged');
  });

  it('keeps the cause of a JSON error', () => {
    expect(() => parseManifest('{')).toThrow(
      expect.objectContaining({ cause: expect.objectContaining({ name: 'SyntaxError' }) }),
    );
  });

  it('rejects a manifest without sessions as damaged', () => {
    expect(() => parseFields({ sessions: undefined })).toThrow('incomplete or damaged');
  });

  it("rejects another app's manifest", () => {
    expect(() => parseManifest('{"manifest_version":3}')).toThrow("isn't a Tilth backup");
  });

  it('rejects a newer formatVersion, whatever its other fields', () => {
    expect(() => parseManifest('{"format":"tilth-backup","formatVersion":3}')).toThrow(
      'This backup was made by a newer version of Tilth. Update the app, then try again.',
    );
  });

  it('rejects 100,001 sessions and states the limit', () => {
    expect(() => parseFields({ sessions: Array(100_001).fill(0) })).toThrow(
      'This backup has 100,001 sessions, and the limit is 100,000.',
    );
  });

  it('rejects an invalid session and keeps the others', () => {
    expect(
      parseFields({ sessions: [buildSession({ plot: '' }), buildSession({ id: 'b' })] }),
    ).toMatchObject({
      sessions: [{ id: 'b' }],
      rejections: [{ subject: 'Session 1', cause: "It's damaged and can't be read." }],
    });
  });

  it('rejects a repeated session id', () => {
    const session = buildSession();

    expect(parseFields({ sessions: [session, session] }).rejections).toEqual([
      { subject: 'Session 2', cause: 'It repeats an earlier record.' },
    ]);
  });

  it('rejects an invalid reminder', () => {
    expect(parseFields({ reminders: [{ id: 'a' }] }).rejections).toEqual([
      { subject: 'Reminder 1', cause: "It's damaged and can't be read." },
    ]);
  });

  it('rejects an invalid schedule and keeps the others', () => {
    const plotSchedules = [
      buildPlotSchedule({ intervalDays: 366 }),
      buildPlotSchedule({ plotKey: 'path' }),
    ];

    expect(parseFields({ plotSchedules })).toMatchObject({
      plotSchedules: [{ plotKey: 'path' }],
      rejections: [{ subject: 'Schedule 1', cause: "It's damaged and can't be read." }],
    });
  });

  it('rejects a repeated plotKey', () => {
    const plotSchedules = [buildPlotSchedule(), buildPlotSchedule()];

    expect(parseFields({ plotSchedules }).rejections).toEqual([
      { subject: 'Schedule 2', cause: 'It repeats an earlier record.' },
    ]);
  });

  it('rejects an invalid setting and keeps the other', () => {
    const settings = { dueNotificationTime: '25:00', schedulesPausedUntil: '2027-07-01' };

    expect(parseFields({ settings })).toMatchObject({
      settings: { dueNotificationTime: '09:00', schedulesPausedUntil: '2027-07-01' },
      rejections: [{ subject: 'Notification time', cause: "It's damaged and can't be read." }],
    });
  });

  it('ignores a trackingStatus', () => {
    expect(parseFields({ settings: { trackingStatus: 'granted' } }).settings).toEqual({
      dueNotificationTime: '09:00',
      schedulesPausedUntil: null,
    });
  });

  it.each(['photos/../mmkv/tilth.jpg', '/photos/a.jpg', 'photos/a/b.jpg', 'photos/a.jpg.exe'])(
    'rejects a session with the photo fileUri %s',
    (fileUri) => {
      const session = buildSession({ photos: [buildPhoto({ sessionId: 'a', fileUri })] });

      expect(parseFields({ sessions: [session] }).sessions).toEqual([]);
    },
  );
});

describe('assertManifestSize', () => {
  it('accepts exactly 50 MB', () => {
    expect(() => assertManifestSize(50_000_000)).not.toThrow();
  });
});
