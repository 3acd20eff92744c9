import { findNameGroup, groupSessionsByName, type NameGroup } from './nameGroups';
import { hasVisibleText } from './names';
import { HERBICIDE_FIELDS, type HerbicideField, type Session } from './session';

type HerbicideDetails = Record<HerbicideField, string>;

export function hasHerbicideDetails(details: HerbicideDetails): boolean {
  return HERBICIDE_FIELDS.some((field) => details[field] !== '');
}

/** Groups by plot the sessions that have herbicide details. sessions must be newest first. */
export function groupHerbicideSessions(
  sessions: readonly Session[],
  excludedSessionId: string,
): NameGroup[] {
  const herbicideSessions = sessions.filter(
    (session) =>
      session.method === 'herbicide' &&
      session.id !== excludedSessionId &&
      hasHerbicideDetails(session),
  );
  return groupSessionsByName(herbicideSessions, 'plot');
}

/** Returns the values for "Use last": the latest details on plot, or else on any plot. */
export function findLastHerbicideDetails(
  herbicideGroups: readonly NameGroup[],
  plot: string,
): Partial<HerbicideDetails> | undefined {
  const plotGroup = findNameGroup(herbicideGroups, plot);
  const group = plotGroup ?? herbicideGroups[0];
  if (!group) return undefined;

  const { herbicideProduct, herbicideRate, treatedArea } = group.sessions[0];
  // The area of one plot does not apply to another.
  if (!plotGroup && hasVisibleText(plot)) return { herbicideProduct, herbicideRate };
  return { herbicideProduct, herbicideRate, treatedArea };
}
