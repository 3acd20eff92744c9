import { z } from 'zod';
import { getIdValue } from './cells';
import type { ColumnMapping } from './columnMapping';
import type { CsvRecord } from './records';
import type { RowValues, ValueReader } from './rowValues';
import { getNameKey } from '../sessions/names';

// Stored sessions hold derived ids. Any change to the derivation makes a re-import add duplicates.
const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];
const HASH_SHIFT_BITS = 15;
/** RFC 9562 reserves version 8 for custom UUIDs. Random ids have version 4. */
const DERIVED_VERSION = '8';
const VERSION_INDEX = 14;
const UUID_GROUPS_PATTERN = /^(.{8})(.{4}).(.{3}).(.{3})/;

/** Lowercases the UUID, because a spreadsheet can change its case. */
export function parseUuid(text: string): string | null {
  return z.regexes.guid.test(text) ? text.toLowerCase() : null;
}

/** Returns 8 hexadecimal digits. expo-crypto's digests are asynchronous native calls. */
function hashText(text: string, multiplier: number): string {
  let hash = multiplier;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> HASH_SHIFT_BITS;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Returns a UUID that depends only on its arguments. */
function deriveId(identityKey: string, occurrenceNumber: number): string {
  const text = `${occurrenceNumber}${identityKey}`;
  const digits = HASH_MULTIPLIERS.map((multiplier) => hashText(text, multiplier)).join('');
  return digits.replace(UUID_GROUPS_PATTERN, `$1-$2-${DERIVED_VERSION}$3-a$4-`);
}

export function isDerivedId(id: string): boolean {
  return id[VERSION_INDEX] === DERIVED_VERSION;
}

function hasEqualValues(a: RowValues, b: RowValues): boolean {
  return JSON.stringify(a) === JSON.stringify({ ...b, rowNumber: a.rowNumber });
}

/** A row that was copied and edited in a spreadsheet keeps the UUID of its original. */
function findAmbiguousIds(
  records: readonly CsvRecord[],
  idColumnIndex: number | undefined,
  readValues: ValueReader,
): Set<string> {
  const firstRecordsById = new Map<string, CsvRecord>();
  const ambiguousIds = new Set<string>();
  for (const record of records) {
    const id = getIdValue(record.cells, idColumnIndex).toLowerCase();
    if (id === '') continue;
    const firstRecord = firstRecordsById.get(id);
    if (!firstRecord) firstRecordsById.set(id, record);
    else if (!hasEqualValues(readValues(firstRecord), readValues(record))) ambiguousIds.add(id);
  }
  return ambiguousIds;
}

/**
 * Call the returned function once for each record, in order. A row without a UUID of its own gets
 * one from its unparsed text, so that neither the time zone nor the date order affects it. Of the
 * defaults only the plot does, because a user can keep one file for each plot.
 */
export function createIdGenerator(
  records: readonly CsvRecord[],
  { columnIndexes, defaultNames }: ColumnMapping,
  readValues: ValueReader,
): (row: RowValues) => string {
  const ambiguousIds = findAmbiguousIds(records, columnIndexes.id, readValues);
  const defaultPlotKey = getNameKey(defaultNames.plot);
  const occurrenceCounts = new Map<string, number>();

  return ({ id, plot, weedType, date, startTime }) => {
    const uuid = parseUuid(id);
    if (uuid !== null && !ambiguousIds.has(uuid)) return uuid;

    const identityKey = JSON.stringify([
      plot || defaultPlotKey,
      weedType,
      `${date} ${startTime}`.trim(),
    ]);
    const occurrenceNumber = (occurrenceCounts.get(identityKey) ?? 0) + 1;
    occurrenceCounts.set(identityKey, occurrenceNumber);
    return deriveId(identityKey, occurrenceNumber);
  };
}
