import { buildSession } from '@test/builders';
import { getPhotoFileName } from './photoFileName';
import type { Session } from '../sessions/session';

function getFileNames(session: Session) {
  return session.photos.map((photo) => getPhotoFileName({ photo, session }));
}

describe('getPhotoFileName', () => {
  it('joins the plot, the local start date and the kind', () => {
    const session = buildSession({ startAt: '2027-06-09T00:30+01:00', photoKinds: ['before'] });

    expect(getFileNames(session)).toEqual(['bed-3-2027-06-09-before.jpg']);
  });

  it('numbers the later photos of a kind', () => {
    expect(getFileNames(buildSession({ photoKinds: ['before', 'after', 'after'] }))).toEqual([
      'bed-3-2027-06-18-before.jpg',
      'bed-3-2027-06-18-after.jpg',
      'bed-3-2027-06-18-after-2.jpg',
    ]);
  });
});
