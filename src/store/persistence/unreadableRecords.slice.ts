import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { allDataDeleted } from '../actions';

/** The number of stored values that failed validation at launch. Not persisted. */
const unreadableRecordsSlice = createSlice({
  name: 'unreadableRecordCount',
  initialState: 0,
  reducers: {
    unreadableRecordsCounted: (_count, action: PayloadAction<number>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, () => 0);
  },
  selectors: {
    selectUnreadableRecordCount: (count) => count,
  },
});

export const unreadableRecordsReducer = unreadableRecordsSlice.reducer;
export const { unreadableRecordsCounted } = unreadableRecordsSlice.actions;
export const { selectUnreadableRecordCount } = unreadableRecordsSlice.selectors;
