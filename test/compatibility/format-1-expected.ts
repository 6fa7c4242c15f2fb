import { severityIds } from '../support/builders';
import { fixtureIds } from './fixture-ids';

// What version 1 wrote. A later version may add fields, but must keep reading these values.

export const expectedProfile = {
  findingLabel: 'Observation',
  findingLabelPlural: 'Observations',
  reportHeadings: {
    title: 'Site Inspection',
    summary: 'Overview',
    findings: 'Observations',
    signOff: 'Approval',
  },
  companyName: 'Sample Safety Ltd',
  location: { name: 'North Quay Yard', address: '1 Quay Road' },
  contact: {
    name: 'Sample Foreman',
    role: 'Site manager',
    phone: '+1 555 0100',
    email: 'foreman@example.com',
  },
  severityNames: ['Low', 'Medium', 'Major', 'Stop'],
};

export const expectedAuditFields = {
  title: 'Q1/Q2: Bay #3',
  auditDate: '2027-01-06',
  auditorName: 'Zoë Auditor',
  summaryText: 'Two hazards.\nOne is urgent.',
  roundNumber: 2,
  closedAt: null,
  revision: 1799402400000,
};

export const expectedFlaggedFinding = {
  id: fixtureIds.flaggedFinding,
  findingNumber: 1,
  description: 'Guard gap <5 mm & rising 🚧',
  hazardCode: '007',
  dueDate: '2027-03-15',
  reminderDaysBefore: 3,
  siteArea: 'Bay 3',
  requiredAction: 'Refit the guard',
  assigneeName: 'Maintenance',
  reviewState: 'flagged',
  reviewNote: 'Tape is not a guard',
  reviewedAt: '2027-01-08T10:00:00.000Z',
  withdrawnAt: null,
  isSuperseded: false,
  revision: 1799229600000,
};

const expectedFlag = {
  findingId: fixtureIds.flaggedFinding,
  decision: 'flagged',
  note: 'Tape is not a guard',
  isVerifiedOnSite: false,
  roundNumber: 1,
  reviewedAt: '2027-01-08T10:00:00.000Z',
};

export const expectedAuditorSignature = {
  role: 'auditor',
  signerName: 'Zoë Auditor',
  roundNumber: 1,
  signedAt: '2027-01-06T10:00:00.000Z',
};

export const expectedResponses = [
  {
    findingId: fixtureIds.flaggedFinding,
    note: 'Guard taped',
    outcome: 'fixed',
    roundNumber: 1,
    authorName: 'Sample Foreman',
    sentAt: '2027-01-07T10:00:00.000Z',
  },
  { findingId: fixtureIds.approvedFinding, note: 'No exit', outcome: 'disputed', roundNumber: 1 },
  {
    findingId: fixtureIds.flaggedFinding,
    note: 'Part ordered',
    outcome: 'in_progress',
    roundNumber: 2,
    answeredReviewId: expect.any(String),
  },
];

export const expectedOwnedAudit = {
  audit: { ...expectedAuditFields, origin: 'owned', status: 'responded', lockedByPin: false },
  profile: expectedProfile,
  severities: [
    { name: 'Low', rank: 0, defaultDueDays: 30 },
    { name: 'Medium', rank: 1, defaultDueDays: 7 },
    { name: 'Major', rank: 2, defaultDueDays: 2 },
    { name: 'Stop', rank: 3, defaultDueDays: 0 },
  ],
  findings: [
    { ...expectedFlaggedFinding, severityId: fixtureIds.addedSeverity },
    {
      findingNumber: 2,
      description: 'Exit blocked',
      severityId: severityIds.low,
      dueDate: null,
      reviewState: 'approved',
    },
  ],
  responses: expectedResponses,
  reviews: [expectedFlag, { findingId: fixtureIds.approvedFinding, decision: 'approved' }],
  photos: [
    {
      ownerType: 'finding',
      ownerId: fixtureIds.flaggedFinding,
      width: 64,
      height: 48,
      markup: [
        { tool: 'arrow', color: 'red', start: { x: 4, y: 4 }, end: { x: 30, y: 20 } },
        { tool: 'rectangle', color: 'yellow', start: { x: 16, y: 12 }, end: { x: 48, y: 36 } },
        { tool: 'pen', color: 'white', points: [{ x: 1.5, y: 2 }] },
        { tool: 'text', color: 'red', position: { x: 8, y: 40 }, text: 'Gap' },
      ],
    },
    { ownerType: 'review', takenAt: '2027-01-08T10:00:00.000Z', annotatedPath: null },
    { ownerType: 'response', takenAt: '2027-01-07T10:00:00.000Z', annotatedPath: null },
  ],
  signatures: [
    expectedAuditorSignature,
    { role: 'auditee', signerName: 'Sample Foreman', roundNumber: 1 },
    { role: 'auditee', signerName: 'Sample Foreman', roundNumber: 2 },
  ],
  bundleLog: [
    { direction: 'exported', purpose: 'request', roundNumber: 1, findingCount: 2 },
    { direction: 'imported', purpose: 'response', roundNumber: 1, findingCount: 2 },
    { direction: 'exported', purpose: 'request', roundNumber: 2, findingCount: 1 },
    { direction: 'imported', purpose: 'progress', roundNumber: 2, findingCount: 1 },
  ],
};

export const expectedReceivedAudit = {
  audit: { origin: 'received', status: 'sent', title: 'Depot visit', roundNumber: 1 },
  profile: { findingLabel: 'Finding', severityNames: ['Low', 'Medium', 'High'] },
  findings: [
    {
      description: 'Ladder not tied',
      dueDate: '2027-02-01',
      severityId: null,
      senderSeverity: { name: 'High', index: 2, count: 3 },
    },
  ],
  responses: [{ note: 'Tied at the top', outcome: 'fixed', sentAt: null }],
  photos: [{ ownerType: 'finding', ownerId: fixtureIds.receivedFinding }],
  signatures: [{ role: 'auditor', signerName: 'Sample Auditor' }],
};

export const expectedSettings = {
  theme: 'dark',
  defaultReminderDays: 3,
  defaultAuditorName: 'Zoë Auditor',
  paperSize: 'letter',
  autoBackup: 'off',
  suggestsOshaCodes: false,
};
