import { z } from 'zod';

import { maxSeverityCount, maxTextLengths, minSeverityCount } from '../limits';
import { contactSchema } from './contact';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  revisionSchema,
  roundNumberSchema,
  timestampSchema,
} from './fields';
import { locationSchema } from './location';
import { settingsSchema } from './settings';
import { severityNameSchema } from './severity';

export const auditStatuses = [
  'draft',
  'signed',
  'sent',
  'responded',
  'in_review',
  'closed',
] as const;

/** The auditor's directory entries and settings that are needed to display an audit. */
export const auditProfileSchema = settingsSchema
  .pick({ findingLabel: true, findingLabelPlural: true, reportHeadings: true, companyName: true })
  .extend({
    location: locationSchema.pick({ name: true, address: true }),
    contact: contactSchema.omit({ id: true }),
    severityNames: z.array(severityNameSchema).min(minSeverityCount).max(maxSeverityCount),
  });

/** The fields that the auditor edits. */
export const auditInputSchema = z.object({
  id: idSchema,
  title: createRequiredTextSchema(maxTextLengths.title, 'Enter a title.'),
  locationId: z.string().min(1, 'Choose a location.').pipe(idSchema),
  contactId: z.string().min(1, 'Choose a contact.').pipe(idSchema),
  auditDate: calendarDateSchema,
  auditorName: createRequiredTextSchema(maxTextLengths.name, "Enter the auditor's name."),
  summaryText: createTextSchema(maxTextLengths.note),
});

export const auditSchema = auditInputSchema.extend({
  origin: z.enum(['owned', 'received']),
  /** Null on a received audit, which has `senderProfile` instead. */
  locationId: idSchema.nullable(),
  contactId: idSchema.nullable(),
  senderProfile: auditProfileSchema.nullable(),
  /** On a received audit, see `getReceivedStatus`. */
  status: z.enum(auditStatuses),
  auditorSignatureId: idSchema.nullable(),
  auditeeSignatureId: idSchema.nullable(),
  sourceBundleId: idSchema.nullable(),
  lockedByPin: z.boolean(),
  /** 0 until the first request is sent. For display only. */
  roundNumber: roundNumberSchema,
  closedAt: timestampSchema.nullable(),
  revision: revisionSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type AuditStatus = (typeof auditStatuses)[number];
export type AuditProfile = z.infer<typeof auditProfileSchema>;
export type AuditInput = z.infer<typeof auditInputSchema>;
export type Audit = z.infer<typeof auditSchema>;
export type AuditOrigin = Audit['origin'];
