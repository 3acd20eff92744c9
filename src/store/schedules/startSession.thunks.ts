import type { UnknownAction } from '@reduxjs/toolkit';
import { UserFacingError } from '@/lib/errors/userFacingError';
import type { PlotSchedule } from '@/lib/schedules/plotSchedule';
import { createRunningSession } from '@/lib/sessions/activeSession';
import { END_TIME_MESSAGE, isValidTimeRange, type Session } from '@/lib/sessions/session';
import { getNextUpdatedAt } from '@/lib/time/dateTime';
import { commitChange } from '../persistence/commitChange';
import {
  selectNameGroup,
  selectSessionById,
  selectSessionsInProgress,
} from '../sessions/sessions.selectors';
import { sessionCreated, sessionsDeleted, sessionsSaved } from '../sessions/sessions.slice';
import type { AppThunk, RootState } from '../types';
import { plotSchedulesSaved } from './plotSchedules.slice';
import { selectPlotSchedule } from './schedules.selectors';

const SESSION_CHANGED_MESSAGE = "You've added to this session since it started, so it was kept.";

interface SessionStart {
  sessionId: string;
  startAt: string;
  /** The running session that ends at startAt. */
  endedSessionId: string | undefined;
  /** The plot's schedule before the new session cleared its snooze and archive flag. */
  previousSchedule: PlotSchedule | undefined;
}

function createEndAtAction(session: Session, endAt: string | null): UnknownAction {
  const updatedAt = getNextUpdatedAt(session.updatedAt, new Date());
  const updatedSession = { ...session, endAt, updatedAt };
  if (!isValidTimeRange(updatedSession)) throw new UserFacingError(END_TIME_MESSAGE);
  return sessionsSaved([updatedSession]);
}

/**
 * Saves a running session on plot, and ends the session endedSessionId in the same commit. Resolves
 * with the argument of undoSessionStart.
 */
export function startSession(
  plot: string,
  endedSessionId?: string,
): AppThunk<Promise<SessionStart>> {
  return async (dispatch, _getState, { generateId }) => {
    const sessionId = generateId();
    const now = new Date();
    const startAt = now.toISOString();
    let previousSchedule: PlotSchedule | undefined;
    await dispatch(
      commitChange((state) => {
        const plotGroup = selectNameGroup(state, 'plot', plot);
        if (!plotGroup) throw new Error('The plot of startSession has no sessions');
        previousSchedule = selectPlotSchedule(state, plot);
        const createAction = sessionCreated(createRunningSession(sessionId, plotGroup, now));
        const endedSession = selectSessionsInProgress(state).find(
          ({ id }) => id === endedSessionId,
        );
        return endedSession
          ? [createAction, createEndAtAction(endedSession, startAt)]
          : createAction;
      }),
    );
    return { sessionId, startAt, endedSessionId, previousSchedule };
  };
}

function hasSessionChanged(state: RootState, sessionId: string): boolean {
  const session = selectSessionById(state, sessionId);
  const hasPhotoImport = state.draft.photoImports.some(
    (photoImport) => photoImport.sessionId === sessionId,
  );
  return session !== undefined && (session.updatedAt !== session.createdAt || hasPhotoImport);
}

/**
 * Deletes the started session, and restores the ended timer, the snooze and the archive flag.
 * Rejects without a change when the session has since been edited or given a photo.
 */
export function undoSessionStart({
  sessionId,
  startAt,
  endedSessionId,
  previousSchedule,
}: SessionStart): AppThunk<Promise<void>> {
  return commitChange((state) => {
    if (hasSessionChanged(state, sessionId)) throw new UserFacingError(SESSION_CHANGED_MESSAGE);
    const actions: UnknownAction[] = [sessionsDeleted([sessionId])];

    const endedSession = selectSessionById(state, endedSessionId);
    if (endedSession?.endAt === startAt) actions.push(createEndAtAction(endedSession, null));

    const schedule = previousSchedule && selectPlotSchedule(state, previousSchedule.plotKey);
    if (schedule && schedule !== previousSchedule) {
      const { snoozedUntil, isArchived } = previousSchedule;
      const updatedAt = getNextUpdatedAt(schedule.updatedAt, new Date());
      actions.push(plotSchedulesSaved([{ ...schedule, snoozedUntil, isArchived, updatedAt }]));
    }
    return actions;
  });
}
