/** What import can decide for a row, or find doubtful in it. The preview lists them in this order. */
export const ASSUMPTIONS = [
  'longer_than_day',
  'duration_mismatch',
  'untimed',
  'in_progress',
  'overnight',
  'noon_start',
  'ditto_mark',
  'default_plot',
  'default_weed_type',
  'default_method',
  'herbicide_in_notes',
] as const;

export type Assumption = (typeof ASSUMPTIONS)[number];
