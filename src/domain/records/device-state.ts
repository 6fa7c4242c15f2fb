import { z } from 'zod';

import { timestampSchema } from './fields';

/** The settings that belong to this device. Backups omit them and a restore keeps them. */
export const deviceStateSchema = z.object({
  id: z.literal('device'),
  pinHash: z.string().nullable(),
  pinSalt: z.string().nullable(),
  pinFailureCount: z.int().nonnegative(),
  pinLockoutEndsAt: timestampSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
  /** The database's change count when the last backup was taken. */
  lastBackupChangeCount: z.int().nonnegative(),
  lastBackupSharedAt: timestampSchema.nullable(),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;
