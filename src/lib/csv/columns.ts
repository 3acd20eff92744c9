export const CSV_COLUMNS = [
  'id',
  'plot',
  'weed_type',
  'method',
  'start',
  'end',
  'duration_minutes',
  'notes',
  'photo_count',
] as const;

export const DETAILED_CSV_COLUMNS = [
  ...CSV_COLUMNS,
  'people',
  'herbicide_product',
  'herbicide_rate',
  'treated_area',
  'untimed',
] as const;

export type CsvColumn = (typeof DETAILED_CSV_COLUMNS)[number];
