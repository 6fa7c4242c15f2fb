import type { AuditDetails } from '../../../src/domain/audit-data';
import {
  buildAudit,
  buildAuditDetails,
  buildFinding,
  buildPhoto,
  buildProfile,
  buildResponse,
  buildReview,
  buildSignature,
} from '../../support/builders';
import { createDeviceWithImageDirectory, printDetails } from '../../support/print-details';
import { createTestImage } from '../../support/test-images';

const finding = buildFinding();
const findingId = finding.id;
const companyLogoPath = 'documents/images/logo.png';

async function renderHtml(overrides: Partial<AuditDetails>) {
  const device = await createDeviceWithImageDirectory();
  device.fileSystem.writeFile(companyLogoPath, await createTestImage(undefined, 'png'));
  const details = buildAuditDetails({ findings: [finding], ...overrides });
  await printDetails(device, details, { companyLogoPath });
  return device.printJobs.map(({ html }) => html).join('');
}

async function renderText(overrides: Partial<AuditDetails>) {
  const html = await renderHtml(overrides);
  return html.replace(/<head>.*<\/head>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
}

it('marks an unsigned audit as a draft', async () => {
  expect(await renderText({})).toContain('This report has not been signed off');
});

it('does not mark a signed audit as a draft', async () => {
  expect(await renderHtml({ audit: buildAudit({ status: 'signed' }) })).not.toMatch(/Draft|DRAFT/);
});

it('shows the logo on an owned audit', async () => {
  expect(await renderHtml({})).toContain('class="logo"');
});

it("omits this device's logo from a received audit", async () => {
  expect(await renderHtml({ audit: buildAudit({ origin: 'received' }) })).not.toContain(
    'class="logo"',
  );
});

it("marks a received audit's status in the tone of its own label", async () => {
  const audit = buildAudit({ origin: 'received', status: 'in_review' });

  expect(await renderHtml({ audit })).toMatch(/class="chip danger">.*?Needs more work/);
});

it('uses the custom finding label', async () => {
  const profile = buildProfile({ findingLabelPlural: 'Hazards' });

  expect(await renderText({ profile, findings: [] })).toContain('No hazards were recorded.');
});

it('shows the response and review of every round in order', async () => {
  const first = buildResponse({ findingId, note: 'Tied off', roundNumber: 1, revision: 1 });
  const second = buildResponse({ findingId, note: 'Bolted', roundNumber: 2, revision: 2 });
  const reviews = [
    buildReview({ findingId, decision: 'flagged', note: 'Use bolts', responseIds: [first.id] }),
    buildReview({ findingId, note: 'Good', responseIds: [second.id], revision: 2 }),
  ];

  expect(await renderText({ responses: [first, second], reviews })).toMatch(
    /Tied off.*Flagged.*Use bolts.*Round 2.*Bolted.*Approved.*Good/,
  );
});

it('says that a finding was verified on site', async () => {
  const reviews = [buildReview({ findingId, isVerifiedOnSite: true })];

  expect(await renderText({ reviews })).toContain('Verified on site');
});

it('omits an unsent answer and its photos', async () => {
  const response = buildResponse({ findingId, note: 'Half typed', sentAt: null });
  const photos = [buildPhoto({ ownerType: 'response', ownerId: response.id })];

  expect(await renderText({ responses: [response], photos })).not.toMatch(/Half typed|Photo/);
});

it("omits an auditee's signature that was never sent", async () => {
  const signature = buildSignature({ role: 'auditee', signerName: 'Unsent Signer' });
  const audit = buildAudit({
    origin: 'received',
    status: 'sent',
    auditeeSignatureId: signature.id,
  });

  expect(await renderText({ audit, signatures: [signature] })).not.toContain('Unsent Signer');
});

it.each([
  ['Withdrawn', { withdrawnAt: '2027-01-08T10:00:00.000Z' }],
  ['Superseded', { isSuperseded: true }],
  ['Repeat from an earlier audit', { previousFindingId: findingId }],
  ['Not received yet', { description: '', severityId: null, revision: 0, listedRevision: 1 }],
  ['Latest changes not received yet', { revision: 1, listedRevision: 2 }],
  ['overdue', { dueDate: '2027-01-09' }],
])('labels a finding as %s', async (expectedLabel, overrides) => {
  expect(await renderText({ findings: [buildFinding(overrides)] })).toContain(expectedLabel);
});

it('shows the signatures of every round', async () => {
  const signatures = [1, 2].flatMap((roundNumber) => [
    buildSignature({ role: 'auditor', roundNumber }),
    buildSignature({ role: 'auditee', roundNumber }),
  ]);

  expect((await renderText({ signatures })).match(/Audit(or|ee) · Round \d/g)).toHaveLength(4);
});

it('labels an auditor signature that an edit has cleared', async () => {
  expect(await renderText({ signatures: [buildSignature()] })).toContain('an earlier version');
});

it('shows a placeholder for a missing photo', async () => {
  expect(await renderText({ photos: [buildPhoto({ ownerId: findingId })] })).toContain(
    'Photo not available Photo 1.1',
  );
});

it('shows a long description in full', async () => {
  const description = `${'Loose rail. '.repeat(160)}The end.`;

  expect(await renderText({ findings: [buildFinding({ description })] })).toContain(description);
});

it.each([
  ['content', { description: '', severityId: null, revision: 0, listedRevision: 1 }],
  ['latest revision', { revision: 1, listedRevision: 2 }],
])(
  'does not promise the %s of an approved finding, which no request carries',
  async (_name, overrides) => {
    const findings = [buildFinding({ ...overrides, reviewState: 'approved' })];

    expect(await renderText({ findings })).not.toMatch(/not received yet/i);
  },
);

it('does not show the original of an annotated photo as the cover', async () => {
  const device = await createDeviceWithImageDirectory();
  const annotatedPath = 'documents/images/annotated.jpg';
  const photo = buildPhoto({ ownerId: findingId, annotatedPath, width: 64, height: 48 });
  device.fileSystem.writeFile(photo.filePath, await createTestImage());
  device.fileSystem.writeFile(annotatedPath, await createTestImage());

  await printDetails(device, buildAuditDetails({ findings: [finding], photos: [photo] }));

  const originalBase64 = await device.fileSystem.readBase64(photo.filePath);
  expect(device.printJobs[0]?.html.includes(originalBase64)).toBe(false);
});
