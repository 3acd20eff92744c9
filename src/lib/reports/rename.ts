import type { z } from 'zod';
import { formatCount } from '../count';
import type { PlotSchedule } from '../schedules/plotSchedule';
import type { NameGroup } from '../sessions/nameGroups';
import { getNameKey, joinWeedTypes, splitWeedTypes } from '../sessions/names';
import {
  MAX_NAME_LENGTH,
  sessionFieldsSchema,
  type NameField,
  type Session,
} from '../sessions/session';

export const NEW_NAME_SCHEMAS: Record<NameField, z.ZodType<string>> = {
  plot: sessionFieldsSchema.shape.plot,
  weedType: sessionFieldsSchema.shape.weedType
    .refine((name) => splitWeedTypes(name).length < 2, 'Enter one weed. A comma separates weeds.')
    .transform((name) => joinWeedTypes([name])),
};

/** Returns weedType itself when the replacement would change only its separators. */
function replaceWeedType(weedType: string, currentKey: string, newName: string): string {
  const names = splitWeedTypes(weedType);
  // A weedType from format 1 can consist of commas only.
  if (names.length === 0) return newName;
  const newWeedType = joinWeedTypes(
    names.map((name) => (getNameKey(name) === currentKey ? newName : name)),
  );
  return newWeedType === joinWeedTypes(names) ? weedType : newWeedType;
}

/** Returns a renamed copy of each session of group that the rename changes. */
export function getRenamedSessions(group: NameGroup, field: NameField, newName: string): Session[] {
  const newTexts = new Map<string, string>();
  for (const text of new Set(group.sessions.map((session) => session[field]))) {
    newTexts.set(text, field === 'plot' ? newName : replaceWeedType(text, group.key, newName));
  }
  return group.sessions
    .filter((session) => newTexts.get(session[field]) !== session[field])
    .map((session) => ({ ...session, [field]: newTexts.get(session[field]) }));
}

/** Returns an error message if a weedType has more than MAX_NAME_LENGTH code points. */
export function getWeedLengthMessage(sessions: readonly Session[]): string | undefined {
  const invalidSessions = sessions.filter(
    ({ weedType }) =>
      weedType.length > MAX_NAME_LENGTH && Array.from(weedType).length > MAX_NAME_LENGTH,
  );
  const [firstSession] = invalidSessions;
  if (!firstSession) return undefined;
  return `The weeds of ${formatCount(invalidSessions.length, 'session')} would be over ${MAX_NAME_LENGTH} characters, as in “${firstSession.weedType}”. Choose a shorter name.`;
}

/** The merged plot has the target's interval if there is one, and is archived only if both were. */
export function mergePlotSchedules(source: PlotSchedule, target: PlotSchedule): PlotSchedule {
  const schedule = target.intervalDays === null ? source : target;
  return { ...schedule, isArchived: source.isArchived && target.isArchived };
}
