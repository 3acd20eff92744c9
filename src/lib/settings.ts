import { z } from 'zod';
import { timestampSchema } from './fieldSchemas';

export const settingsSchema = z.object({
  trackingStatus: z.enum(['unknown', 'granted', 'denied', 'restricted']),
  lastExportAt: timestampSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TrackingStatus = Settings['trackingStatus'];

export const DEFAULT_SETTINGS: Settings = {
  trackingStatus: 'unknown',
  lastExportAt: null,
  lastBackupAt: null,
};
