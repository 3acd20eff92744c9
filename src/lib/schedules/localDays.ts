import { millisecondsInDay } from 'date-fns/constants';

// Date.parse reads YYYY-MM-DD as midnight UTC, where every day has 24 hours.

export function addLocalDays(localDate: string, dayCount: number): string {
  const date = new Date(Date.parse(localDate) + dayCount * millisecondsInDay);
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Negative when toDate precedes fromDate. Both are local dates. */
export function countLocalDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}
