import { randomUUID } from 'node:crypto';

import { createAuditData, type AuditData, type AuditDetails } from '../../src/domain/audit-data';
import { createOwnedAudit } from '../../src/domain/edit-audit';
import type { Audit, AuditProfile } from '../../src/domain/records/audit';
import type { Finding, FindingInput } from '../../src/domain/records/finding';
import type { Photo } from '../../src/domain/records/photo';
import type { FindingResponse } from '../../src/domain/records/response';
import type { Review } from '../../src/domain/records/review';
import type { Signature } from '../../src/domain/records/signature';

export const defaultAuditId = '00000000-0000-4000-8000-0000000000a1';
const timestamp = '2027-01-06T10:00:00.000Z';

export const severityIds = {
  low: '00000000-0000-4000-8000-000000000001',
  medium: '00000000-0000-4000-8000-000000000002',
  high: '00000000-0000-4000-8000-000000000003',
};

export function buildChangeContext(epochMs = Date.parse('2027-01-10T10:00:00Z')) {
  return { epochMs, createId: (): string => randomUUID() };
}

export function buildAudit(overrides: Partial<Audit> = {}): Audit {
  const input = {
    id: defaultAuditId,
    title: 'Crushing plant walkdown',
    locationId: randomUUID(),
    contactId: randomUUID(),
    auditDate: '2027-01-06',
    auditorName: 'Sample Auditor',
    summaryText: '',
  };
  return { ...createOwnedAudit(input, Date.parse(timestamp)).audit, ...overrides };
}

export function buildFindingInput(overrides: Partial<FindingInput> = {}): FindingInput {
  return {
    id: randomUUID(),
    description: 'Guard missing',
    severityId: severityIds.medium,
    hazardCode: '',
    dueDate: null,
    reminderDaysBefore: null,
    siteArea: '',
    requiredAction: '',
    assigneeName: '',
    ...overrides,
  };
}

export function buildFinding(overrides: Partial<Finding> = {}): Finding {
  return {
    ...buildFindingInput(),
    auditId: defaultAuditId,
    sortOrder: 0,
    findingNumber: 1,
    senderSeverity: null,
    reviewState: 'open',
    reviewNote: '',
    reviewedAt: null,
    withdrawnAt: null,
    previousFindingId: null,
    isSuperseded: false,
    sentAt: null,
    revision: 1,
    listedRevision: null,
    stateRevision: null,
    createdAt: timestamp,
    ...overrides,
  };
}

/** A sent response. */
export function buildResponse(overrides: Partial<FindingResponse> = {}): FindingResponse {
  return {
    id: randomUUID(),
    auditId: defaultAuditId,
    findingId: randomUUID(),
    note: 'Guard fitted',
    outcome: 'fixed',
    roundNumber: 1,
    findingRevision: 1,
    answeredReviewId: null,
    authorName: 'Sample Foreman',
    signatureId: null,
    sentAt: timestamp,
    respondedAt: timestamp,
    revision: 1,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    auditId: defaultAuditId,
    findingId: randomUUID(),
    decision: 'approved',
    note: '',
    isVerifiedOnSite: false,
    responseIds: [],
    roundNumber: 1,
    reviewedAt: timestamp,
    revision: 1,
    ...overrides,
  };
}

/** The paths name no existing file. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    id: randomUUID(),
    auditId: defaultAuditId,
    ownerType: 'finding',
    ownerId: randomUUID(),
    sortOrder: 0,
    filePath: `documents/images/${randomUUID()}.jpg`,
    annotatedPath: null,
    thumbnailPath: `documents/images/${randomUUID()}.jpg`,
    markup: [],
    width: 2048,
    height: 1536,
    takenAt: timestamp,
    revision: 1,
    ...overrides,
  };
}

export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  return {
    id: randomUUID(),
    auditId: defaultAuditId,
    signerName: 'Sample Auditor',
    role: 'auditor',
    imagePath: `documents/images/${randomUUID()}.png`,
    roundNumber: 1,
    signedAt: timestamp,
    revision: 1,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<AuditProfile> = {}): AuditProfile {
  return {
    findingLabel: 'Finding',
    findingLabelPlural: 'Findings',
    reportHeadings: {
      title: 'Safety Audit Report',
      summary: 'Summary',
      findings: 'Findings',
      signOff: 'Sign-off',
    },
    companyName: '',
    location: { name: 'North Quay Yard', address: '' },
    contact: { name: 'Sample Foreman', role: '', phone: '', email: '' },
    severityNames: ['Low', 'Medium', 'High'],
    ...overrides,
  };
}

export function buildAuditData(overrides: Partial<AuditData> = {}): AuditData {
  return { ...createAuditData(buildAudit()), ...overrides };
}

export function buildAuditDetails(overrides: Partial<AuditDetails> = {}): AuditDetails {
  const severities = [
    { id: severityIds.low, name: 'Low', rank: 0, defaultDueDays: 30 },
    { id: severityIds.medium, name: 'Medium', rank: 1, defaultDueDays: 7 },
    { id: severityIds.high, name: 'High', rank: 2, defaultDueDays: 1 },
  ];
  return { ...buildAuditData(), profile: buildProfile(), severities, ...overrides };
}
