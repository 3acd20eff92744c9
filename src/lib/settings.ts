import { z } from 'zod';
import { localDateSchema, timestampSchema } from './fieldSchemas';

/** The fields with a default are new in format 2. */
export const settingsSchema = z.object({
  trackingStatus: z.enum(['unknown', 'granted', 'denied', 'restricted']),
  lastExportAt: timestampSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
  /** HH:mm in local time. null turns the notifications off. */
  dueNotificationTime: z.iso.time({ precision: -1 }).nullable().default('09:00'),
  schedulesPausedUntil: localDateSchema.nullable().default(null),
  backupPromptDismissedAt: timestampSchema.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TrackingStatus = Settings['trackingStatus'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  trackingStatus: 'unknown',
  lastExportAt: null,
  lastBackupAt: null,
});
