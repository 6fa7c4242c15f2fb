import { z } from 'zod';

import { maxChildRecordsPerAudit, maxTextLengths } from '../limits';
import {
  createTextSchema,
  idSchema,
  revisionSchema,
  roundNumberSchema,
  timestampSchema,
} from './fields';

export const reviewSchema = z.object({
  id: idSchema,
  auditId: idSchema,
  findingId: idSchema,
  /** `reopened` is appended when an approved finding is edited. */
  decision: z.enum(['approved', 'flagged', 'reopened']),
  note: createTextSchema(maxTextLengths.note),
  isVerifiedOnSite: z.boolean(),
  /** The finding's responses that the auditor had when deciding. */
  responseIds: z.array(idSchema).max(maxChildRecordsPerAudit),
  roundNumber: roundNumberSchema,
  reviewedAt: timestampSchema,
  revision: revisionSchema,
});

export type Review = z.infer<typeof reviewSchema>;
