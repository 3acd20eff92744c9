import { buildPhoto, buildSession } from '@test/builders';
import { mergeSessions } from './mergeSessions';
import type { Session } from '../sessions/session';

const LATER = '2027-06-19T08:00:00.000Z';

function buildWithPhotos(photoIds: string[], { id = 'a', ...overrides }: Partial<Session> = {}) {
  const photos = photoIds.map((photoId) => buildPhoto({ id: photoId, sessionId: id }));
  return buildSession({ id, photos, ...overrides });
}

describe('fields', () => {
  it('adds a session whose id is not stored', () => {
    const session = buildWithPhotos(['p1']);

    expect(mergeSessions([buildSession()], [session]).newSessions).toEqual([session]);
  });

  it("takes the backup's fields when its updatedAt is later", () => {
    const merge = mergeSessions(
      [buildSession({ id: 'a', notes: 'Stored' })],
      [buildSession({ id: 'a', notes: 'Backup', updatedAt: LATER })],
    );

    expect(merge.updatedSessions).toMatchObject([{ notes: 'Backup', updatedAt: LATER }]);
  });

  it.each([
    ['later', { updatedAt: LATER }],
    ['equal', {}],
  ])('keeps the stored fields when their updatedAt is %s', (_description, overrides) => {
    const merge = mergeSessions(
      [buildSession({ id: 'a', notes: 'Stored', ...overrides })],
      [buildSession({ id: 'a', notes: 'Backup' })],
    );

    expect(merge).toMatchObject({ updatedSessions: [], unchangedSessions: [{ notes: 'Stored' }] });
  });
});

describe('photos', () => {
  it('keeps a stored photo that a later backup lacks', () => {
    const merge = mergeSessions(
      [buildWithPhotos(['p1'])],
      [buildWithPhotos([], { updatedAt: LATER })],
    );

    expect(merge.updatedSessions).toMatchObject([{ photos: [{ id: 'p1' }] }]);
  });

  it("adds an earlier backup's photo without its fields", () => {
    const merge = mergeSessions(
      [buildWithPhotos(['p1'], { notes: 'Stored', updatedAt: LATER })],
      [buildWithPhotos(['p1', 'p2'])],
    );

    expect(merge.updatedSessions).toMatchObject([
      { notes: 'Stored', photos: [{ id: 'p1' }, { id: 'p2' }] },
    ]);
  });

  it('skips only the backup photos that would exceed 10', () => {
    const merge = mergeSessions(
      [buildSession({ id: 'a', photoKinds: Array(9).fill('before') })],
      [buildWithPhotos(['p10', 'p11'], { updatedAt: LATER })],
    );

    expect(merge.skippedPhotos).toMatchObject([{ photo: { id: 'p11' }, cause: 'photo_limit' }]);
  });

  it.each([
    ['id', { id: 'p1', fileUri: 'photos/p2.jpg' }],
    ['fileUri', { id: 'p2', fileUri: 'photos/p1.jpg' }],
  ])("skips a photo with the %s of another stored session's photo", (_field, overrides) => {
    const merge = mergeSessions(
      [buildWithPhotos(['p1'])],
      [buildSession({ id: 'b', photos: [buildPhoto({ sessionId: 'b', ...overrides })] })],
    );

    expect(merge).toMatchObject({
      newSessions: [{ id: 'b', photos: [] }],
      skippedPhotos: [{ cause: 'conflict' }],
    });
  });

  it('assigns a photo that two backup sessions list to the first', () => {
    const merge = mergeSessions(
      [],
      [buildWithPhotos(['p1']), buildWithPhotos(['p1'], { id: 'b' })],
    );

    expect(merge.newSessions).toMatchObject([{ photos: [{ id: 'p1' }] }, { photos: [] }]);
  });

  it('sets sessionId to the session that lists the photo', () => {
    const session = buildSession({ id: 'a', photos: [buildPhoto({ sessionId: 'b' })] });

    expect(mergeSessions([], [session]).newSessions).toMatchObject([
      { photos: [{ sessionId: 'a' }] },
    ]);
  });
});
