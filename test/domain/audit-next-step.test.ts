import { randomUUID } from 'node:crypto';

import type { AuditData } from '../../src/domain/audit-data';
import { getNextStep } from '../../src/domain/audit-next-step';
import type { AuditStatus } from '../../src/domain/records/audit';
import type { BundleLogEntry } from '../../src/domain/records/bundle-log-entry';
import { buildAudit, buildAuditData, buildFinding, buildResponse } from '../support/builders';
import { buildReview, buildSignature, defaultAuditId } from '../support/builders';

const finding = buildFinding();

function buildSignedData(status: AuditStatus, roundNumber: number, records?: Partial<AuditData>) {
  const signature = buildSignature({ roundNumber: 1 });
  const audit = buildAudit({ status, roundNumber, auditorSignatureId: signature.id });
  return buildAuditData({ audit, signatures: [signature], findings: [finding], ...records });
}

function buildExport(purpose: BundleLogEntry['purpose']): BundleLogEntry {
  return {
    id: randomUUID(),
    auditId: defaultAuditId,
    bundleId: randomUUID(),
    direction: 'exported',
    purpose,
    roundNumber: 1,
    findingCount: 1,
    senderName: '',
    occurredAt: '2027-01-06T10:00:00.000Z',
  };
}

const flaggedRecords: Partial<AuditData> = {
  findings: [{ ...finding, reviewState: 'flagged' }],
  reviews: [buildReview({ findingId: finding.id, decision: 'flagged', roundNumber: 1 })],
};

it.each([
  ['addFinding', 'an empty draft', buildAuditData()],
  ['signOff', 'a draft with a finding', buildAuditData({ findings: [finding] })],
  ['sendRequest', 'a signed audit', buildSignedData('signed', 0)],
  ['sendRequest', 'an unsent audit that is partly verified', buildSignedData('in_review', 0)],
  ['close', 'a signed audit without findings', buildSignedData('signed', 0, { findings: [] })],
  ['importResponse', 'a sent audit', buildSignedData('sent', 1)],
  [
    'review',
    'an unreviewed response',
    buildSignedData('responded', 1, { responses: [buildResponse({ findingId: finding.id })] }),
  ],
  ['sendFlagged', 'a new flag', buildSignedData('in_review', 1, flaggedRecords)],
  ['importResponse', 'a flag that was sent', buildSignedData('sent', 2, flaggedRecords)],
  [
    'sendClosure',
    'a closed audit that was sent',
    buildSignedData('closed', 1, { bundleLog: [buildExport('request')] }),
  ],
  [
    'export',
    'a closed audit whose notice was sent',
    buildSignedData('closed', 1, { bundleLog: [buildExport('request'), buildExport('closure')] }),
  ],
])('getNextStep returns %s for %s', (expectedStep, _description, data) => {
  expect(getNextStep(data)).toBe(expectedStep);
});
