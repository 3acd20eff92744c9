import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { refreshReminders, type Reminder } from '@/lib/reminders/reminder';

const initialState: Reminder[] = [];

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    /** Appends the reminder, or replaces the one with the same id. */
    reminderSaved: (reminders, { payload: reminder }: PayloadAction<Reminder>) =>
      reminders.filter(({ id }) => id !== reminder.id).concat(reminder),
    reminderCancelled: (reminders, action: PayloadAction<string>) => {
      const reminder = reminders.find(({ id }) => id === action.payload);
      if (reminder) reminder.state = 'cancelled';
    },
    remindersRefreshed: (reminders, action: PayloadAction<{ nowMs: number }>) =>
      refreshReminders(reminders, new Date(action.payload.nowMs)),
  },
  selectors: {
    selectReminders: (reminders) => reminders,
  },
});

export const remindersReducer = remindersSlice.reducer;
export const { reminderSaved, reminderCancelled, remindersRefreshed } = remindersSlice.actions;
export const { selectReminders } = remindersSlice.selectors;
