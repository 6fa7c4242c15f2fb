import { z } from 'zod';

import { toTimestamp } from '../../domain/calendar-date';
import { createInvalidBundleError } from '../../domain/exchange/bundle-errors';
import { maxChildRecordsPerAudit, maxPhotosPerOwner, maxTextLengths } from '../../domain/limits';
import { auditProfileSchema, auditSchema } from '../../domain/records/audit';
import * as fields from '../../domain/records/fields';
import { findingInputSchema, findingSchema } from '../../domain/records/finding';
import { photoSchema } from '../../domain/records/photo';
import { responseSchema } from '../../domain/records/response';
import { reviewSchema } from '../../domain/records/review';
import { severityIndexSchema } from '../../domain/records/severity';
import { signatureSchema } from '../../domain/records/signature';

/** Accepts an absent field and null in place of `defaultValue`. */
function withDefault<T, Default>(
  schema: z.ZodType<T>,
  defaultValue: Default,
): z.ZodType<T | Default> {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

/** Accepts a space in place of `T`, the offsets `+02` and `+0200`, and omitted seconds. */
function normalizeTimestamp(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(/(T[\d:.]+[+-]\d\d)(\d\d)?$/, (_match, start, minutes = '00') => `${start}:${minutes}`)
    .replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2');
}

const id = z.string().toLowerCase().pipe(fields.idSchema);
const optionalId = withDefault(id, null);
const timestamp = z
  .string()
  .max(40, { abort: true })
  .overwrite(normalizeTimestamp)
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => toTimestamp(Date.parse(text)))
  .pipe(fields.timestampSchema);
const optionalTimestamp = withDefault(timestamp, null);
const revision = z.int().positive();
const order = z.int().min(0).max(1_000_000);
const roundNumber = withDefault(fields.roundNumberSchema, 1);
const flag = withDefault(z.boolean(), false);
const optionalName = withDefault(fields.createTextSchema(maxTextLengths.name), '');
const optionalNote = withDefault(fields.createTextSchema(maxTextLengths.note), '');
const optionalIds = withDefault(z.array(id).max(maxChildRecordsPerAudit), []);

const profile = auditProfileSchema.shape;

const bundleAuditSchema = z.object({
  ...auditSchema.pick({ title: true, auditDate: true, auditorName: true }).shape,
  id,
  summaryText: optionalNote,
  auditorSignatureId: optionalId,
  roundNumber,
  closedAt: optionalTimestamp,
  revision,
  createdAt: timestamp,
  location: profile.location.extend({ address: withDefault(profile.location.shape.address, '') }),
  contact: profile.contact.extend({
    role: optionalName,
    phone: optionalName,
    email: withDefault(profile.contact.shape.email, ''),
  }),
  severityNames: profile.severityNames,
  findingLabel: withDefault(profile.findingLabel, 'Finding'),
  findingLabelPlural: withDefault(profile.findingLabelPlural, 'Findings'),
  reportHeadings: withDefault(profile.reportHeadings, {
    title: 'Safety Audit Report',
    summary: 'Summary',
    findings: 'Findings',
    signOff: 'Sign-off',
  }),
  companyName: optionalName,
});

const findingStateSchema = z.object({
  id,
  findingNumber: findingSchema.shape.findingNumber,
  order,
  severityIndex: severityIndexSchema,
  reviewState: withDefault(findingSchema.shape.reviewState, 'open' as const),
  reviewedAt: optionalTimestamp,
  withdrawnAt: optionalTimestamp,
  isSuperseded: flag,
  sentAt: optionalTimestamp,
  revision,
  createdAt: timestamp,
});

const bundleFindingSchema = findingStateSchema.extend({
  description: findingInputSchema.shape.description,
  hazardCode: withDefault(findingSchema.shape.hazardCode, ''),
  dueDate: withDefault(fields.calendarDateSchema, null),
  reminderDaysBefore: withDefault(fields.reminderDaysSchema, null),
  siteArea: optionalName,
  requiredAction: optionalNote,
  assigneeName: optionalName,
  previousFindingId: optionalId,
  photoIds: z.array(id).max(maxPhotosPerOwner),
});

const bundleReviewSchema = z.object({
  id,
  findingId: id,
  decision: reviewSchema.shape.decision,
  note: optionalNote,
  isVerifiedOnSite: flag,
  responseIds: optionalIds,
  roundNumber,
  reviewedAt: timestamp,
  revision,
});

const bundleResponseSchema = z
  .object({
    id,
    findingId: id,
    note: responseSchema.shape.note.min(1),
    outcome: withDefault(responseSchema.shape.outcome, 'fixed' as const),
    roundNumber,
    findingRevision: fields.revisionSchema,
    answeredReviewId: optionalId,
    authorName: signatureSchema.shape.signerName,
    signatureId: optionalId,
    sentAt: optionalTimestamp,
    respondedAt: timestamp,
    revision,
  })
  .transform((response) => ({ ...response, sentAt: response.sentAt ?? response.respondedAt }));

export const bundleSignatureSchema = z.object({
  ...signatureSchema.pick({ signerName: true, role: true }).shape,
  id,
  roundNumber,
  signedAt: timestamp,
  revision,
  data: z.string(),
});

export const bundlePhotoSchema = z.object({
  id,
  ownerType: photoSchema.shape.ownerType,
  ownerId: id,
  order: withDefault(order, 0),
  takenAt: timestamp,
  revision,
  data: z.string(),
});

const commonFields = { bundleId: id, createdAt: timestamp, omittedPhotoIds: optionalIds };

/** Everything except `signatures` and `photos`. Each kind drops what its sender does not own. */
export const bundleRecordsSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.literal('request'),
    audit: bundleAuditSchema,
    findingStates: withDefault(z.array(findingStateSchema), []),
    findings: z.array(bundleFindingSchema),
    reviews: withDefault(z.array(bundleReviewSchema), []),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('response'),
    audit: z.object({ id, title: withDefault(auditSchema.shape.title, '') }),
    isPartial: flag,
    responses: z.array(bundleResponseSchema).min(1),
  }),
]);

/** `path` locates `value` in the file, for the error message. */
export function parseBundleValue<T>(
  schema: z.ZodType<T>,
  value: unknown,
  path: readonly PropertyKey[] = [],
): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldName = z.core.toDotPath([...path, ...(result.error.issues[0]?.path ?? [])]);
  throw createInvalidBundleError(`Its field ${fieldName} is missing or not valid.`, result.error);
}
