import { z } from 'zod';
import { formatNumber } from '../count';
import { UserFacingError } from '../errors/userFacingError';
import { timestampSchema } from '../fieldSchemas';
import { parseJson } from '../json';
import { DAMAGED_ARCHIVE_MESSAGE, FOREIGN_ARCHIVE_MESSAGE, NEWER_FORMAT_MESSAGE } from './messages';
import { reminderSchema, type Reminder } from '../reminders/reminder';
import { sessionSchema, type Session } from '../sessions/session';
import { formatFileSize } from '../transfer/fileSize';
import type { ImportProblem } from '../transfer/importProblem';
import { MAX_SESSIONS_PER_FILE, MAX_TEXT_FILE_BYTES } from '../transfer/transferLimits';

const FORMAT_NAME = 'tilth-backup';
const FORMAT_VERSION = 1;

/** The fields that every format version must keep. */
const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

/** The records are validated one by one, so that a damaged record does not cost the others. */
const bodySchema = z.object({
  createdAt: timestampSchema,
  sessions: z.array(z.unknown()),
  reminders: z.array(z.unknown()),
});

const backupReminderSchema = reminderSchema.pick({ id: true, fireAt: true, message: true });

export type BackupReminder = z.infer<typeof backupReminderSchema>;

export interface Manifest {
  createdAt: string;
  sessions: Session[];
  reminders: BackupReminder[];
  rejections: ImportProblem[];
}

export function assertManifestSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_TEXT_FILE_BYTES) return;
  throw new UserFacingError(
    `The records in this backup are over the limit of ${formatFileSize(MAX_TEXT_FILE_BYTES)}, not counting photos.`,
  );
}

function assertSessionCount(sessionCount: number): void {
  if (sessionCount <= MAX_SESSIONS_PER_FILE) return;
  throw new UserFacingError(
    `This backup has ${formatNumber(sessionCount)} sessions, and the limit is ${formatNumber(MAX_SESSIONS_PER_FILE)}.`,
  );
}

export function formatManifest(
  sessions: readonly Session[],
  reminders: readonly Reminder[],
  now: Date,
): string {
  assertSessionCount(sessions.length);
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: now.toISOString(),
    sessions,
    reminders: reminders
      .filter(({ state }) => state === 'scheduled')
      .map(({ id, fireAt, message }): BackupReminder => ({ id, fireAt, message })),
  });
}

function parseRecords<Value extends { id: string }>(
  values: readonly unknown[],
  schema: z.ZodType<Value>,
  label: string,
): { records: Value[]; rejections: ImportProblem[] } {
  const recordsById = new Map<string, Value>();
  const rejections: ImportProblem[] = [];
  for (const [index, value] of values.entries()) {
    const record = schema.safeParse(value).data;
    if (record && !recordsById.has(record.id)) {
      recordsById.set(record.id, record);
      continue;
    }
    rejections.push({
      subject: `${label} ${index + 1}`,
      cause: record ? 'It repeats an earlier record.' : "It's damaged and can't be read.",
    });
  }
  return { records: [...recordsById.values()], rejections };
}

/** Throws a UserFacingError when the whole manifest is refused. */
export function parseManifest(text: string): Manifest {
  const json = parseJson(text, z.unknown());
  if (json === null) throw new UserFacingError(DAMAGED_ARCHIVE_MESSAGE);

  const header = headerSchema.safeParse(json).data;
  if (!header) throw new UserFacingError(FOREIGN_ARCHIVE_MESSAGE);
  if (header.formatVersion > FORMAT_VERSION) throw new UserFacingError(NEWER_FORMAT_MESSAGE);

  const body = bodySchema.safeParse(json).data;
  if (!body) throw new UserFacingError(DAMAGED_ARCHIVE_MESSAGE);
  assertSessionCount(body.sessions.length);

  const sessions = parseRecords(body.sessions, sessionSchema, 'Session');
  const reminders = parseRecords(body.reminders, backupReminderSchema, 'Reminder');
  return {
    createdAt: body.createdAt,
    sessions: sessions.records,
    reminders: reminders.records,
    rejections: sessions.rejections.concat(reminders.rejections),
  };
}
