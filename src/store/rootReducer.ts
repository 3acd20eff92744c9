import { combineReducers, type ReducersMapObject, type UnknownAction } from '@reduxjs/toolkit';
import { allDataDeleted, writeFailed } from './actions';
import { COLLECTION_NAMES, COLLECTIONS, type StoredData } from './persistence/storageFormat';
import { unreadableDataReducer } from './unreadableData/unreadableData.slice';

const collectionReducers = Object.fromEntries(
  COLLECTION_NAMES.map((name) => [name, COLLECTIONS[name].reducer]),
) as ReducersMapObject<StoredData>;

const combinedReducer = combineReducers({
  ...collectionReducers,
  unreadableData: unreadableDataReducer,
});

type State = ReturnType<typeof combinedReducer>;

export function rootReducer(state: State | undefined, action: UnknownAction): State {
  if (state && writeFailed.match(action)) return { ...state, ...action.payload };
  // The settings slice keeps the tracking answer. The others receive no state, and so reset.
  if (state && allDataDeleted.match(action))
    return combinedReducer({ settings: state.settings }, action);
  return combinedReducer(state, action);
}
