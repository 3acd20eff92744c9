import { z } from 'zod';

/** Ids appear in storage keys and file names, so they exclude separators and dots. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The output format of Date.toISOString(). Its lexicographic order is chronological. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A date in the device's time zone, as YYYY-MM-DD. */
export const localDateSchema = z.iso.date();
