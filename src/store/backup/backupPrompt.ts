import { createSelector } from '@reduxjs/toolkit';
import { getBackupPromptCount } from '@/lib/backup/backupPrompt';
import { commitChange } from '../persistence/commitChange';
import { selectSessions } from '../sessions/sessions.selectors';
import { selectSettings, settingsChanged } from '../settings/settings.slice';
import type { AppThunk, RootState } from '../types';

export const selectBackupPromptCount = createSelector(
  [selectSessions, selectSettings, (_state: RootState, today: Date) => today],
  getBackupPromptCount,
);

export function dismissBackupPrompt(): AppThunk<Promise<void>> {
  return commitChange(() => settingsChanged({ backupPromptDismissedAt: new Date().toISOString() }));
}
