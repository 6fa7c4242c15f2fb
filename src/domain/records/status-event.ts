import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

/** Keeps each closing in the timeline, because reopening clears the audit's `closedAt`. */
export const statusEventSchema = z.object({
  id: idSchema,
  auditId: idSchema,
  kind: z.enum(['closed', 'reopened']),
  occurredAt: timestampSchema,
});

export type StatusEvent = z.infer<typeof statusEventSchema>;
