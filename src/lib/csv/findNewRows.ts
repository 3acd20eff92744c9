import type { CsvRow } from './row';
import { isDerivedId } from './rowId';
import type { Session, SessionFields } from '../sessions/session';

const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Omits the seconds, because spreadsheets drop them. */
function getFieldsKey({ plot, weedType, method, startAt, endAt, notes }: SessionFields): string {
  const startMinute = startAt.slice(0, MINUTE_PRECISION_LENGTH);
  const endMinute = endAt?.slice(0, MINUTE_PRECISION_LENGTH);
  return JSON.stringify([plot, weedType, method, startMinute, endMinute, notes]);
}

/** Returns session ids by fields key. Omits the sessions that equal the row with their id. */
function indexUnmatchedSessions(
  sessions: readonly Session[],
  rowsById: ReadonlyMap<string, CsvRow>,
): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  for (const session of sessions) {
    const key = getFieldsKey(session);
    const row = rowsById.get(session.id);
    if (row && getFieldsKey(row) === key) continue;
    const ids = idsByKey.get(key);
    if (ids) ids.push(session.id);
    else idsByKey.set(key, [session.id]);
  }
  return idsByKey;
}

/**
 * Returns the rows that storedSessions lacks. A row matches by id, and also by its fields when its
 * id is derived. A stored session matches only one row, because a file with dates but no times
 * shows two sessions on one day as identical rows.
 */
export function findNewRows(storedSessions: readonly Session[], rows: readonly CsvRow[]): CsvRow[] {
  const storedIds = new Set(storedSessions.map(({ id }) => id));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const candidateRows = [...rowsById.values()].filter(({ id }) => !storedIds.has(id));
  if (storedIds.size === 0 || !candidateRows.some(({ id }) => isDerivedId(id)))
    return candidateRows;

  const sessionIdsByKey = indexUnmatchedSessions(storedSessions, rowsById);
  const newRows: CsvRow[] = [];
  for (const candidateRow of candidateRows) {
    // A row inserted above others with the same plot, weed and start shifts their derived ids. The
    // row that now has the id of the matched session is then the next candidate.
    let row: CsvRow | undefined = candidateRow;
    while (row && isDerivedId(row.id)) {
      const sessionId: string | undefined = sessionIdsByKey.get(getFieldsKey(row))?.pop();
      if (sessionId === undefined) break;
      row = isDerivedId(sessionId) ? rowsById.get(sessionId) : undefined;
    }
    if (row) newRows.push({ ...row, id: candidateRow.id });
  }
  return newRows;
}
