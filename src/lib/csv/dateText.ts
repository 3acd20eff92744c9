import { isExists } from 'date-fns/isExists';

// date-fns parse and parseISO are too slow to call for every cell on Hermes, which has no JIT.
const YEAR_FIRST_PATTERN = /^([12]\d{3})[/.-](\d\d?)[/.-](\d\d?)(?=$|[t,\s])/i;
const YEAR_LAST_PATTERN = /^(\d\d?)[/.-] ?(\d\d?)[/.-] ?([12]\d{3}|\d\d)(?=$|[t,\s])/i;
const DAY_MONTH_NAME_PATTERN =
  /^(?:[a-z]+,?\s+)?(\d\d?)(?:st|nd|rd|th)?[\s/.-]+([a-z]{3,})[\s,/.-]+([12]\d{3}|\d\d)(?=$|[,\s])/i;
const MONTH_NAME_DAY_PATTERN =
  /^(?:[a-z]+,?\s+)?([a-z]{3,})[\s/.-]+(\d\d?)(?:st|nd|rd|th)?[\s,/.-]+([12]\d{3}|\d\d)(?=$|[,\s])/i;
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

export type DateOrder = 'dmy' | 'mdy';

export interface CalendarDate {
  year: number;
  monthIndex: number;
  day: number;
}

export interface DateMatch extends CalendarDate {
  /** The start of the cell, up to the end of the date. */
  dateText: string;
}

function parseYear(yearText = ''): number {
  const year = Number(yearText);
  if (yearText.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function matchYearFirstDate(text: string): DateMatch | null {
  const match = YEAR_FIRST_PATTERN.exec(text);
  if (!match) return null;
  const [dateText, year, month, day] = match;
  return { dateText, year: Number(year), monthIndex: Number(month) - 1, day: Number(day) };
}

/** Matches the only form whose meaning depends on dateOrder. */
export function matchYearLastDate(text: string, dateOrder: DateOrder): DateMatch | null {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const [dateText, firstNumber, secondNumber, year] = match;
  const day = dateOrder === 'dmy' ? firstNumber : secondNumber;
  const month = dateOrder === 'dmy' ? secondNumber : firstNumber;
  return { dateText, year: parseYear(year), monthIndex: Number(month) - 1, day: Number(day) };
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
  return matchYearFirstDate(text) ?? matchYearLastDate(text, dateOrder) ?? matchMonthNameDate(text);
}

/** Returns what follows the date in text, or '' when text is only a date. */
export function getTimeText(text: string, { dateText }: DateMatch): string {
  return text.slice(dateText.length).replace(TIME_SEPARATOR_PATTERN, '');
}

export function isExistingDate({ year, monthIndex, day }: CalendarDate): boolean {
  return isExists(year, monthIndex, day);
}
