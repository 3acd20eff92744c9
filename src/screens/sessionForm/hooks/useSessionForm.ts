import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { playLightHaptic } from '@/components/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { floorToMinute } from '@/lib/dateTime';
import { isLongerThan24Hours } from '@/lib/duration';
import { DEFAULT_METHOD } from '@/lib/method';
import { sessionFieldsSchema, type SessionFields } from '@/lib/session';
import type { SessionFormParams } from '@/navigation/routes';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import { createSession, updateSession } from '@/store/sessions/sessions.thunks';

interface SessionForm {
  control: Control<SessionFields>;
  sessionId: string;
  isNew: boolean;
  isDirty: boolean;
  isSaving: boolean;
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

export function useSessionForm(params: SessionFormParams): SessionForm {
  const dispatch = useAppDispatch();
  const { generateId } = useServices();
  const storedSession = useAppSelector((state) => selectSessionById(state, params.sessionId));
  const [sessionId] = useState(() => params.sessionId ?? generateId());
  const [isNew] = useState(storedSession === undefined);
  const [isSaved, setIsSaved] = useState(false);
  const [fieldsToConfirm, setFieldsToConfirm] = useState<SessionFields | null>(null);

  const { control, handleSubmit } = useForm<SessionFields>({
    resolver: zodResolver(sessionFieldsSchema),
    defaultValues: storedSession
      ? sessionFieldsSchema.parse(storedSession)
      : { ...getDefaultFields(), ...params.initialFields },
  });
  const { isDirty } = useFormState({ control });

  const { startAction: saveFields, isPending } = useAsyncAction(async (fields: SessionFields) => {
    setFieldsToConfirm(null);
    await dispatch(
      isNew
        ? createSession(sessionId, { ...fields, photos: [] })
        : updateSession(sessionId, () => fields),
    );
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

  return {
    control,
    sessionId,
    isNew,
    isDirty,
    isSaving: isPending || isSaved,
    isSaved,
    fieldsToConfirm,
    submitForm: () => void validateAndSave(),
    saveFields,
    cancelConfirmation: () => setFieldsToConfirm(null),
  };
}
