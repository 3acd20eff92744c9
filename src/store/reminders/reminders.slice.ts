import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { expireReminders, type Reminder } from '@/lib/reminders/reminder';

const initialState: Reminder[] = [];

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderAdded: (reminders, action: PayloadAction<Reminder>) => {
      reminders.push(action.payload);
    },
    reminderCancelled: (reminders, action: PayloadAction<string>) => {
      const reminder = reminders.find(({ id }) => id === action.payload);
      if (reminder) reminder.state = 'cancelled';
    },
    remindersExpired: (reminders, action: PayloadAction<{ nowMs: number }>) =>
      expireReminders(reminders, new Date(action.payload.nowMs)),
  },
  selectors: {
    selectReminders: (reminders) => reminders,
  },
});

export const remindersReducer = remindersSlice.reducer;
export const { reminderAdded, reminderCancelled, remindersExpired } = remindersSlice.actions;
export const { selectReminders } = remindersSlice.selectors;
