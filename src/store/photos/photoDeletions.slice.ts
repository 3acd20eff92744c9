import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: string[] = [];

/** The stored intents: the fileUris of the photos to delete, unless something references them. */
const photoDeletionsSlice = createSlice({
  name: 'photoDeletions',
  initialState,
  reducers: {
    photoDeletionsRequested: (fileUris, action: PayloadAction<readonly string[]>) => [
      ...new Set([...fileUris, ...action.payload]),
    ],
    photoDeletionsFinished: (fileUris, action: PayloadAction<readonly string[]>) => {
      const finishedUris = new Set(action.payload);
      return fileUris.filter((fileUri) => !finishedUris.has(fileUri));
    },
  },
});

export const photoDeletionsReducer = photoDeletionsSlice.reducer;
export const { photoDeletionsRequested, photoDeletionsFinished } = photoDeletionsSlice.actions;
