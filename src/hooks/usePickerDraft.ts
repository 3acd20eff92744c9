import { useEffect, useEffectEvent, useRef } from 'react';
import type { PhotoKind } from '@/lib/photos/photo';
import type { Draft } from '@/lib/sessions/draft';
import { clearDraft, writeDraft } from '@/store/photos/draft.thunks';
import { useAppDispatch } from './useAppStore';

export interface PickerDraftOptions {
  sessionId: string;
  photoCount: number;
  getDraftForm?: () => Draft['form'];
}

interface PickerDraft {
  /** Returns a function that ends this draft, unless a later one has replaced it. */
  startDraft: (photoKind: PhotoKind) => () => void;
  endDraft: () => void;
}

/** Keeps the stored draft current between startDraft and endDraft. */
export function usePickerDraft({
  sessionId,
  photoCount,
  getDraftForm,
}: PickerDraftOptions): PickerDraft {
  const dispatch = useAppDispatch();
  const currentDraftRef = useRef<{ photoKind: PhotoKind } | null>(null);

  function writeCurrentDraft(): void {
    if (!currentDraftRef.current) return;
    dispatch(writeDraft({ ...currentDraftRef.current, sessionId, form: getDraftForm?.() ?? null }));
  }

  function endDraft(): void {
    currentDraftRef.current = null;
    dispatch(clearDraft());
  }

  function startDraft(photoKind: PhotoKind): () => void {
    const draft = { photoKind };
    currentDraftRef.current = draft;
    writeCurrentDraft();
    return () => {
      if (currentDraftRef.current === draft) endDraft();
    };
  }

  // An earlier image can finish processing while the picker is open.
  const rewriteDraft = useEffectEvent(writeCurrentDraft);
  useEffect(() => rewriteDraft(), [photoCount]);

  return { startDraft, endDraft };
}
