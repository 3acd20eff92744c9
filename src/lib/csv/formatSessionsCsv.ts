import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import Papa from 'papaparse';
import { splitIntoBatches } from '../batches';
import { CSV_COLUMNS, DETAILED_CSV_COLUMNS, type CsvColumn } from './columns';
import { parseUuid } from './rowId';
import { escapeText } from './textEscaping';
import { getDurationMinutes } from '../sessions/duration';
import { HERBICIDE_FIELDS, type Session } from '../sessions/session';
import { formatIsoDate } from '../time/dateTime';

const LINE_ENDING = '\r\n';
/** Batches keep the intermediate cells short-lived, which makes them cheap to garbage-collect. */
const ROWS_PER_BATCH = 200;
const MILLISECOND_SUFFIX_LENGTH = '.000Z'.length;

function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / minutesInHour));
  const minutes = String(Math.abs(offsetMinutes) % minutesInHour);
  return `${offsetMinutes < 0 ? '-' : '+'}${hours.padStart(2, '0')}:${minutes.padStart(2, '0')}`;
}

/** date-fns formatISO calls seven local-time getters, and each is slow on Hermes. */
function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  const offsetMinutes = -Math.round(date.getTimezoneOffset());
  const wallClockDate = new Date(date.getTime() + offsetMinutes * millisecondsInMinute);
  return (
    wallClockDate.toISOString().slice(0, -MILLISECOND_SUFFIX_LENGTH) + formatOffset(offsetMinutes)
  );
}

function formatCells(session: Session, columns: readonly CsvColumn[]): (string | number)[] {
  // A missing value is '', because papaparse leaves null unquoted.
  const cellsByColumn: Record<CsvColumn, string | number> = {
    id: parseUuid(session.id) === null ? escapeText(session.id) : session.id,
    plot: escapeText(session.plot),
    weed_type: escapeText(session.weedType),
    method: session.method,
    start: formatTimestamp(session.startAt),
    end: session.endAt === null ? '' : formatTimestamp(session.endAt),
    duration_minutes: getDurationMinutes(session) ?? '',
    notes: escapeText(session.notes),
    photo_count: session.photos.length,
    people: session.peopleCount,
    herbicide_product: escapeText(session.herbicideProduct),
    herbicide_rate: escapeText(session.herbicideRate),
    treated_area: escapeText(session.treatedArea),
    untimed: String(session.isUntimed),
  };
  return columns.map((column) => cellsByColumn[column]);
}

/** Ends every row, including the last, with LINE_ENDING. */
function formatRows(rows: (readonly (string | number)[])[]): string {
  const csv = Papa.unparse(rows, { quotes: true, newline: LINE_ENDING });
  return [csv, LINE_ENDING].join('');
}

/** Returns the whole file. Excel needs the BOM to read it as UTF-8. */
function formatCsv(sessions: readonly Session[], columns: readonly CsvColumn[]): string {
  const batchTexts = splitIntoBatches(sessions, ROWS_PER_BATCH).map((batch) =>
    formatRows(batch.map((session) => formatCells(session, columns))),
  );
  return [Papa.BYTE_ORDER_MARK, formatRows([columns]), ...batchTexts].join('');
}

export function formatSessionsCsv(sessions: readonly Session[]): string {
  return formatCsv(sessions, CSV_COLUMNS);
}

export function formatDetailedSessionsCsv(sessions: readonly Session[]): string {
  return formatCsv(sessions, DETAILED_CSV_COLUMNS);
}

/** True when the nine standard columns would omit some of session's data. */
export function hasDetailedFields(session: Session): boolean {
  return (
    session.peopleCount > 1 ||
    session.isUntimed ||
    HERBICIDE_FIELDS.some((field) => session[field] !== '')
  );
}

export function getCsvFileName(now: Date): string {
  return `weeding-sessions-${formatIsoDate(now)}.csv`;
}

export function getDetailedCsvFileName(now: Date): string {
  return `weeding-sessions-detailed-${formatIsoDate(now)}.csv`;
}
