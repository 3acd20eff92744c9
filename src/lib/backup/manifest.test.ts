import { buildPhoto, buildReminder, buildSession } from '@test/builders';
import { assertManifestSize, formatManifest, parseManifest } from './manifest';

function parseFields(fields: object) {
  return parseManifest(
    JSON.stringify({ ...JSON.parse(formatManifest([], [], new Date())), ...fields }),
  );
}

describe('formatManifest', () => {
  it('writes the format, its version and the time, and no settings', () => {
    expect(JSON.parse(formatManifest([], [], new Date()))).toEqual({
      format: 'tilth-backup',
      formatVersion: 1,
      createdAt: '2027-06-19T11:00:00.000Z',
      sessions: [],
      reminders: [],
    });
  });

  it('writes only scheduled reminders, without their notificationId', () => {
    const reminders = [
      buildReminder({ id: 'a', message: 'Hoe' }),
      buildReminder({ state: 'fired' }),
      buildReminder({ state: 'cancelled' }),
    ];

    expect(JSON.parse(formatManifest([], reminders, new Date())).reminders).toEqual([
      { id: 'a', fireAt: '2027-07-03T08:00:00.000Z', message: 'Hoe' },
    ]);
  });

  it('refuses more sessions than a restore accepts', () => {
    expect(() => formatManifest(Array(100_001).fill(buildSession()), [], new Date())).toThrow(
      'the limit is 100,000',
    );
  });
});

describe('parseManifest', () => {
  it('refuses truncated JSON as damaged', () => {
    expect(() => parseManifest('{"format":"tilth-ba')).toThrow('incomplete or damaged');
  });

  it('refuses a manifest without sessions as damaged', () => {
    expect(() => parseFields({ sessions: undefined })).toThrow('incomplete or damaged');
  });

  it("refuses another app's manifest", () => {
    expect(() => parseManifest('{"manifest_version":3}')).toThrow("isn't a Tilth backup");
  });

  it('refuses a newer formatVersion, whatever its other fields', () => {
    expect(() => parseManifest('{"format":"tilth-backup","formatVersion":2}')).toThrow(
      'This backup was made by a newer version of Tilth. Update the app, then try again.',
    );
  });

  it('refuses 100,001 sessions and states the limit', () => {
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
