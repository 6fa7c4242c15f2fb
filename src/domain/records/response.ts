import { z } from 'zod';

import { maxTextLengths } from '../limits';
import {
  createTextSchema,
  idSchema,
  revisionSchema,
  roundNumberSchema,
  timestampSchema,
} from './fields';

export const responseOutcomes = ['fixed', 'in_progress', 'disputed'] as const;

export const responseSchema = z.object({
  id: idSchema,
  auditId: idSchema,
  findingId: idSchema,
  /** Can be empty only while the response is unsent. */
  note: createTextSchema(maxTextLengths.note),
  outcome: z.enum(responseOutcomes),
  roundNumber: roundNumberSchema,
  /** The finding's revision that the author saw. */
  findingRevision: revisionSchema,
  /** The finding's latest review that the author saw. */
  answeredReviewId: idSchema.nullable(),
  /** `authorName`, `signatureId` and `sentAt` are set when the response is sent. */
  authorName: createTextSchema(maxTextLengths.name),
  signatureId: idSchema.nullable(),
  sentAt: timestampSchema.nullable(),
  respondedAt: timestampSchema,
  revision: revisionSchema,
});

export type ResponseOutcome = (typeof responseOutcomes)[number];
/** Named to avoid the global `Response` type. Immutable once `sentAt` is set. */
export type FindingResponse = z.infer<typeof responseSchema>;
