/** What import can decide for a row, or find doubtful in it. The preview lists them in this order. */
export const ASSUMPTIONS = [
  'long_duration',
  'duration_mismatch',
  'untimed',
  'in_progress',
  'summed_duration',
  'overnight',
  'noon_start',
  'ditto_mark',
  'default_plot',
  'default_weed_type',
  'default_method',
  'herbicide_in_notes',
] as const;

export type Assumption = (typeof ASSUMPTIONS)[number];

/** A missing AM or PM adds this many hours. */
export const LONG_DURATION_HOURS = 12;
