import { shareAuditWorkbook } from '../../../src/services/exports/export-audit-workbook';
import { exportReport } from '../../../src/services/exports/export-report';
import { sendRequest, startExchange } from '../../support/exchange';
import { readWorkbook } from '../../support/read-workbook';

it("prints the sender's photos and current signature", async () => {
  const { auditor, auditee, auditId } = await startExchange({ photoCount: 1 });
  await sendRequest(auditor, auditee, auditId);

  await exportReport(auditee.context, auditId);

  const html = auditee.device.printJobs[0]?.html;
  expect(html).toMatch(/alt="Photo 1\.1".*alt="Signature"/s);
  expect(html).not.toMatch(/an earlier version|DRAFT/);
});

it('writes the same first sheet as the sender', async () => {
  const { auditor, auditee, auditId } = await startExchange();
  await sendRequest(auditor, auditee, auditId);
  const rowsByPhone = [];

  for (const { context, device } of [auditor, auditee]) {
    await shareAuditWorkbook(context, auditId);
    const [firstSheet] = await readWorkbook(device.getLastSharedFile().bytes);
    rowsByPhone.push(firstSheet?.rows);
  }

  expect(rowsByPhone[1]).toEqual(rowsByPhone[0]);
  expect(rowsByPhone[0]?.length).toBeGreaterThan(1);
});
