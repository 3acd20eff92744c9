import { millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

const NOON_HOUR = 12;

/** Uses timestamp arithmetic, because setSeconds can shift a time in the repeated DST hour. */
export function floorToMinute(date: Date): Date {
  return new Date(Math.floor(date.getTime() / millisecondsInMinute) * millisecondsInMinute);
}

/** Returns the local date as YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns noon of localDate (YYYY-MM-DD), which no clock change moves to another date. */
export function parseLocalDate(localDate: string): Date {
  const [year = NaN, month = NaN, day = NaN] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, NOON_HOUR);
}

/** Returns now, or 1 ms after previousUpdatedAt when the clock has been set back since. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousUpdatedAt) + 1)).toISOString();
}
