import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { indexByKeyword } from './keyword';
import { DURATION_UNIT_SYNONYMS, type DurationUnit } from './synonyms';

const UNITS_BY_KEYWORD = indexByKeyword(DURATION_UNIT_SYNONYMS);
const SECONDS_BY_UNIT = { hours: secondsInHour, minutes: secondsInMinute, seconds: 1 };

const NUMBER_PATTERN = /^\d{1,6}(?:[.,]\d+)?$|^[.,]\d+$/;
/** The exponent keeps the value within the six digits of NUMBER_PATTERN. */
const SCIENTIFIC_PATTERN = /^\d(?:[.,]\d+)?e[+-]?0*[0-5]$/i;
/** The separator in 1,500 or 1.500 can mark thousands. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Stops at 23 hours, because 45:00 is more likely minutes and seconds. */
const SHORT_CLOCK_PATTERN = /^([01]?\d|2[0-3])(?::| ?h ?)([0-5]\d)$/i;
const MINUTE_CLOCK_PATTERN = /^(\d{1,3}):([0-5]\d)$/;
const LONG_CLOCK_PATTERN = /^(\d{1,3}):([0-5]\d):([0-5]\d)$/;
const TERM_SEPARATOR_PATTERN = /(?<=[a-z])(?:\.?,?\s+(?:and\s+)?)?(?=\d)/;
const TERM_PATTERN = /^([\d.,]+)\s*([a-z]+)\.?$/;

/** The error of hours that are rounded to one decimal. */
const ROUNDING_TOLERANCE_SECONDS = 3 * secondsInMinute;

export interface DurationFormat {
  /** Applies only to a bare number. */
  unit: DurationUnit | undefined;
  /** True when 20:00 is minutes and seconds. */
  isMinuteClock: boolean;
}

export function isBareNumber(text: string): boolean {
  return NUMBER_PATTERN.test(text) || SCIENTIFIC_PATTERN.test(text);
}

function convertToSeconds(numberText: string, unit: DurationUnit | undefined): number {
  if (!unit || !isBareNumber(numberText)) return NaN;
  const seconds = Number(numberText.replace(',', '.')) * SECONDS_BY_UNIT[unit];
  // Decimal hours are rounded figures: 0.33 and 0.333 both mean 20 minutes.
  if (unit === 'hours') return Math.round(seconds / secondsInMinute) * secondsInMinute;
  return THOUSANDS_PATTERN.test(numberText) ? NaN : Math.round(seconds);
}

function parseTerm(term: string): number {
  const [, numberText = '', keyword = ''] = TERM_PATTERN.exec(term) ?? [];
  return convertToSeconds(numberText, UNITS_BY_KEYWORD.get(keyword));
}

/** Returns NaN when text is not a duration. */
export function parseDurationSeconds(
  text: string,
  { unit, isMinuteClock }: DurationFormat,
): number {
  if (isBareNumber(text)) return convertToSeconds(text, unit);

  const minuteClockMatch = isMinuteClock && MINUTE_CLOCK_PATTERN.exec(text);
  if (minuteClockMatch) {
    const [, minutes, seconds] = minuteClockMatch;
    return Number(minutes) * secondsInMinute + Number(seconds);
  }

  const clockMatch = SHORT_CLOCK_PATTERN.exec(text) ?? LONG_CLOCK_PATTERN.exec(text);
  if (clockMatch) {
    const [, hours, minutes, seconds = '0'] = clockMatch;
    return Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
  }

  const terms = text.toLowerCase().split(TERM_SEPARATOR_PATTERN);
  return terms.reduce((sum, term) => sum + parseTerm(term), 0);
}

/**
 * Parses a duration that has a second cell for its minutes. Returns NaN seconds unless the cells
 * are whole hours and a remainder, or one duration in two units.
 */
export function parseDurationCells(
  text: string,
  minutesText: string,
  format: DurationFormat,
): { seconds: number; isSum: boolean } {
  const seconds = text === '' ? 0 : parseDurationSeconds(text, format);
  const extraSeconds =
    minutesText === ''
      ? 0
      : parseDurationSeconds(minutesText, { unit: 'minutes', isMinuteClock: true });
  if (seconds === 0 || extraSeconds === 0) return { seconds: seconds + extraSeconds, isSum: false };
  if (seconds % secondsInHour === 0 && extraSeconds < secondsInHour) {
    return { seconds: seconds + extraSeconds, isSum: true };
  }
  const isRepeated = Math.abs(seconds - extraSeconds) <= ROUNDING_TOLERANCE_SECONDS;
  return { seconds: isRepeated ? extraSeconds : NaN, isSum: false };
}
