import { createSlice } from '@reduxjs/toolkit';
import type { Reminder } from '@/lib/reminder';
import { allDataDeleted, writeFailed } from '../actions';

const initialState: Reminder[] = [];

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(writeFailed, (_reminders, action) => action.payload.reminders)
      .addCase(allDataDeleted, () => initialState);
  },
});

export const remindersReducer = remindersSlice.reducer;
