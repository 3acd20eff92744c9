import { filterSessionsByRange, type DateRange } from './dateRange';
import type { HistorySubject } from './historySubject';
import { getDurationMinutes } from '../sessions/duration';
import type { WeedingMethod } from '../sessions/method';
import { groupSessionsByName } from '../sessions/nameGroups';
import type { NameField, Session } from '../sessions/session';

export interface ReportTotals {
  sessionCount: number;
  durationMinutes: number;
  personMinutes: number;
}

export interface ReportGroup<Name extends string = string> extends ReportTotals {
  name: Name;
}

/** The groups are ordered by durationMinutes, descending. */
export interface Report extends ReportTotals {
  plots: ReportGroup[];
  /** A session with several weeds counts in full in the group of each. */
  weedTypes: ReportGroup[];
  methods: ReportGroup<WeedingMethod>[];
}

export interface RankingEntry {
  subject: HistorySubject;
  totals: ReportTotals;
}

/** The totals of the sessions whose field holds exactly the same text. */
interface Subtotal extends ReportTotals {
  latestSession: Session;
}

const ZERO_TOTALS: ReportTotals = { sessionCount: 0, durationMinutes: 0, personMinutes: 0 };

function addTotals(target: ReportTotals, totals: ReportTotals): void {
  target.sessionCount += totals.sessionCount;
  target.durationMinutes += totals.durationMinutes;
  target.personMinutes += totals.personMinutes;
}

function getSubtotal<Text>(subtotals: Map<Text, Subtotal>, text: Text, session: Session): Subtotal {
  let subtotal = subtotals.get(text);
  if (!subtotal) {
    subtotal = { ...ZERO_TOTALS, latestSession: session };
    subtotals.set(text, subtotal);
  }
  return subtotal;
}

function createGroup<Name extends string>(
  name: Name,
  subtotals: ReportTotals[],
): ReportGroup<Name> {
  const group = { name, ...ZERO_TOTALS };
  for (const subtotal of subtotals) addTotals(group, subtotal);
  return group;
}

function compareByTime(a: ReportTotals, b: ReportTotals): number {
  return b.durationMinutes - a.durationMinutes || b.sessionCount - a.sessionCount;
}

/** Groups one session per distinct text, so the cost does not depend on the session count. */
function rankNames(subtotals: Map<string, Subtotal>, field: NameField): ReportGroup[] {
  const latestSessions = Array.from(subtotals.values(), ({ latestSession }) => latestSession);
  return groupSessionsByName(latestSessions, field)
    .map(({ name, sessions }) =>
      createGroup(
        name,
        sessions.flatMap((session) => subtotals.get(session[field]) ?? []),
      ),
    )
    .sort(compareByTime);
}

/** Totals the sessions that start in range. sessions must be newest first. */
export function computeReport(sessions: readonly Session[], range: DateRange): Report {
  const totals = { ...ZERO_TOTALS };
  const plotSubtotals = new Map<string, Subtotal>();
  const weedSubtotals = new Map<string, Subtotal>();
  const methodSubtotals = new Map<WeedingMethod, Subtotal>();

  for (const session of filterSessionsByRange(sessions, range)) {
    const durationMinutes = getDurationMinutes(session) ?? 0;
    const personMinutes = durationMinutes * session.peopleCount;
    const sessionTotals = { sessionCount: 1, durationMinutes, personMinutes };
    addTotals(totals, sessionTotals);
    addTotals(getSubtotal(plotSubtotals, session.plot, session), sessionTotals);
    addTotals(getSubtotal(weedSubtotals, session.weedType, session), sessionTotals);
    addTotals(getSubtotal(methodSubtotals, session.method, session), sessionTotals);
  }

  const methods = Array.from(methodSubtotals, ([method, subtotal]) =>
    createGroup(method, [subtotal]),
  );
  return {
    ...totals,
    plots: rankNames(plotSubtotals, 'plot'),
    weedTypes: rankNames(weedSubtotals, 'weedType'),
    methods: methods.sort(compareByTime),
  };
}

export function getRanking(report: Report, field: HistorySubject['field']): RankingEntry[] {
  if (field === 'method') {
    return report.methods.map((totals) => ({ subject: { field, name: totals.name }, totals }));
  }
  const groups = field === 'plot' ? report.plots : report.weedTypes;
  return groups.map((totals) => ({ subject: { field, name: totals.name }, totals }));
}

/** True when a session with several weeds makes the weeds add up to more than the total. */
export function hasOverlappingWeeds({ weedTypes, sessionCount }: Report): boolean {
  return weedTypes.reduce((sum, group) => sum + group.sessionCount, 0) > sessionCount;
}
