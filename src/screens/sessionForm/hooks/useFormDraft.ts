import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { SessionFields } from '@/lib/sessions/session';
import { closeForm, storeFormDraft } from '@/store/draft/form.thunks';

/** Keeps a stored draft of the form's values while isDraftNeeded holds. */
export function useFormDraft(
  sessionId: string,
  { getValues, subscribe }: UseFormReturn<SessionFields>,
  isDraftNeeded: boolean,
): void {
  const dispatch = useAppDispatch();

  // An unmount keeps the draft, because a crash and an activity restart also unmount the form.
  useEffect(() => {
    if (!isDraftNeeded) {
      void dispatch(closeForm());
      return;
    }
    const storeDraft = (): void => void dispatch(storeFormDraft(sessionId, getValues()));
    storeDraft();
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [dispatch, sessionId, getValues, subscribe, isDraftNeeded]);
}
