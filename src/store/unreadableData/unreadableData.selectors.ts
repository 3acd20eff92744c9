import { createSelector } from '@reduxjs/toolkit';
import { formatCount } from '@/lib/count';
import { getPhotoFileUris } from '@/lib/photos/photo';
import { selectSessions } from '../sessions/sessions.selectors';
import type { RootState } from '../types';
import { selectUnreadableRecordCount } from './unreadableData.slice';

/** Excludes the files whose sessions a restore has stored since launch. */
export const selectUnreferencedFileUris = createSelector(
  [(state: RootState) => state.unreadableData.fileUris, selectSessions],
  (fileUris, sessions) => {
    if (fileUris.length === 0) return fileUris;
    const restoredUris = getPhotoFileUris(sessions);
    return fileUris.filter((fileUri) => !restoredUris.has(fileUri));
  },
);

/** Returns user-facing text such as "1 record couldn't be read", or null when all data is readable. */
export function selectUnreadableDataSummary(state: RootState): string | null {
  const recordCount = selectUnreadableRecordCount(state);
  const photoCount = selectUnreferencedFileUris(state).length;
  if (recordCount > 0) return `${formatCount(recordCount, 'record')} couldn't be read`;
  return photoCount > 0 ? `${formatCount(photoCount, 'photo')} without a session` : null;
}
