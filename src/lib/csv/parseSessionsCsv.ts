import { findMappingErrors } from './columnMapping';
import { convertRows } from './convertRows';
import type { DateOrder } from './dateText';
import type { CsvError, CsvFileError } from './errors';
import type { CsvRow } from './row';
import { suggestMapping } from './suggestMapping';
import { readTable } from './table';

interface CsvParseResult {
  rows: CsvRow[];
  /** Either one CsvFileError, with no rows, or one CsvRowError per rejected row, in file order. */
  errors: CsvError[];
}

function rejectFile(error: CsvFileError): CsvParseResult {
  return { rows: [], errors: [error] };
}

/** Converts text with the suggested mapping. A choice that needs the user is a CsvFileError. */
export function parseSessionsCsv(
  text: string,
  options?: { dateOrder?: DateOrder },
): CsvParseResult {
  const table = readTable(text);
  if ('code' in table) return rejectFile(table);
  if (!table.headingRecord) {
    const message = 'No column headings were found. Match the columns, or add a row of headings.';
    return rejectFile({ code: 'no_header', rowNumber: 1, message });
  }

  const mapping = suggestMapping(table);
  const [mappingError] = findMappingErrors(table, mapping);
  if (mappingError) {
    const { code, message } = mappingError;
    return rejectFile({ code, rowNumber: table.headingRecord.rowNumber, message });
  }

  const conversion = convertRows(table, mapping, options?.dateOrder);
  if ('code' in conversion) return rejectFile(conversion);
  return { rows: conversion.rows, errors: conversion.errors };
}
