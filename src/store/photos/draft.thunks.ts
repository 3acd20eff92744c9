import { parseJson } from '@/lib/json';
import { draftSchema, type Draft } from '@/lib/sessions/draft';
import { selectSessionById } from '../sessions/sessions.selectors';
import type { AppThunk, RootState } from '../types';

const DRAFT_KEY = 'draft';

function selectSessionUpdatedAt(state: RootState, sessionId: string): string | null {
  return selectSessionById(state, sessionId)?.updatedAt ?? null;
}

export function clearDraft(): AppThunk {
  return (_dispatch, _getState, { keyValueStorage }) => {
    try {
      if (keyValueStorage.getString(DRAFT_KEY) !== undefined) keyValueStorage.removeKey(DRAFT_KEY);
    } catch {
      // Save, Discard and the next launch retry, and readDraft ignores an outdated draft.
    }
  };
}

export function writeDraft(content: Omit<Draft, 'sessionUpdatedAt'>): AppThunk {
  return (dispatch, getState, { keyValueStorage }) => {
    const sessionUpdatedAt = selectSessionUpdatedAt(getState(), content.sessionId);
    try {
      keyValueStorage.setString(DRAFT_KEY, JSON.stringify({ ...content, sessionUpdatedAt }));
    } catch {
      // The picker works without a draft, but a failed write leaves the previous value in place.
      dispatch(clearDraft());
    }
  };
}

/** Returns null when the draft is missing or unreadable, or its session has changed since. */
export function readDraft(): AppThunk<Draft | null> {
  return (_dispatch, getState, { keyValueStorage }) => {
    const text = keyValueStorage.getString(DRAFT_KEY);
    const draft = text === undefined ? null : parseJson(text, draftSchema);
    if (draft === null) return null;
    const sessionUpdatedAt = selectSessionUpdatedAt(getState(), draft.sessionId);
    return draft.sessionUpdatedAt === sessionUpdatedAt ? draft : null;
  };
}
