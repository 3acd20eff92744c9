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

export type CsvColumn = (typeof CSV_COLUMNS)[number];

export const REQUIRED_COLUMNS: readonly CsvColumn[] = ['plot', 'weed_type', 'start'];
