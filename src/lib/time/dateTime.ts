import { millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** Uses timestamp arithmetic, because setSeconds can shift a time in the repeated DST hour. */
export function floorToMinute(date: Date): Date {
  return new Date(Math.floor(date.getTime() / millisecondsInMinute) * millisecondsInMinute);
}

/** Returns the local date as YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
