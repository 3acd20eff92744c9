import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Photo } from '@/lib/photos/photo';
import type {
  Draft,
  FormDraft,
  PhotoImport,
  PickingImport,
  ProcessingImport,
} from '@/lib/sessions/draft';

const initialState: Draft = { form: null, photoImports: [] };

function excludeImport(photoImports: PhotoImport[], excludedId: string): PhotoImport[] {
  return photoImports.filter(({ photoId }) => photoId !== excludedId);
}

/** A photo import moves from 'picking' to 'processing', and then leaves the draft. */
const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    formChanged: (draft, { payload }: PayloadAction<Omit<FormDraft, 'photoChanges'>>) => {
      if (draft.form?.sessionId === payload.sessionId) Object.assign(draft.form, payload);
      else draft.form = { ...payload, photoChanges: { addedPhotos: [], removedPhotoIds: [] } };
    },
    formPhotoRemoved: (draft, { payload: photoId }: PayloadAction<string>) => {
      draft.form?.photoChanges.removedPhotoIds.push(photoId);
    },
    formPhotoRestored: ({ form }, { payload: photoId }: PayloadAction<string>) => {
      if (!form) return;
      const { photoChanges } = form;
      photoChanges.removedPhotoIds = photoChanges.removedPhotoIds.filter((id) => id !== photoId);
    },
    formPhotoAdded: (draft, { payload: photo }: PayloadAction<Photo>) => {
      if (!draft.photoImports.some(({ photoId }) => photoId === photo.id)) return;
      draft.photoImports = excludeImport(draft.photoImports, photo.id);
      draft.form?.photoChanges.addedPhotos.push(photo);
    },
    formClosed: (draft) => {
      if (!draft.form) return;
      draft.form = null;
      draft.photoImports = draft.photoImports.filter(({ target }) => target !== 'form');
    },
    pickerOpened: (draft, action: PayloadAction<PickingImport>) => {
      draft.photoImports.push(action.payload);
    },
    pickerClosed: (
      draft,
      { payload }: PayloadAction<{ photoId: string; pickedImports: ProcessingImport[] }>,
    ) => {
      draft.photoImports = draft.photoImports.flatMap((photoImport) =>
        photoImport.photoId === payload.photoId ? payload.pickedImports : [photoImport],
      );
    },
    photoImportEnded: (draft, { payload: photoId }: PayloadAction<string>) => {
      draft.photoImports = excludeImport(draft.photoImports, photoId);
    },
  },
});

export const draftReducer = draftSlice.reducer;
export const {
  formChanged,
  formPhotoRemoved,
  formPhotoRestored,
  formPhotoAdded,
  formClosed,
  pickerOpened,
  pickerClosed,
  photoImportEnded,
} = draftSlice.actions;
