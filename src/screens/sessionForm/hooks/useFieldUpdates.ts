import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { findLatestStartedSession } from '@/lib/sessions/activeSession';
import { getTimesFromStart, getTimesUntilNow, type DurationOption } from '@/lib/sessions/formTimes';
import type { NameGroup } from '@/lib/sessions/nameGroups';
import { hasVisibleText } from '@/lib/sessions/names';
import type { SessionFields } from '@/lib/sessions/session';
import type { FormSource } from './useFormSource';
import type { SessionForm } from './useSessionForm';

export type SetFields = (fields: Partial<SessionFields>) => void;

interface FieldUpdates {
  /** Applies values that the user chose. selectPlot and selectDuration keep them. */
  setFields: SetFields;
  selectPlot: (plot: NameGroup) => void;
  selectDuration: (option: DurationOption) => void;
  getUserFieldNames: () => string[];
}

/** Applies the changes in which one control sets several fields. */
export function useFieldUpdates(
  { control, setValues }: SessionForm,
  { presetFields }: FormSource,
): FieldUpdates {
  const { isSubmitted } = useFormState({ control });
  // dirtyFields cannot replace this: it includes filled-in values, and omits a chosen default.
  const userFieldsRef = useRef(presetFields);

  function updateForm(fields: Partial<SessionFields>): void {
    setValues(fields, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function setFields(fields: Partial<SessionFields>): void {
    userFieldsRef.current = { ...userFieldsRef.current, ...fields };
    updateForm(fields);
  }

  function selectPlot({ name, sessions }: NameGroup): void {
    const latestSession = findLatestStartedSession(sessions, new Date());
    const { weedType = '', method = latestSession.method } = userFieldsRef.current;
    updateForm({
      plot: name,
      weedType: hasVisibleText(weedType) ? weedType : latestSession.weedType,
      method,
    });
  }

  function selectDuration(option: DurationOption): void {
    const { startAt } = userFieldsRef.current;
    updateForm(startAt ? getTimesFromStart(option, startAt) : getTimesUntilNow(option, new Date()));
  }

  return {
    setFields,
    selectPlot,
    selectDuration,
    getUserFieldNames: () => Object.keys(userFieldsRef.current),
  };
}
