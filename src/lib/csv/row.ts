import { z } from 'zod';
import type { CsvColumn } from './columns';
import type { DateOrder } from './dateText';
import { quoteValue, type RowRejection } from './errors';
import { unescapeFormula } from './formulaEscaping';
import { getCell, isPaddedRow, type CsvHeader } from './header';
import { normalizeKeyword } from './keyword';
import { parseTimeRange } from './timeRange';
import {
  DEFAULT_METHOD,
  METHOD_LABELS,
  WEEDING_METHODS,
  type WeedingMethod,
} from '../sessions/method';
import { storedFieldsSchema, type SessionFields } from '../sessions/session';

const METHODS_BY_KEYWORD = new Map<string, WeedingMethod>([
  ['', DEFAULT_METHOD],
  ...WEEDING_METHODS.map((method) => [normalizeKeyword(method), method] as const),
  ...WEEDING_METHODS.map((method) => [normalizeKeyword(METHOD_LABELS[method]), method] as const),
]);

const TEXT_FIELDS: { name: keyof SessionFields; column: CsvColumn; label: string }[] = [
  { name: 'plot', column: 'plot', label: 'Plot' },
  { name: 'weedType', column: 'weed_type', label: 'Weed type' },
  { name: 'notes', column: 'notes', label: 'Notes' },
];

const compiledFieldsSchema = z.compile(storedFieldsSchema);

export interface CsvRow extends SessionFields {
  /** null when the row has no UUID. */
  id: string | null;
}

/** Lowercases the id, because a spreadsheet can change its case. */
function parseId(cell: string): string | null {
  const id = cell.trim().toLowerCase();
  return z.regexes.guid.test(id) ? id : null;
}

function describeSchemaError(
  error: z.ZodError,
  cells: readonly string[],
  header: CsvHeader,
): RowRejection {
  for (const { name, column, label } of TEXT_FIELDS) {
    const issue = error.issues.find(({ path }) => path[0] === name);
    if (!issue) continue;
    if (issue.code === 'too_small') {
      return { code: 'missing_value', message: `${label} is empty. ${issue.message}` };
    }
    const value = quoteValue(getCell(cells, header, column));
    return { code: 'text_too_long', message: `${value} is too long. ${issue.message}` };
  }

  // method and the timestamps are well-formed once parsed, so only the range rule is left.
  const start = quoteValue(getCell(cells, header, 'start'));
  const end = quoteValue(getCell(cells, header, 'end'));
  return {
    code: 'end_not_after_start',
    message: `End ${end} must be after start ${start}. Check both dates and times.`,
  };
}

export function parseRow(
  cells: readonly string[],
  header: CsvHeader,
  dateOrder: DateOrder,
): CsvRow | RowRejection {
  const timeRange = parseTimeRange(cells, header, dateOrder);
  if ('code' in timeRange) return timeRange;

  const methodCell = getCell(cells, header, 'method');
  const method = METHODS_BY_KEYWORD.get(normalizeKeyword(methodCell));
  if (!method) {
    return {
      code: 'unknown_method',
      message: `${quoteValue(methodCell)} isn't a method in Tilth. Use one of these: ${Object.values(METHOD_LABELS).join(', ')}.`,
    };
  }

  const notesCell = getCell(cells, header, 'notes');
  const result = compiledFieldsSchema.safeParse({
    plot: unescapeFormula(getCell(cells, header, 'plot').trim()),
    weedType: unescapeFormula(getCell(cells, header, 'weed_type').trim()),
    method,
    startAt: timeRange.startAt,
    endAt: timeRange.endAt,
    notes: unescapeFormula(isPaddedRow(cells, header) ? notesCell.trim() : notesCell),
  });
  if (!result.success) return describeSchemaError(result.error, cells, header);
  return { id: parseId(getCell(cells, header, 'id')), ...result.data };
}
