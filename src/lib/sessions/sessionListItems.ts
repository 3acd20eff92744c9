import { startOfMonth } from 'date-fns/startOfMonth';
import type { Session } from './session';

/** The sessions that start in one local calendar month. */
export interface MonthSection {
  monthStartAt: string;
  sessions: Session[];
}

export type SessionListItem = MonthSection | Session;

export function isMonthSection(item: SessionListItem): item is MonthSection {
  return 'monthStartAt' in item;
}

/** Inserts a MonthSection before each month's sessions. sessions must be newest first. */
export function buildSessionListItems(sessions: readonly Session[]): SessionListItem[] {
  const items: SessionListItem[] = [];
  let section: MonthSection | undefined;
  for (const session of sessions) {
    if (!section || session.startAt < section.monthStartAt) {
      section = { monthStartAt: startOfMonth(session.startAt).toISOString(), sessions: [] };
      items.push(section);
    }
    section.sessions.push(session);
    items.push(session);
  }
  return items;
}
