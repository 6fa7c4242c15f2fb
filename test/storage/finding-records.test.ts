import { changeAudit, getAuditDetails } from '../../src/services/audits/change-audit';
import { saveResponse } from '../../src/services/responses/save-response';
import { writeFinding } from '../../src/storage/finding-records';
import { buildFinding, buildPhoto, buildResponse } from '../support/builders';
import { seedAudit, seedFinding, startServices } from '../support/seed-records';
import { storeReceivedFindings } from '../support/store-findings';

async function startWithTwoFindings() {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  const otherFindingId = await seedFinding(phone, auditId, { photoCount: 1 });
  const findingId = await seedFinding(phone, auditId, { photoCount: 1 });
  return { phone, auditId, findingId, otherFindingId };
}

it("loads none of another finding's records", async () => {
  const { phone, auditId, findingId } = await startWithTwoFindings();
  const applyChange = jest.fn((storedAudits) => storedAudits);

  await writeFinding(phone.context.storage, { auditId, findingId }, applyChange);

  expect(applyChange.mock.calls[0][0]).toMatchObject([
    { findings: [{ id: findingId }], photos: [{ ownerId: findingId }] },
  ]);
});

it('appends a finding after the last one, with the number after the highest', async () => {
  const { phone, auditId } = await startWithTwoFindings();
  await changeAudit(phone.context, auditId, (data) => ({
    ...data,
    findings: data.findings.map((finding) => ({ ...finding, sortOrder: 1 - finding.sortOrder })),
  }));

  const id = await seedFinding(phone, auditId);

  const { findings } = await getAuditDetails(phone.context, auditId);
  expect(findings.at(-1)).toMatchObject({ id, sortOrder: 2, findingNumber: 3 });
});

it('keeps the records that it did not load', async () => {
  const { phone, auditId, findingId, otherFindingId } = await startWithTwoFindings();

  await seedFinding(phone, auditId, { id: findingId, photoCount: 0 });

  expect(await getAuditDetails(phone.context, auditId)).toMatchObject({
    findings: [{ id: otherFindingId }, { id: findingId }],
    photos: [{ ownerId: otherFindingId }],
  });
});

it("counts the other findings' photos towards the limit", async () => {
  const { phone, auditId, findingId, otherFindingId } = await startWithTwoFindings();
  const photos = Array.from({ length: 2000 }, () =>
    buildPhoto({ auditId, ownerId: otherFindingId }),
  );
  await changeAudit(phone.context, auditId, (data) => ({ ...data, photos }));

  await expect(seedFinding(phone, auditId, { id: findingId, photoCount: 1 })).rejects.toThrow(
    'at most 2,000 photos',
  );
});

it("derives a received audit's status from all its findings", async () => {
  const phone = await startServices();
  const { id: findingId } = buildFinding();
  const auditId = await storeReceivedFindings(phone, [{ id: findingId }, {}], {
    responses: [buildResponse({ findingId })],
  });

  await saveResponse(phone.context, auditId, { findingId, note: '', outcome: 'fixed', photos: [] });

  expect((await getAuditDetails(phone.context, auditId)).audit.status).toBe('sent');
});
