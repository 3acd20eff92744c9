import { buildSession } from '@test/builders';
import { buildPhotoTimeline, getFirstAndLatestPhotos } from './photoTimeline';

const SESSIONS = [
  buildSession({ id: 'june' }),
  buildSession({ id: 'may', photoKinds: ['after', 'before'] }),
  buildSession({ id: 'april', photoKinds: ['before', 'after'] }),
];

describe('buildPhotoTimeline', () => {
  it('orders photos by session, with after photos first', () => {
    expect(
      buildPhotoTimeline(SESSIONS).map(({ session, photo }) => `${session.id} ${photo.kind}`),
    ).toEqual(['may after', 'may before', 'april after', 'april before']);
  });
});

describe('getFirstAndLatestPhotos', () => {
  it('pairs the earliest before photo with the latest after photo', () => {
    expect(getFirstAndLatestPhotos(buildPhotoTimeline(SESSIONS))).toMatchObject({
      before: { photo: { sessionId: 'april', kind: 'before' } },
      after: { photo: { sessionId: 'may', kind: 'after' } },
    });
  });

  it('returns null for one photo', () => {
    const timeline = buildPhotoTimeline([buildSession({ photoKinds: ['before'] })]);

    expect(getFirstAndLatestPhotos(timeline)).toBeNull();
  });
});
