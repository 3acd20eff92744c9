import { useState } from 'react';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { draftFieldsSchema, getUserFields } from '@/lib/sessions/draft';
import { getDefaultFields } from '@/lib/sessions/formFields';
import type { SessionFields } from '@/lib/sessions/session';
import { selectFormDraft } from '@/store/draft/draft.selectors';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import type { SessionFormParams } from '@/types/routes';

export interface FormSource {
  sessionId: string;
  /** undefined for a new session. */
  storedFields: SessionFields | undefined;
  /** True when the values come from the draft of a previous process. */
  isRecovered: boolean;
  /** The initial values that the user chose: in the draft, the stored session or "Log again". */
  presetFields: Partial<SessionFields>;
  /** The draft's values, or else presetFields with defaults for the rest. */
  initialFields: SessionFields;
}

/** Returns what the form was opened with. The result is constant while the form is mounted. */
export function useFormSource(params: SessionFormParams): FormSource {
  const store = useAppStore();
  const { generateId } = useServices();

  const [source] = useState((): FormSource => {
    const sessionId = params.sessionId ?? generateId();
    const session = selectSessionById(store.getState(), sessionId);
    const draft = selectFormDraft(store.getState(), sessionId);
    const storedFields = session && draftFieldsSchema.parse(session);
    const presetFields = draft
      ? getUserFields(draft)
      : (storedFields ?? params.initialFields ?? {});
    const initialFields = { ...getDefaultFields(new Date()), ...presetFields, ...draft?.fields };
    return { sessionId, storedFields, isRecovered: draft !== null, presetFields, initialFields };
  });
  return source;
}
