import type { Session } from '../sessions/session';

/** A CSV row has no edit time. The epoch lets a backup's more exact copy replace the session. */
export const IMPORTED_UPDATED_AT = '1970-01-01T00:00:00.000Z';

export function isUneditedImport({ updatedAt }: Session): boolean {
  return updatedAt === IMPORTED_UPDATED_AT;
}
