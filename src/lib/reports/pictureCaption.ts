import { formatCount } from '../count';
import { formatDateRange } from './dateRange';
import type { Comparison } from '../photos/comparison';
import { formatDuration, sumDurationMinutes } from '../sessions/duration';
import { METHOD_LABELS } from '../sessions/method';
import { groupSessionsByName } from '../sessions/nameGroups';
import { MAX_NAME_LENGTH, type Session } from '../sessions/session';
import type { DateFormatter } from '../time/dateFormatter';
import { formatIsoDate } from '../time/dateTime';

const MAX_LISTED_WEED_COUNT = 3;

export interface PictureCaption {
  plot: string;
  weeds: string;
  dates: string;
  /** Such as "Hoeing · 20 min" or "9 sessions · 9 h 20 min". */
  work: string;
}

/** Lists the most frequent weeds that fit in the length of one name, and counts the others. */
function formatWeeds(sessions: readonly Session[]): string {
  const names = groupSessionsByName(sessions, 'weedType')
    .sort((a, b) => b.sessions.length - a.sessions.length)
    .map(({ name }) => name);
  const listedNames = names.slice(0, MAX_LISTED_WEED_COUNT);
  while (listedNames.length > 1 && listedNames.join(', ').length > MAX_NAME_LENGTH)
    listedNames.pop();

  const otherCount = names.length - listedNames.length;
  const list = listedNames.join(', ');
  return otherCount > 0 ? `${list} and ${otherCount} more` : list;
}

function appendDuration(text: string, sessions: readonly Session[]): string {
  const durationMinutes = sumDurationMinutes(sessions);
  return durationMinutes > 0 ? `${text} · ${formatDuration(durationMinutes)}` : text;
}

/** The caption of two sessions covers both, and those of plotSessions that start between them. */
export function createPictureCaption(
  { before, after }: Comparison,
  plotSessions: readonly Session[],
  formatter: DateFormatter,
): PictureCaption {
  const { plot, weedType, method } = after.session;
  const fromDate = formatIsoDate(new Date(before.session.startAt));
  const toDate = formatIsoDate(new Date(after.session.startAt));
  const dates = formatDateRange({ fromDate, toDate }, formatter.formatFullDate);
  if (before.session.id === after.session.id) {
    return {
      plot,
      dates,
      weeds: weedType,
      work: appendDuration(METHOD_LABELS[method], [after.session]),
    };
  }

  const sessions = plotSessions.filter(
    ({ startAt }) => startAt >= before.session.startAt && startAt <= after.session.startAt,
  );
  return {
    plot,
    dates,
    weeds: formatWeeds(sessions),
    work: appendDuration(formatCount(sessions.length, 'session'), sessions),
  };
}
