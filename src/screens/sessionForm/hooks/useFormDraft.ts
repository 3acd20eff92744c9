import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import { showErrorToast } from '@/feedback/toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { SAVE_FAILED_MESSAGE } from '@/lib/errors/userFacingError';
import { selectHasPhotoChanges, selectHasPhotoEdits } from '@/store/draft/draft.selectors';
import { closeForm, storeFormDraft } from '@/store/draft/form.thunks';
import type { FormSource } from './useFormSource';
import type { SessionForm } from './useSessionForm';

const DISCARD_FAILED_MESSAGE = `${SAVE_FAILED_MESSAGE} Until there is room, the discarded form reopens when Tilth starts.`;

interface FormDraftControl {
  hasUnsavedChanges: boolean;
  storeDraft: () => void;
  discardDraft: () => void;
}

/** Keeps a stored draft of the form's values while the form has changes. */
export function useFormDraft(
  { control, getValues, subscribe }: SessionForm,
  { sessionId, isRecovered }: FormSource,
  isSaved: boolean,
  getUserFieldNames: () => string[],
): FormDraftControl {
  const dispatch = useAppDispatch();
  const { isDirty } = useFormState({ control });
  const hasPhotoChanges = useAppSelector((state) => selectHasPhotoChanges(state, sessionId));
  const hasPhotoEdits = useAppSelector((state) => selectHasPhotoEdits(state, sessionId));
  const hasUnsavedChanges = (isDirty || hasPhotoChanges || isRecovered) && !isSaved;
  const isDraftNeeded = hasUnsavedChanges || hasPhotoEdits;

  function storeDraft(): void {
    void dispatch(storeFormDraft(sessionId, getValues(), getUserFieldNames()));
  }

  const handleChange = useEffectEvent(storeDraft);
  // An unmount keeps the draft, because a crash and an activity restart also unmount the form.
  useEffect(() => {
    if (!isDraftNeeded) {
      void dispatch(closeForm());
      return;
    }
    handleChange();
    return subscribe({ formState: { values: true }, callback: () => handleChange() });
  }, [dispatch, subscribe, isDraftNeeded]);

  async function discardDraft(): Promise<void> {
    const isRemoved = await dispatch(closeForm());
    if (!isRemoved && !isSaved) showErrorToast(DISCARD_FAILED_MESSAGE);
  }

  return {
    hasUnsavedChanges,
    storeDraft,
    discardDraft: () => void discardDraft(),
  };
}
