import { z } from 'zod';

import type { FilePath } from '../file-path';
import { maxReminderDays } from '../limits';
import { sanitizeText } from '../text';

const uuidSource = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const imagePathPattern = new RegExp(`^documents/images/${uuidSource}\\.(?:jpg|png)$`);

export const idSchema = z.string().regex(new RegExp(`^${uuidSource}$`));
export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const revisionSchema = z.int().nonnegative();
export const roundNumberSchema = z.int().nonnegative();
/** Null means no reminder. */
export const reminderDaysSchema = z.int().min(0).max(maxReminderDays).nullable();

function isImagePath(value: unknown): value is FilePath {
  return typeof value === 'string' && imagePathPattern.test(value);
}

export const imagePathSchema = z.custom<FilePath>(isImagePath);

/** Optional text is stored as an empty string, so a form and a record share one schema. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}
