import { useEffect, useEffectEvent, useRef } from 'react';
import type { Draft } from '@/lib/draft';
import type { PhotoKind } from '@/lib/photo';
import { clearDraft, writeDraft } from '@/store/photos/draft.thunks';
import { useAppDispatch } from './useAppStore';

export interface PickerDraftOptions {
  sessionId: string;
  photoCount: number;
  getDraftForm?: () => Draft['form'];
}

interface PickerDraft {
  startDraft: (photoKind: PhotoKind) => void;
  endDraft: () => void;
}

/** Keeps the stored draft current between startDraft and endDraft. */
export function usePickerDraft({
  sessionId,
  photoCount,
  getDraftForm,
}: PickerDraftOptions): PickerDraft {
  const dispatch = useAppDispatch();
  const photoKindRef = useRef<PhotoKind | null>(null);

  function startDraft(photoKind: PhotoKind): void {
    photoKindRef.current = photoKind;
    dispatch(writeDraft({ sessionId, photoKind, form: getDraftForm?.() ?? null }));
  }

  function endDraft(): void {
    photoKindRef.current = null;
    dispatch(clearDraft());
  }

  // An earlier image can finish processing while the picker is open.
  const rewriteDraft = useEffectEvent(() => {
    if (photoKindRef.current) startDraft(photoKindRef.current);
  });
  useEffect(() => rewriteDraft(), [photoCount]);

  return { startDraft, endDraft };
}
