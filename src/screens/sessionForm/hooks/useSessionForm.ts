import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { showErrorToast } from '@/components/Toast';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { PHOTO_LIMIT_MESSAGE } from '@/lib/photos/photo';
import { isLongerThan24Hours } from '@/lib/sessions/duration';
import { DEFAULT_METHOD } from '@/lib/sessions/method';
import { sessionFieldsSchema, type Session, type SessionFields } from '@/lib/sessions/session';
import { floorToMinute } from '@/lib/time/dateTime';
import { saveSessionWithPhotos } from '@/store/photos/photos.thunks';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import type { SessionFormParams } from '@/types/routes';
import { useFormPhotos, type FormPhotos } from './useFormPhotos';

interface SessionForm {
  control: Control<SessionFields>;
  formPhotos: FormPhotos;
  isNew: boolean;
  isDirty: boolean;
  isSaving: boolean;
  isWaitingForPhotos: boolean;
  isSaved: boolean;
  /** Valid fields that await the over-24-hours confirmation. */
  fieldsToConfirm: SessionFields | null;
  submitForm: () => void;
  saveFields: (fields: SessionFields) => void;
  cancelConfirmation: () => void;
}

function getDefaultFields(): SessionFields {
  const startAt = floorToMinute(new Date()).toISOString();
  return { plot: '', weedType: '', method: DEFAULT_METHOD, startAt, endAt: null, notes: '' };
}

function getInitialFields(params: SessionFormParams, storedSession?: Session): SessionFields {
  if (params.recoveredDraft?.form) return params.recoveredDraft.form.fields;
  if (storedSession) return sessionFieldsSchema.parse(storedSession);
  return { ...getDefaultFields(), ...params.initialFields };
}

export function useSessionForm(params: SessionFormParams): SessionForm {
  const { recoveredDraft } = params;
  const dispatch = useAppDispatch();
  const { generateId } = useServices();
  const storedSession = useAppSelector((state) => selectSessionById(state, params.sessionId));
  const [sessionId] = useState(() => params.sessionId ?? generateId());
  const [isNew] = useState(storedSession === undefined);
  const [isSaved, setIsSaved] = useState(false);
  const [fieldsToConfirm, setFieldsToConfirm] = useState<SessionFields | null>(null);

  const { control, getValues, handleSubmit } = useForm<SessionFields>({
    resolver: zodResolver(sessionFieldsSchema),
    defaultValues: getInitialFields(params, storedSession),
  });
  const { isDirty } = useFormState({ control });
  const formPhotos = useFormPhotos({
    sessionId,
    storedPhotos: storedSession?.photos ?? [],
    recoveredDraft,
    getFields: getValues,
  });

  const { startAction: saveFields, isPending } = useAsyncAction(async (fields: SessionFields) => {
    setFieldsToConfirm(null);
    const status = await dispatch(
      saveSessionWithPhotos(sessionId, fields, formPhotos.getChanges()),
    );
    if (status === 'limit_reached') {
      showErrorToast(PHOTO_LIMIT_MESSAGE);
      return;
    }
    playLightHaptic();
    setIsSaved(true);
  });

  const validateAndSave = handleSubmit((fields) => {
    Keyboard.dismiss();
    const isTimeChanged =
      fields.startAt !== storedSession?.startAt || fields.endAt !== storedSession.endAt;
    if (isTimeChanged && isLongerThan24Hours(fields)) setFieldsToConfirm(fields);
    else saveFields(fields);
  });

  // The fields are read after the wait, so that text typed meanwhile is saved too.
  const { startAction: submitForm, isPending: isSubmitting } = useAsyncAction(async () => {
    const areAllImported = await formPhotos.waitForImports();
    if (areAllImported) await validateAndSave();
  });
  const isWaitingForPhotos = isSubmitting && formPhotos.pendingPhotos.length > 0;

  return {
    control,
    formPhotos,
    isNew,
    isDirty: isDirty || formPhotos.isDirty || recoveredDraft !== undefined,
    isSaving: isWaitingForPhotos || isPending || isSaved,
    isWaitingForPhotos,
    isSaved,
    fieldsToConfirm,
    submitForm,
    saveFields,
    cancelConfirmation: () => setFieldsToConfirm(null),
  };
}
