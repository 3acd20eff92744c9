import { daysInWeek } from 'date-fns/constants';
import { formatCount } from '../count';
import { countLocalDays } from './localDays';
import { MAX_INTERVAL_DAYS } from './plotSchedule';
import type { Session } from '../sessions/session';
import { formatIsoDate } from '../time/dateTime';

const MIN_GAP_COUNT = 2;
const MAX_GAP_COUNT = 5;
/** A suggested interval that is not in this list replaces the last one. */
const PRESET_INTERVALS_DAYS = [7, 14, 28, 21];

/** Returns the days between the latest distinct weeding dates up to todayDate. */
function getLatestGaps(sessions: readonly Session[], todayDate: string): number[] {
  const gaps: number[] = [];
  let laterDate: string | undefined;
  for (const { startAt } of sessions) {
    const startDate = formatIsoDate(new Date(startAt));
    if (startDate > todayDate || startDate === laterDate) continue;
    if (laterDate !== undefined) gaps.push(countLocalDays(startDate, laterDate));
    if (gaps.length === MAX_GAP_COUNT) break;
    laterDate = startDate;
  }
  return gaps;
}

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (values.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)] ?? NaN;
  const upperValue = sortedValues[Math.ceil(middleIndex)] ?? NaN;
  return (lowerValue + upperValue) / 2;
}

/**
 * Returns the rounded median of the last five gaps, or null with fewer than three weeding dates.
 * plotSessions must be newest first.
 */
export function suggestIntervalDays(plotSessions: readonly Session[], today: Date): number | null {
  const gaps = getLatestGaps(plotSessions, formatIsoDate(today));
  if (gaps.length < MIN_GAP_COUNT) return null;
  return Math.min(MAX_INTERVAL_DAYS, Math.round(getMedian(gaps)));
}

/** Returns four intervals in ascending order, including suggestedDays. */
export function getPresetIntervals(suggestedDays: number | null): number[] {
  const intervals = [suggestedDays, ...PRESET_INTERVALS_DAYS].filter((days) => days !== null);
  return [...new Set(intervals)].slice(0, PRESET_INTERVALS_DAYS.length).sort((a, b) => a - b);
}

/** Returns, for example, "1 week" or "10 days". */
export function formatInterval(intervalDays: number): string {
  if (intervalDays % daysInWeek === 0) return formatCount(intervalDays / daysInWeek, 'week');
  return formatCount(intervalDays, 'day');
}

/** Returns, for example, "Every week" or "Every 10 days". */
export function formatFrequency(intervalDays: number | null): string {
  if (intervalDays === null) return 'No schedule';
  return `Every ${formatInterval(intervalDays).replace(/^1 /, '')}`;
}

export function formatSuggestion(suggestedDays: number): string {
  return `You weed it about ${formatFrequency(suggestedDays).toLowerCase()}.`;
}
