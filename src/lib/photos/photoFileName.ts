import { createFileName } from '../fileName';
import type { SessionPhoto } from './comparison';
import { filterByKind } from './photo';
import { formatIsoDate } from '../time/dateTime';

/** "bed-3-2027-06-09-before.jpg". From the second photo of a kind, its position is appended. */
export function getPhotoFileName({ photo, session }: SessionPhoto): string {
  const kindIndex = filterByKind(session.photos, photo.kind).findIndex(({ id }) => id === photo.id);
  const position = kindIndex > 0 ? String(kindIndex + 1) : '';
  const localDate = formatIsoDate(new Date(session.startAt));
  return createFileName([session.plot, localDate, photo.kind, position], 'jpg');
}
