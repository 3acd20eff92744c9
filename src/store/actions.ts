import { createAction } from '@reduxjs/toolkit';
import type { StoredData } from './persistence/storageFormat';

/** The payload is what storage holds; every persisted slice resets to it. */
export const writeFailed = createAction<StoredData>('data/writeFailed');

export const allDataDeleted = createAction('data/allDataDeleted');
