import { millisecondsInMinute } from 'date-fns/constants';

/** Uses timestamp arithmetic, because setSeconds can shift a time in the repeated DST hour. */
export function floorToMinute(date: Date): Date {
  return new Date(Math.floor(date.getTime() / millisecondsInMinute) * millisecondsInMinute);
}
