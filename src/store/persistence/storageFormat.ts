import type { Reducer } from '@reduxjs/toolkit';
import { photoSchema } from '@/lib/photos/photo';
import { reminderSchema } from '@/lib/reminders/reminder';
import { plotScheduleSchema } from '@/lib/schedules/plotSchedule';
import { draftSchema, isEmptyDraft } from '@/lib/sessions/draft';
import { sessionSchema } from '@/lib/sessions/session';
import { createSessionList } from '@/lib/sessions/sessionList';
import { compareNewestFirst } from '@/lib/sessions/sessionOrder';
import { settingsSchema } from '@/lib/settings';
import { createKeyPerRecordLayout } from './keyPerRecordLayout';
import { createListLayout, createValueLayout, type Layout } from './layouts';
import { draftReducer } from '../draft/draft.slice';
import { photoDeletionsReducer } from '../photos/photoDeletions.slice';
import { remindersReducer } from '../reminders/reminders.slice';
import { plotSchedulesReducer } from '../schedules/plotSchedules.slice';
import { sessionsReducer } from '../sessions/sessions.slice';
import { settingsReducer } from '../settings/settings.slice';

export const SCHEMA_VERSION = 2;
export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const SETTINGS_KEY = 'settings';
/** An unreadable value is copied to a key with this prefix before it is replaced. */
export const CORRUPT_KEY_PREFIX = 'corrupt:';

interface Collection<Value> {
  reducer: Reducer<Value>;
  layout: Layout<Value>;
  /** 'retry' keeps the change in the state, and writes it with the next commit. */
  onWriteFailure: 'rollback' | 'retry';
}

function defineCollection<Value>(collection: Collection<Value>): Collection<Value> {
  return collection;
}

function isEmptyList(list: readonly unknown[]): boolean {
  return list.length === 0;
}

// A commit writes the collections in this order. sessions is last, so that a commit that has stored
// its session has also stored the deletion intents, and cannot fail afterwards.
const COLLECTION_TABLE = {
  photoDeletions: defineCollection({
    reducer: photoDeletionsReducer,
    layout: createListLayout(photoSchema.shape.fileUri, {
      key: 'photoDeletions',
      isEmpty: isEmptyList,
    }),
    onWriteFailure: 'retry',
  }),
  draft: defineCollection({
    reducer: draftReducer,
    layout: createValueLayout(draftSchema, { key: 'draft', isEmpty: isEmptyDraft }),
    onWriteFailure: 'retry',
  }),
  settings: defineCollection({
    reducer: settingsReducer,
    layout: createValueLayout(settingsSchema, { key: SETTINGS_KEY }),
    onWriteFailure: 'rollback',
  }),
  reminders: defineCollection({
    reducer: remindersReducer,
    layout: createListLayout(reminderSchema, { key: 'reminders' }),
    onWriteFailure: 'rollback',
  }),
  plotSchedules: defineCollection({
    reducer: plotSchedulesReducer,
    layout: createListLayout(plotScheduleSchema, { key: 'plotSchedules', isEmpty: isEmptyList }),
    onWriteFailure: 'rollback',
  }),
  sessions: defineCollection({
    reducer: sessionsReducer,
    layout: createKeyPerRecordLayout(sessionSchema, {
      keyPrefix: 'session:',
      compareRecords: compareNewestFirst,
      createList: createSessionList,
    }),
    onWriteFailure: 'rollback',
  }),
};

export type CollectionName = keyof typeof COLLECTION_TABLE;
export type StoredData = {
  [Name in CollectionName]: ReturnType<(typeof COLLECTION_TABLE)[Name]['reducer']>;
};

/** The mapped type lets generic code relate a collection to its value. */
export const COLLECTIONS: { [Name in CollectionName]: Collection<StoredData[Name]> } =
  COLLECTION_TABLE;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function buildStoredData(
  getValue: <Name extends CollectionName>(name: Name) => StoredData[Name],
): StoredData {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as StoredData;
}

export function getInitialValue<Name extends CollectionName>(name: Name): StoredData[Name] {
  return COLLECTIONS[name].reducer(undefined, { type: 'data/initialized' });
}
