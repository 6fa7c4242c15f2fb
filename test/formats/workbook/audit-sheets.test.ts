import type { AuditDetails } from '../../../src/domain/audit-data';
import { createAuditSheets } from '../../../src/formats/workbook/audit-sheets';
import {
  buildAuditDetails,
  buildFinding,
  buildResponse,
  buildReview,
} from '../../support/builders';

const finding = buildFinding();
const findingId = finding.id;

/** Returns the cells of one column. */
function getColumn(overrides: Partial<AuditDetails>, header: string, sheetName = 'Findings') {
  const details = buildAuditDetails({ findings: [finding], ...overrides });
  const sheet = createAuditSheets(details, '2027-01-10').find(({ name }) => name === sheetName);
  const columnIndex = sheet?.columns.findIndex((column) => column.header === header) ?? -1;
  return sheet?.rows.map((row) => row[columnIndex]);
}

it("shows each author's latest response", () => {
  const responses = [
    buildResponse({ findingId, authorName: 'Ana', note: 'Ordered', revision: 1 }),
    buildResponse({ findingId, authorName: 'Ben', note: 'Area fenced', revision: 2 }),
    buildResponse({ findingId, authorName: 'Ana', note: 'Fitted', revision: 3 }),
  ];

  expect(getColumn({ responses }, 'Response')).toEqual(['Ana: Fitted\nBen: Area fenced']);
});

it('omits an unsent answer', () => {
  const responses = [buildResponse({ findingId, sentAt: null })];

  expect(getColumn({ responses }, 'Response')).toEqual(['']);
});

it('labels withdrawn and superseded findings', () => {
  const findings = [
    buildFinding({ withdrawnAt: '2027-01-08T10:00:00.000Z' }),
    buildFinding({ isSuperseded: true }),
  ];

  expect(getColumn({ findings }, 'Status')).toEqual(['Withdrawn', 'Superseded']);
});

it('labels a finding whose content has not arrived', () => {
  const findings = [buildFinding({ description: '', severityId: null, revision: 0 })];

  expect(getColumn({ findings }, 'Description')).toEqual(['Not received yet']);
});

it('lists responses and reviews in order', () => {
  const response = buildResponse({ findingId, outcome: 'disputed' });
  const reviews = [
    buildReview({ findingId, decision: 'flagged', responseIds: [response.id], revision: 1 }),
    buildReview({ findingId, isVerifiedOnSite: true, revision: 2 }),
  ];

  expect(getColumn({ responses: [response], reviews }, 'Result', 'Responses and reviews')).toEqual([
    'Disputed',
    'Flagged',
    'Verified on site',
  ]);
});

it('puts the required action on a further sheet', () => {
  const findings = [buildFinding({ requiredAction: 'Fit a guard' })];

  expect(getColumn({ findings }, 'Required action', 'Actions')).toEqual(['Fit a guard']);
});
