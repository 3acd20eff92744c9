import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { CalendarDate } from './dateText';

const CLOCK_PATTERN = /([01]?\d|2[0-3])(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d)(?:[.,](\d{1,3})\d*)?)?)?/;
const MERIDIEM_PATTERN = /(?:\s*([ap])\.?m\.?)?/;
const OFFSET_PATTERN = /(?:\s*(z|utc|([+-])([01]\d)(?::?([0-5]\d))?))?/;
const TIME_PATTERN = new RegExp(
  `^${CLOCK_PATTERN.source}${MERIDIEM_PATTERN.source}${OFFSET_PATTERN.source}$`,
  'i',
);

const HOURS_IN_HALF_DAY = 12;
const MILLISECOND_DIGIT_COUNT = 3;

export interface TimeOfDay {
  hours: number;
  minutes: number;
  seconds: number;
  milliseconds: number;
  /** Minutes ahead of UTC. null means the device's time zone. */
  offsetMinutes: number | null;
}

export const LOCAL_NOON: TimeOfDay = {
  hours: 12,
  minutes: 0,
  seconds: 0,
  milliseconds: 0,
  offsetMinutes: null,
};

function convertTo24Hours(hours: number, meridiem: string): number {
  return (hours % HOURS_IN_HALF_DAY) + (meridiem.toLowerCase() === 'p' ? HOURS_IN_HALF_DAY : 0);
}

function parseOffsetMinutes(sign = '+', hours = '0', minutes = '0'): number {
  const offsetMinutes = Number(hours) * minutesInHour + Number(minutes);
  return sign === '-' ? -offsetMinutes : offsetMinutes;
}

/** Returns null unless all of text is a valid time. A bare number is not a time. */
export function parseTime(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hours, minutes, seconds, fraction, meridiem, zone, sign, zoneHours, zoneMinutes] = match;
  if (!minutes && !meridiem) return null;
  if (meridiem && Number(hours) > HOURS_IN_HALF_DAY) return null;
  return {
    hours: meridiem ? convertTo24Hours(Number(hours), meridiem) : Number(hours),
    minutes: Number(minutes ?? 0),
    seconds: Number(seconds ?? 0),
    milliseconds: fraction ? Number(fraction.padEnd(MILLISECOND_DIGIT_COUNT, '0')) : 0,
    offsetMinutes: zone ? parseOffsetMinutes(sign, zoneHours, zoneMinutes) : null,
  };
}

export function isMidnight({ hours, minutes }: TimeOfDay): boolean {
  return hours === 0 && minutes === 0;
}

export function createTimestamp({ year, monthIndex, day }: CalendarDate, time: TimeOfDay): string {
  const { hours, minutes, seconds, milliseconds, offsetMinutes } = time;
  if (offsetMinutes === null) {
    return new Date(year, monthIndex, day, hours, minutes, seconds, milliseconds).toISOString();
  }
  const wallClockMs = Date.UTC(year, monthIndex, day, hours, minutes, seconds, milliseconds);
  return new Date(wallClockMs - offsetMinutes * millisecondsInMinute).toISOString();
}
