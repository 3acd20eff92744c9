const WEEKDAY_PATTERN = /(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*\s+)?/;

function createDatePattern({ source }: RegExp): RegExp {
  return new RegExp(`^${WEEKDAY_PATTERN.source}${source}(?=$|[t,\\s])`, 'i');
}

// date-fns parse and parseISO are too slow to call for every cell on Hermes, which has no JIT.
const YEAR_FIRST_PATTERN = createDatePattern(/([12]\d{3})[/.-](\d\d?)[/.-](\d\d?)/);
const COMPACT_PATTERN = createDatePattern(/((?:19|20)\d\d)([01]\d)([0-3]\d)/);
const UNORDERED_PATTERN = createDatePattern(/(\d\d?)[/.-] ?(\d\d?)[/.-] ?([12]\d{3}|\d\d)/);
const DAY_MONTH_NAME_PATTERN = createDatePattern(
  /(\d\d?)(?:st|nd|rd|th)?[\s/.-]*([a-z]{3,9})[\s,/.-]*([12]\d{3}|\d\d)/,
);
const MONTH_NAME_DAY_PATTERN = createDatePattern(
  /([a-z]{3,9})[\s/.-]+(\d\d?)(?:st|nd|rd|th)?[\s,/.-]+([12]\d{3}|\d\d)/,
);
const TIME_SEPARATOR_PATTERN = /^(?:t|[,\s]+(?:at\s+)?)/i;

/** As in POSIX strptime, 69 is 1969 and 68 is 2068. */
const TWO_DIGIT_YEAR_PIVOT = 69;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface CalendarDate {
  year: number;
  monthIndex: number;
  day: number;
}

interface DateMatch extends CalendarDate {
  /** The start of the cell, up to the end of the date. */
  dateText: string;
}

function parseYear(yearText = ''): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** The groups of pattern capture the day, month and year in dateOrder. */
function matchNumericDate(text: string, pattern: RegExp, dateOrder: DateOrder): DateMatch | null {
  const match = pattern.exec(text);
  if (!match) return null;
  return {
    dateText: match[0],
    year: parseYear(match[dateOrder.indexOf('y') + 1]),
    monthIndex: Number(match[dateOrder.indexOf('m') + 1]) - 1,
    day: Number(match[dateOrder.indexOf('d') + 1]),
  };
}

/** Matches the only form whose meaning depends on dateOrder. */
export function matchUnorderedDate(text: string, dateOrder: DateOrder): DateMatch | null {
  return matchNumericDate(text, UNORDERED_PATTERN, dateOrder);
}

function matchMonthNameDate(text: string): DateMatch | null {
  const dayFirstMatch = DAY_MONTH_NAME_PATTERN.exec(text);
  const match = dayFirstMatch ?? MONTH_NAME_DAY_PATTERN.exec(text);
  if (!match) return null;
  const [dateText, firstPart = '', secondPart = '', year] = match;
  const day = dayFirstMatch ? firstPart : secondPart;
  const monthPrefix = (dayFirstMatch ? secondPart : firstPart).toLowerCase();
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(monthPrefix));
  if (monthIndex === -1) return null;
  return { dateText, year: parseYear(year), monthIndex, day: Number(day) };
}

/** Matches a date at the start of text, whether or not it is in the calendar. */
export function matchDate(text: string, dateOrder: DateOrder): DateMatch | null {
  return (
    matchNumericDate(text, YEAR_FIRST_PATTERN, 'ymd') ??
    matchUnorderedDate(text, dateOrder) ??
    matchMonthNameDate(text) ??
    matchNumericDate(text, COMPACT_PATTERN, 'ymd')
  );
}

export function startsWithDate(cell: string): boolean {
  return matchDate(cell.trim(), 'dmy') !== null;
}

/** Returns what follows the date in text, or '' when text is only a date. */
export function getTimeText(text: string, { dateText }: DateMatch): string {
  return text.slice(dateText.length).replace(TIME_SEPARATOR_PATTERN, '');
}

/** date-fns isExists calls three local-time getters, and each is slow on Hermes. */
export function isExistingDate({ year, monthIndex, day }: CalendarDate): boolean {
  const date = new Date(Date.UTC(year, monthIndex, day));
  return date.getUTCMonth() === monthIndex && date.getUTCDate() === day;
}

export function isSameDate(a: CalendarDate, b: CalendarDate): boolean {
  return a.year === b.year && a.monthIndex === b.monthIndex && a.day === b.day;
}
