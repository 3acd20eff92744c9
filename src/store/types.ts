import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { Services } from '@/services/services';
import type { StorageAdapter } from './persistence/storageAdapter';
import type { rootReducer } from './rootReducer';

export interface Persistence {
  adapter: StorageAdapter;
  commitMutex: Mutex;
  /** Rejects when the write fails. */
  flushWrites: () => Promise<unknown>;
}

type ThunkExtra = Services & { persistence: Persistence };

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
