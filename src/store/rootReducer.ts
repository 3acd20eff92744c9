import { combineReducers } from '@reduxjs/toolkit';
import { unreadableRecordsReducer } from './persistence/unreadableRecords.slice';
import { remindersReducer } from './reminders/reminders.slice';
import { sessionsReducer } from './sessions/sessions.slice';
import { settingsReducer } from './settings/settings.slice';

export const rootReducer = combineReducers({
  sessions: sessionsReducer,
  reminders: remindersReducer,
  settings: settingsReducer,
  unreadableRecordCount: unreadableRecordsReducer,
});
