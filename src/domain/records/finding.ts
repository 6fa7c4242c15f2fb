import { z } from 'zod';

import { maxTextLengths } from '../limits';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  reminderDaysSchema,
  revisionSchema,
  timestampSchema,
} from './fields';
import { severityLevelSchema } from './severity';

/** The fields that the auditor edits. */
export const findingInputSchema = z.object({
  id: idSchema,
  description: createRequiredTextSchema(maxTextLengths.note, 'Describe what you found.'),
  severityId: z.string().min(1, 'Choose a severity.').pipe(idSchema),
  hazardCode: createTextSchema(maxTextLengths.hazardCode),
  dueDate: calendarDateSchema.nullable(),
  reminderDaysBefore: reminderDaysSchema,
  siteArea: createTextSchema(maxTextLengths.name),
  requiredAction: createTextSchema(maxTextLengths.note),
  assigneeName: createTextSchema(maxTextLengths.name),
});

export const findingSchema = findingInputSchema.extend({
  auditId: idSchema,
  sortOrder: z.int().nonnegative(),
  findingNumber: z.int().positive(),
  /** Empty on a received finding that a request listed without its content. */
  description: createTextSchema(maxTextLengths.note),
  /** Null on a received finding, which has `senderSeverity` instead. */
  severityId: idSchema.nullable(),
  senderSeverity: severityLevelSchema.nullable(),
  /** `reviewState`, `reviewNote` and `reviewedAt` repeat the latest review. */
  reviewState: z.enum(['open', 'approved', 'flagged']),
  reviewNote: createTextSchema(maxTextLengths.note),
  reviewedAt: timestampSchema.nullable(),
  withdrawnAt: timestampSchema.nullable(),
  previousFindingId: idSchema.nullable(),
  /** Database triggers maintain this on an owned finding. A request sets it on a received one. */
  isSuperseded: z.boolean(),
  /** When a request first listed the finding. From then on `findingNumber` is fixed. */
  sentAt: timestampSchema.nullable(),
  /** The revision of the editable fields and the photos. 0 if the content has not arrived. */
  revision: revisionSchema,
  /** Received only: the content revision that the newest state list names. */
  listedRevision: revisionSchema.nullable(),
  /** Received only: the audit revision of the newest state list that names this finding. */
  stateRevision: revisionSchema.nullable(),
  createdAt: timestampSchema,
});

export type FindingInput = z.infer<typeof findingInputSchema>;
export type Finding = z.infer<typeof findingSchema>;
