import { z } from 'zod';
import { idSchema, timestampSchema } from './fieldSchemas';

const MAX_MESSAGE_LENGTH = 200;

export const reminderSchema = z.object({
  id: idSchema,
  fireAt: timestampSchema,
  message: z
    .string()
    .trim()
    .max(MAX_MESSAGE_LENGTH, `Message can be at most ${MAX_MESSAGE_LENGTH} characters.`),
  notificationId: z.string(),
  state: z.enum(['scheduled', 'fired', 'cancelled']),
});

export type Reminder = z.infer<typeof reminderSchema>;
