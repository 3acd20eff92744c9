import { useState } from 'react';
import type { SubmitErrorHandler } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isLongerThan24Hours } from '@/lib/sessions/duration';
import type { SessionFields } from '@/lib/sessions/session';
import { selectFormImports } from '@/store/draft/draft.selectors';
import { saveForm } from '@/store/draft/form.thunks';
import { waitForFormPhotos } from '@/store/draft/waitForFormPhotos';
import type { FormSource } from './useFormSource';
import type { SessionForm } from './useSessionForm';

interface FormSubmission {
  isSaving: boolean;
  isWaitingForPhotos: boolean;
  isSaved: boolean;
  /** Valid fields that await the over-24-hours confirmation. */
  fieldsToConfirm: SessionFields | null;
  submitForm: () => void;
  saveFields: (fields: SessionFields) => void;
  cancelConfirmation: () => void;
}

/** The steps of Save: wait for the photos, validate, confirm a long session, and write. */
export function useFormSubmission(
  { handleSubmit }: SessionForm,
  { sessionId, storedFields }: FormSource,
  onInvalid: SubmitErrorHandler<SessionFields>,
): FormSubmission {
  const store = useAppStore();
  const [isSaved, setIsSaved] = useState(false);
  const [fieldsToConfirm, setFieldsToConfirm] = useState<SessionFields | null>(null);

  const { startAction: saveFields, isPending } = useAsyncAction(async (fields: SessionFields) => {
    setFieldsToConfirm(null);
    await store.dispatch(saveForm(sessionId, fields));
    playLightHaptic();
    setIsSaved(true);
  });

  const validateAndSave = handleSubmit((fields) => {
    Keyboard.dismiss();
    const isTimeChanged =
      fields.startAt !== storedFields?.startAt || fields.endAt !== storedFields.endAt;
    if (isTimeChanged && isLongerThan24Hours(fields)) setFieldsToConfirm(fields);
    else saveFields(fields);
  }, onInvalid);

  // The fields are read after the wait, so that text typed meanwhile is saved too.
  const { startAction: submitForm, isPending: isSubmitting } = useAsyncAction(async () => {
    const areAllImported = await waitForFormPhotos(store);
    if (areAllImported) await validateAndSave();
  });
  const hasPhotoImports = useAppSelector((state) => selectFormImports(state).length > 0);
  const isWaitingForPhotos = isSubmitting && hasPhotoImports;

  return {
    isSaving: isWaitingForPhotos || isPending || isSaved,
    isWaitingForPhotos,
    isSaved,
    fieldsToConfirm,
    submitForm,
    saveFields,
    cancelConfirmation: () => setFieldsToConfirm(null),
  };
}
