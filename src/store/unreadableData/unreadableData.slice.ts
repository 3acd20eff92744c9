import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { photoDeletionsFinished } from '../photos/photoDeletions.slice';

interface UnreadableData {
  /** The number of stored records that failed validation. */
  recordCount: number;
  /** The photo files that nothing referenced at launch. */
  fileUris: string[];
}

const initialState: UnreadableData = { recordCount: 0, fileUris: [] };

/** Not persisted: each launch computes it again. */
const unreadableDataSlice = createSlice({
  name: 'unreadableData',
  initialState,
  reducers: {
    unreadableRecordsCounted: (data, action: PayloadAction<number>) => {
      data.recordCount = action.payload;
    },
    unreferencedFilesFound: (data, action: PayloadAction<string[]>) => {
      data.fileUris = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(photoDeletionsFinished, (data, action) => {
      if (data.fileUris.length === 0) return;
      const finishedUris = new Set(action.payload);
      data.fileUris = data.fileUris.filter((fileUri) => !finishedUris.has(fileUri));
    });
  },
  selectors: {
    selectUnreadableRecordCount: ({ recordCount }) => recordCount,
  },
});

export const unreadableDataReducer = unreadableDataSlice.reducer;
export const { unreadableRecordsCounted, unreferencedFilesFound } = unreadableDataSlice.actions;
export const { selectUnreadableRecordCount } = unreadableDataSlice.selectors;
