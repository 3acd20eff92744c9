import type { CsvRow } from './row';
import type { Session, SessionFields } from '../sessions/session';

const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** Omits the seconds, because spreadsheets drop them. */
function getFieldsKey({ plot, weedType, method, startAt, endAt, notes }: SessionFields): string {
  const startMinute = startAt.slice(0, MINUTE_PRECISION_LENGTH);
  const endMinute = endAt?.slice(0, MINUTE_PRECISION_LENGTH);
  return JSON.stringify([plot, weedType, method, startMinute, endMinute, notes]);
}

/** A row that was copied and edited in a spreadsheet keeps the id of its original. */
function clearAmbiguousIds(rows: readonly CsvRow[]): CsvRow[] {
  const firstRowsById = new Map<string, CsvRow>();
  const ambiguousIds = new Set<string | null>();
  for (const row of rows) {
    if (row.id === null) continue;
    const firstRow = firstRowsById.get(row.id);
    if (!firstRow) firstRowsById.set(row.id, row);
    else if (getFieldsKey(firstRow) !== getFieldsKey(row)) ambiguousIds.add(row.id);
  }
  return rows.map((row) => (ambiguousIds.has(row.id) ? { ...row, id: null } : row));
}

function countByFieldsKey(sessions: readonly Session[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of sessions.map(getFieldsKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/**
 * Returns the rows that storedSessions lacks. A row matches by id, or by its fields when it has no
 * id. A stored session matches the fields of only one row, because a file with dates but no times
 * shows two rounds on one day as identical rows.
 */
export function findNewRows(storedSessions: readonly Session[], rows: readonly CsvRow[]): CsvRow[] {
  const usedIds = new Set(storedSessions.map(({ id }) => id));
  const unmatchedCounts = countByFieldsKey(storedSessions);
  const newRows: CsvRow[] = [];
  for (const row of clearAmbiguousIds(rows)) {
    if (row.id !== null) {
      if (!usedIds.has(row.id)) newRows.push(row);
      usedIds.add(row.id);
      continue;
    }
    const key = getFieldsKey(row);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount === 0) newRows.push(row);
    else unmatchedCounts.set(key, unmatchedCount - 1);
  }
  return newRows;
}
