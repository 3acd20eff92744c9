import { createAction } from '@reduxjs/toolkit';
import type { StoredData } from './persistence/storageFormat';

/** The payload holds the stored value of each collection that is rolled back. */
export const writeFailed = createAction<Partial<StoredData>>('data/writeFailed');

export const allDataDeleted = createAction('data/allDataDeleted');
