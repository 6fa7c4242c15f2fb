import type { z } from 'zod';

import { auditSchema, type Audit } from '../domain/records/audit';
import { bundleLogEntrySchema, type BundleLogEntry } from '../domain/records/bundle-log-entry';
import { contactSchema, type Contact } from '../domain/records/contact';
import { deviceStateSchema, type DeviceState } from '../domain/records/device-state';
import { draftSchema, type Draft } from '../domain/records/draft';
import { findingSchema, type Finding } from '../domain/records/finding';
import { locationSchema, type Location } from '../domain/records/location';
import { photoSchema, type Photo } from '../domain/records/photo';
import { responseSchema, type FindingResponse } from '../domain/records/response';
import { reviewSchema, type Review } from '../domain/records/review';
import { settingsSchema, type Settings } from '../domain/records/settings';
import { severitySchema, type Severity } from '../domain/records/severity';
import { signatureSchema, type Signature } from '../domain/records/signature';
import { statusEventSchema, type StatusEvent } from '../domain/records/status-event';

export interface RecordByTable {
  audits: Audit;
  findings: Finding;
  responses: FindingResponse;
  reviews: Review;
  photos: Photo;
  signatures: Signature;
  bundleLog: BundleLogEntry;
  statusEvents: StatusEvent;
  locations: Location;
  contacts: Contact;
  severities: Severity;
  settings: Settings;
  deviceState: DeviceState;
  drafts: Draft;
}

export type TableName = keyof RecordByTable;

interface TableDefinition<T> {
  schema: z.ZodType<T>;
  jsonColumns?: readonly string[];
  booleanColumns?: readonly string[];
  /** The texts that the `searchText` column holds, normalized and separated by line feeds. */
  getSearchTexts?: (record: T) => string[];
}

export const tableDefinitions: { [Name in TableName]: TableDefinition<RecordByTable[Name]> } = {
  audits: {
    schema: auditSchema,
    jsonColumns: ['senderProfile'],
    booleanColumns: ['lockedByPin'],
    getSearchTexts: ({ title, auditorName, senderProfile }) =>
      senderProfile
        ? [title, auditorName, senderProfile.location.name, senderProfile.contact.name]
        : [title],
  },
  findings: {
    schema: findingSchema,
    jsonColumns: ['senderSeverity'],
    booleanColumns: ['isSuperseded'],
    getSearchTexts: ({ description, hazardCode }) => [description, hazardCode],
  },
  responses: { schema: responseSchema },
  reviews: {
    schema: reviewSchema,
    jsonColumns: ['responseIds'],
    booleanColumns: ['isVerifiedOnSite'],
  },
  photos: { schema: photoSchema, jsonColumns: ['markup'] },
  signatures: { schema: signatureSchema },
  bundleLog: { schema: bundleLogEntrySchema },
  statusEvents: { schema: statusEventSchema },
  locations: { schema: locationSchema, getSearchTexts: ({ name, address }) => [name, address] },
  contacts: { schema: contactSchema, getSearchTexts: ({ name, role }) => [name, role] },
  severities: { schema: severitySchema },
  settings: {
    schema: settingsSchema,
    jsonColumns: ['reportHeadings'],
    booleanColumns: ['suggestsOshaCodes'],
  },
  deviceState: { schema: deviceStateSchema },
  drafts: {
    schema: draftSchema,
    jsonColumns: ['formValues', 'photos'],
    booleanColumns: ['isAwaitingPhoto'],
  },
};

/** The tables that have an `auditId` and hold an audit's records. */
export const auditChildTableNames = [
  'findings',
  'responses',
  'reviews',
  'photos',
  'signatures',
  'bundleLog',
  'statusEvents',
] as const satisfies readonly TableName[];

export const tableNames: readonly TableName[] = [
  'locations',
  'contacts',
  'severities',
  'settings',
  'audits',
  ...auditChildTableNames,
  'deviceState',
  'drafts',
];
