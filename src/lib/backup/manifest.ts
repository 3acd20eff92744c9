import { z } from 'zod';
import { formatNumber } from '../count';
import { timestampSchema } from '../fieldSchemas';
import {
  DAMAGED_ARCHIVE_MESSAGE,
  FOREIGN_ARCHIVE_MESSAGE,
  InvalidBackupError,
} from './invalidBackupError';
import { reminderSchema, type Reminder } from '../reminders/reminder';
import { plotScheduleSchema, type PlotSchedule } from '../schedules/plotSchedule';
import { sessionSchema, type Session } from '../sessions/session';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../settings';
import { cloneJsonValue } from '../transfer/cloneJsonValue';
import { formatFileSize } from '../transfer/fileSize';
import type { ImportProblem } from '../transfer/importProblem';
import { MAX_SESSIONS_PER_FILE, MAX_TEXT_FILE_BYTES } from '../transfer/transferLimits';

const FORMAT_NAME = 'tilth-backup';
const FORMAT_VERSION = 2;

const NEWER_FORMAT_MESSAGE =
  'This backup was made by a newer version of Tilth. Update the app, then try again.';
const INVALID_RECORD_MESSAGE = "It's damaged and can't be read.";

/** The fields that every format version must keep. */
const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

/** Each record is validated separately. The fields with a default are new in format 2. */
const bodySchema = z.object({
  createdAt: timestampSchema,
  sessions: z.array(z.unknown()),
  reminders: z.array(z.unknown()),
  plotSchedules: z.array(z.unknown()).default([]),
  settings: z.record(z.string(), z.unknown()).default({}),
});

const backupReminderSchema = reminderSchema.pick({ id: true, fireAt: true, message: true });

export type BackupReminder = z.infer<typeof backupReminderSchema>;
export type BackupSettings = Pick<Settings, 'dueNotificationTime' | 'schedulesPausedUntil'>;

/** The collections that a backup is made from, and that a restore merges into. */
export interface DeviceData {
  sessions: readonly Session[];
  reminders: readonly Reminder[];
  plotSchedules: readonly PlotSchedule[];
  settings: Settings;
}

export interface Manifest {
  createdAt: string;
  sessions: Session[];
  reminders: BackupReminder[];
  plotSchedules: PlotSchedule[];
  settings: BackupSettings;
  rejections: ImportProblem[];
}

export function assertManifestSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_TEXT_FILE_BYTES) return;
  throw new InvalidBackupError(
    `The records in this backup are over the limit of ${formatFileSize(MAX_TEXT_FILE_BYTES)}, not counting photos.`,
  );
}

function assertSessionCount(sessionCount: number): void {
  if (sessionCount <= MAX_SESSIONS_PER_FILE) return;
  throw new InvalidBackupError(
    `This backup has ${formatNumber(sessionCount)} sessions, and the limit is ${formatNumber(MAX_SESSIONS_PER_FILE)}.`,
  );
}

export function formatManifest(
  { sessions, reminders, plotSchedules, settings }: DeviceData,
  now: Date,
): string {
  assertSessionCount(sessions.length);
  const { dueNotificationTime, schedulesPausedUntil } = settings;
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: now.toISOString(),
    sessions,
    reminders: reminders
      .filter(({ state }) => state === 'scheduled')
      .map(({ id, fireAt, message }): BackupReminder => ({ id, fireAt, message })),
    plotSchedules,
    settings: { dueNotificationTime, schedulesPausedUntil } satisfies BackupSettings,
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new InvalidBackupError(DAMAGED_ARCHIVE_MESSAGE, { cause });
  }
}

function parseSection<Value>(json: unknown, schema: z.ZodType<Value>, errorMessage: string): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw new InvalidBackupError(errorMessage, { cause: result.error });
  return result.data;
}

function parseRecords<Value>(
  values: readonly unknown[],
  schema: z.ZodType<Value>,
  keyField: keyof Value,
  label: string,
): { records: Value[]; rejections: ImportProblem[] } {
  const recordsByKey = new Map<unknown, Value>();
  const rejections: ImportProblem[] = [];
  for (const [index, value] of values.entries()) {
    const record = schema.safeParse(value).data;
    if (record && !recordsByKey.has(record[keyField])) {
      recordsByKey.set(record[keyField], record);
      continue;
    }
    rejections.push({
      subject: `${label} ${index + 1}`,
      cause: record ? 'It repeats an earlier record.' : INVALID_RECORD_MESSAGE,
    });
  }
  return { records: Array.from(recordsByKey.values(), cloneJsonValue), rejections };
}

/** An absent or invalid setting takes its default. */
function parseSetting(
  values: Record<string, unknown>,
  name: keyof BackupSettings,
  label: string,
): { value: string | null; rejections: ImportProblem[] } {
  const result = settingsSchema.shape[name].safeParse(values[name]);
  if (result.success) return { value: result.data, rejections: [] };
  return {
    value: DEFAULT_SETTINGS[name],
    rejections: [{ subject: label, cause: INVALID_RECORD_MESSAGE }],
  };
}

/** Throws an InvalidBackupError when the whole manifest is unusable. */
export function parseManifest(text: string): Manifest {
  const json = parseJson(text);
  const { formatVersion } = parseSection(json, headerSchema, FOREIGN_ARCHIVE_MESSAGE);
  if (formatVersion > FORMAT_VERSION) throw new InvalidBackupError(NEWER_FORMAT_MESSAGE);

  const body = parseSection(json, bodySchema, DAMAGED_ARCHIVE_MESSAGE);
  assertSessionCount(body.sessions.length);

  const sessions = parseRecords(body.sessions, sessionSchema, 'id', 'Session');
  const reminders = parseRecords(body.reminders, backupReminderSchema, 'id', 'Reminder');
  const schedules = parseRecords(body.plotSchedules, plotScheduleSchema, 'plotKey', 'Schedule');
  const time = parseSetting(body.settings, 'dueNotificationTime', 'Notification time');
  const pause = parseSetting(body.settings, 'schedulesPausedUntil', 'Schedule pause');
  return {
    createdAt: body.createdAt,
    sessions: sessions.records,
    reminders: reminders.records,
    plotSchedules: schedules.records,
    settings: { dueNotificationTime: time.value, schedulesPausedUntil: pause.value },
    rejections: [sessions, reminders, schedules, time, pause].flatMap(
      ({ rejections }) => rejections,
    ),
  };
}
