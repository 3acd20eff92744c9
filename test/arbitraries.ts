import fc from 'fast-check';
import { WEEDING_METHODS } from '@/lib/sessions/method';
import { MAX_PEOPLE_COUNT, OPTIONAL_FIELD_DEFAULTS } from '@/lib/sessions/session';

export const SEED = 20270618;
const SYNTAX_FRAGMENTS = ['"', ',', ', "', ';', '|', '\t', ' ', '\ufeff', 'sep=;'];
const LINE_BREAKS = ['\n', '\r', '\r\n', '\u0085', '\u2028', '\u2029'];
const FORMULA_FRAGMENTS = ["'", "''", '=', '+', '-', '@', '=1+1'];
const NUMERIC_FRAGMENTS = ['0', '3', '007', '.', '(3)', '%', 'May', 'true', 'NA'];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS),
    fc.constantFrom(...LINE_BREAKS),
    fc.constantFrom(...FORMULA_FRAGMENTS),
    fc.constantFrom(...NUMERIC_FRAGMENTS),
    fc.constantFrom('dock', 'スギナ', 'Łąka', '👩‍🌾'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  ),
  maxLength: 10,
});

const trimmedTextArbitrary = textArbitrary.map((text) => text.trim());

export const nameArbitrary = trimmedTextArbitrary.filter((name) => name !== '');

// A CSV file holds whole seconds.
const timeRangeArbitrary = fc
  .tuple(
    fc.integer({ min: Date.UTC(2000) / 1000, max: Date.UTC(2037) / 1000 }),
    fc.option(fc.integer({ min: 1, max: 200_000 })),
  )
  .map(([startSeconds, durationSeconds]) => ({
    startAt: new Date(startSeconds * 1000).toISOString(),
    endAt:
      durationSeconds === null
        ? null
        : new Date((startSeconds + durationSeconds) * 1000).toISOString(),
  }));

export const rowArbitrary = fc
  .record({
    id: fc.uuid(),
    plot: nameArbitrary,
    weedType: nameArbitrary,
    method: fc.constantFrom(...WEEDING_METHODS),
    timeRange: timeRangeArbitrary,
    notes: textArbitrary,
  })
  .map(({ timeRange, ...fields }) => ({ ...OPTIONAL_FIELD_DEFAULTS, ...fields, ...timeRange }));

/** Also varies the fields that only the detailed CSV holds. */
export const detailedRowArbitrary = fc
  .record({
    row: rowArbitrary,
    peopleCount: fc.integer({ min: 1, max: MAX_PEOPLE_COUNT }),
    herbicideProduct: trimmedTextArbitrary,
    herbicideRate: trimmedTextArbitrary,
    treatedArea: trimmedTextArbitrary,
    isUntimed: fc.boolean(),
  })
  .map(({ row, isUntimed, ...fields }) => ({
    ...row,
    ...fields,
    isUntimed: isUntimed && row.endAt === null,
  }));

/** Replaces the ids, because fc.uuid repeats values in a large sample. */
export function sampleDetailedRows(rowCount: number) {
  const rows = fc.sample(detailedRowArbitrary, { seed: SEED, numRuns: rowCount });
  return rows.map((row) => ({ ...row, id: crypto.randomUUID() }));
}
