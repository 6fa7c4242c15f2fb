import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { importBundleBytes } from '../../support/exchange';
import { seedAudit, seedFinding, startServices } from '../../support/seed-records';
import { readDocumentedExample } from './documented-example';

it('imports the documented request', async () => {
  const auditee = await startServices();

  const { auditId } = await importBundleBytes(
    auditee,
    Buffer.from(readDocumentedExample('request')),
  );

  expect(await getAuditDetails(auditee.context, auditId)).toMatchObject({
    audit: { title: 'Crushing plant walkdown', auditorName: 'Zoë Example', status: 'sent' },
    findings: [{ dueDate: '2027-01-07', senderSeverity: { name: 'High' } }],
    photos: [{ width: 8, height: 8 }],
    signatures: [{ role: 'auditor' }],
  });
});

it('imports the documented response', async () => {
  const auditor = await startServices();
  const text = readDocumentedExample('response');
  const { audit, responses } = JSON.parse(text);
  await seedAudit(auditor, { id: audit.id });
  await seedFinding(auditor, audit.id, { id: responses[0].findingId });

  await importBundleBytes(auditor, Buffer.from(text));

  expect((await getAuditDetails(auditor.context, audit.id)).responses).toMatchObject([
    { note: 'Mesh guard fitted on both sides.', outcome: 'fixed' },
  ]);
});
