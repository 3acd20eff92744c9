import { endOfDay } from 'date-fns/endOfDay';
import { getPersonMinutes } from '../sessions/duration';
import type { Session } from '../sessions/session';

const MAX_POINT_COUNT = 12;
const SAME_TOLERANCE_PERCENTAGE = 10;
/** The number of sessions in each of the two means. */
export const MEAN_POINT_COUNT = 3;
export const MIN_CHANGE_POINT_COUNT = 2 * MEAN_POINT_COUNT;

export interface TrendPoint {
  session: Session;
  /** Equals the duration when the session has one person. */
  personMinutes: number;
}

interface TrendChange {
  direction: 'up' | 'down' | 'same';
  recentMeanMinutes: number;
  previousMeanMinutes: number;
}

export interface Trend {
  /** Oldest first. */
  points: TrendPoint[];
  hasSeveralPeople: boolean;
  /** null with fewer than MIN_CHANGE_POINT_COUNT points. */
  change: TrendChange | null;
}

function sumMinutes(points: readonly TrendPoint[]): number {
  return points.reduce((sum, { personMinutes }) => sum + personMinutes, 0);
}

function computeChange(points: readonly TrendPoint[]): TrendChange {
  const recentSum = sumMinutes(points.slice(-MEAN_POINT_COUNT));
  const previousSum = sumMinutes(points.slice(-MIN_CHANGE_POINT_COUNT, -MEAN_POINT_COUNT));
  const means = {
    recentMeanMinutes: Math.round(recentSum / MEAN_POINT_COUNT),
    previousMeanMinutes: Math.round(previousSum / MEAN_POINT_COUNT),
  };
  const isWithinTolerance =
    100 * Math.abs(recentSum - previousSum) <= SAME_TOLERANCE_PERCENTAGE * previousSum;
  if (isWithinTolerance || means.recentMeanMinutes === means.previousMeanMinutes) {
    return { ...means, direction: 'same' };
  }
  return { ...means, direction: recentSum > previousSum ? 'up' : 'down' };
}

/** Uses the latest timed sessions that are not dated after today. sessions must be newest first. */
export function computeTrend(sessions: readonly Session[], today: Date): Trend {
  const maxStartAt = endOfDay(today).toISOString();
  const points: TrendPoint[] = [];
  for (const session of sessions) {
    const personMinutes = getPersonMinutes(session);
    if (personMinutes === null || session.startAt > maxStartAt) continue;
    points.unshift({ session, personMinutes });
    if (points.length === MAX_POINT_COUNT) break;
  }
  return {
    points,
    hasSeveralPeople: points.some(({ session }) => session.peopleCount > 1),
    change: points.length < MIN_CHANGE_POINT_COUNT ? null : computeChange(points),
  };
}
