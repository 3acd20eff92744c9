import type { CsvRow } from './row';
import { isDerivedId } from './rowId';
import { getNameKey, splitWeedTypes } from '../sessions/names';
import type { Session, SessionFields } from '../sessions/session';
import { findSessionById } from '../sessions/sessionList';

const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

type KeyGenerator = (fields: SessionFields) => string;

/** The key omits the spelling of names, the order of weeds, and the seconds, which spreadsheets drop. */
function createKeyGenerator(): KeyGenerator {
  const nameKeysByText = new Map<string, string[]>();

  return ({ plot, weedType, method, startAt, endAt, notes }) => {
    const namesText = JSON.stringify([plot, weedType]);
    const nameKeys = nameKeysByText.get(namesText) ?? [
      getNameKey(plot),
      ...splitWeedTypes(weedType).map(getNameKey).sort(),
    ];
    nameKeysByText.set(namesText, nameKeys);
    const startMinute = startAt.slice(0, MINUTE_PRECISION_LENGTH);
    const endMinute = endAt?.slice(0, MINUTE_PRECISION_LENGTH);
    return JSON.stringify([nameKeys, method, startMinute, endMinute, notes]);
  };
}

/** Returns session ids by fields key. Omits the sessions that equal the row with their id. */
function indexUnmatchedSessions(
  sessions: readonly Session[],
  rowsById: ReadonlyMap<string, CsvRow>,
  getFieldsKey: KeyGenerator,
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
  const rowsById = new Map<string, CsvRow>();
  for (const row of rows) rowsById.set(row.id, row);
  const candidateRows = [...rowsById.values()].filter(
    ({ id }) => !findSessionById(storedSessions, id),
  );
  if (storedSessions.length === 0 || !candidateRows.some(({ id }) => isDerivedId(id)))
    return candidateRows;

  const getFieldsKey = createKeyGenerator();
  const sessionIdsByKey = indexUnmatchedSessions(storedSessions, rowsById, getFieldsKey);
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
