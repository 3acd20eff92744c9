import { settingsSchema } from '@/lib/settings';
import { z } from 'zod';
import { FAKE_AD_BEHAVIORS } from '../fakes/fakeAdProvider';

const accessSchema = z.enum(['granted', 'denied']).default('granted');

/** The query parameters of the preview. docs/development.md describes each value. */
export const previewOptionsSchema = z.object({
  data: z.enum(['empty', 'sample', 'large', 'long']).default('sample'),
  storage: z.enum(['ok', 'low', 'full', 'newer']).default('ok'),
  camera: accessSchema,
  library: accessSchema,
  photos: z.enum(['ok', 'missing', 'unreadable', 'slow', 'crash']).default('ok'),
  archive: z.enum(['ok', 'slow']).default('ok'),
  sharing: z.enum(['ok', 'slow', 'error']).default('ok'),
  ads: z.enum(FAKE_AD_BEHAVIORS).default('none'),
  tracking: settingsSchema.shape.trackingStatus.default('denied'),
  notifications: z.enum(['granted', 'denied', 'error']).default('granted'),
  device: z.enum(['ios', 'android']).default('ios'),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;
