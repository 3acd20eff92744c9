import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { playLightHaptic } from '@/feedback/haptics';
import { showErrorToast } from '@/feedback/toast';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { SAVE_FAILED_MESSAGE } from '@/lib/errors/userFacingError';
import { draftFieldsSchema } from '@/lib/sessions/draft';
import { isLongerThan24Hours } from '@/lib/sessions/duration';
import { DEFAULT_METHOD } from '@/lib/sessions/method';
import {
  OPTIONAL_FIELD_DEFAULTS,
  sessionFieldsSchema,
  type Session,
  type SessionFields,
} from '@/lib/sessions/session';
import { floorToMinute } from '@/lib/time/dateTime';
import {
  selectFormDraft,
  selectFormImports,
  selectHasPhotoChanges,
  selectHasPhotoEdits,
} from '@/store/draft/draft.selectors';
import { closeForm, saveForm, storeFormDraft } from '@/store/draft/form.thunks';
import { waitForFormPhotos } from '@/store/draft/waitForFormPhotos';
import { selectSessionById } from '@/store/sessions/sessions.selectors';
import type { SessionFormParams } from '@/types/routes';
import { useFormDraft } from './useFormDraft';

const DISCARD_FAILED_MESSAGE = `${SAVE_FAILED_MESSAGE} Until there is room, the discarded form reopens when Tilth starts.`;

// The form always holds the fields that have a default.
const resolver = zodResolver(sessionFieldsSchema.required());

interface SessionForm {
  control: Control<SessionFields>;
  sessionId: string;
  isNew: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isWaitingForPhotos: boolean;
  isSaved: boolean;
  /** Valid fields that await the over-24-hours confirmation. */
  fieldsToConfirm: SessionFields | null;
  storeDraft: () => void;
  discardForm: () => void;
  submitForm: () => void;
  saveFields: (fields: SessionFields) => void;
  cancelConfirmation: () => void;
}

function getDefaultFields(): SessionFields {
  const startAt = floorToMinute(new Date()).toISOString();
  return {
    plot: '',
    weedType: '',
    method: DEFAULT_METHOD,
    startAt,
    endAt: null,
    notes: '',
    ...OPTIONAL_FIELD_DEFAULTS,
  };
}

function getInitialFields(params: SessionFormParams, storedSession?: Session): SessionFields {
  if (!storedSession) return { ...getDefaultFields(), ...params.initialFields };
  return draftFieldsSchema.parse(storedSession);
}

export function useSessionForm(params: SessionFormParams): SessionForm {
  const store = useAppStore();
  const { generateId } = useServices();
  const storedSession = useAppSelector((state) => selectSessionById(state, params.sessionId));
  const [sessionId] = useState(() => params.sessionId ?? generateId());
  const [isNew] = useState(storedSession === undefined);
  const [recoveredDraft] = useState(() => selectFormDraft(store.getState(), sessionId));
  const [isSaved, setIsSaved] = useState(false);
  const [fieldsToConfirm, setFieldsToConfirm] = useState<SessionFields | null>(null);

  const form = useForm<SessionFields>({
    resolver,
    defaultValues: recoveredDraft
      ? { ...recoveredDraft.fields }
      : getInitialFields(params, storedSession),
  });
  const { control, getValues, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const hasPhotoChanges = useAppSelector((state) => selectHasPhotoChanges(state, sessionId));
  const hasUnsavedChanges = (isDirty || hasPhotoChanges || recoveredDraft !== null) && !isSaved;
  const hasPhotoEdits = useAppSelector((state) => selectHasPhotoEdits(state, sessionId));
  useFormDraft(sessionId, form, hasUnsavedChanges || hasPhotoEdits);

  const { startAction: saveFields, isPending } = useAsyncAction(async (fields: SessionFields) => {
    setFieldsToConfirm(null);
    await store.dispatch(saveForm(sessionId, fields));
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
    const areAllImported = await waitForFormPhotos(store);
    if (areAllImported) await validateAndSave();
  });
  const hasPhotoImports = useAppSelector((state) => selectFormImports(state).length > 0);
  const isWaitingForPhotos = isSubmitting && hasPhotoImports;

  async function discardForm(): Promise<void> {
    const isRemoved = await store.dispatch(closeForm());
    if (!isRemoved && !isSaved) showErrorToast(DISCARD_FAILED_MESSAGE);
  }

  return {
    control,
    sessionId,
    isNew,
    hasUnsavedChanges,
    isSaving: isWaitingForPhotos || isPending || isSaved,
    isWaitingForPhotos,
    isSaved,
    fieldsToConfirm,
    storeDraft: () => void store.dispatch(storeFormDraft(sessionId, getValues())),
    discardForm: () => void discardForm(),
    submitForm,
    saveFields,
    cancelConfirmation: () => setFieldsToConfirm(null),
  };
}
