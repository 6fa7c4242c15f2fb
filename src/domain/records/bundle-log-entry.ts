import { z } from 'zod';

import { maxTextLengths } from '../limits';
import { createTextSchema, idSchema, roundNumberSchema, timestampSchema } from './fields';

export const bundleLogEntrySchema = z.object({
  id: idSchema,
  auditId: idSchema,
  bundleId: idSchema,
  direction: z.enum(['exported', 'imported']),
  /** `closure` is a request with nothing to answer; `progress` is a partial response. */
  purpose: z.enum(['request', 'closure', 'response', 'progress']),
  roundNumber: roundNumberSchema,
  /** The findings that the bundle requested or answered. */
  findingCount: z.int().nonnegative(),
  senderName: createTextSchema(maxTextLengths.name),
  occurredAt: timestampSchema,
});

export type BundleLogEntry = z.infer<typeof bundleLogEntrySchema>;
