import { randomUUID } from 'node:crypto';

import type { AuditData } from '../../src/domain/audit-data';
import type { Audit } from '../../src/domain/records/audit';
import type { Finding } from '../../src/domain/records/finding';
import { writeAudits } from '../../src/storage/audit-records';
import { buildAudit, buildAuditData, buildFinding, buildProfile } from './builders';
import { seedContact, seedLocation, type ServiceDevice } from './seed-records';

type History = Partial<Pick<AuditData, 'responses' | 'reviews'>>;

async function storeAudit(
  { context }: ServiceDevice,
  audit: Audit,
  findings: Partial<Finding>[],
  { responses = [], reviews = [] }: History = {},
) {
  const auditId = audit.id;
  const data = buildAuditData({
    audit,
    findings: findings.map((fields, index) =>
      buildFinding({ auditId, sortOrder: index, findingNumber: index + 1, ...fields }),
    ),
    responses: responses.map((response) => ({ ...response, auditId })),
    reviews: reviews.map((review) => ({ ...review, auditId })),
  });
  await writeAudits(context.storage, [auditId], () => [data]);
  return auditId;
}

/** Stores a sent audit in one commit, with findings in any state. Returns its id. */
export async function storeOwnedFindings(
  phone: ServiceDevice,
  findings: Partial<Finding>[],
  overrides: Partial<Audit> = {},
) {
  const audit = buildAudit({
    id: randomUUID(),
    status: 'sent',
    locationId: overrides.locationId ?? (await seedLocation(phone)),
    contactId: await seedContact(phone),
    ...overrides,
  });
  return storeAudit(phone, audit, findings);
}

/** Like `storeOwnedFindings`, for an audit of "Sender Yard" whose severity is "Major". */
export function storeReceivedFindings(
  phone: ServiceDevice,
  findings: Partial<Finding>[],
  history?: History,
) {
  const audit = buildAudit({
    id: randomUUID(),
    origin: 'received',
    status: 'sent',
    locationId: null,
    contactId: null,
    senderProfile: buildProfile({ location: { name: 'Sender Yard', address: '' } }),
  });
  const severity = { severityId: null, senderSeverity: { name: 'Major', index: 2, count: 4 } };
  const receivedFindings = findings.map((fields) => ({ ...severity, ...fields }));
  return storeAudit(phone, audit, receivedFindings, history);
}

/** The fields of a finding that was approved at a local time, such as `2027-01-08T12:00`. */
export function buildApproval(localTime: string): Partial<Finding> {
  return { reviewState: 'approved', reviewedAt: new Date(localTime).toISOString() };
}
