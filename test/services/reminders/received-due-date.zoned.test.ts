import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { reconcileReminders } from '../../../src/services/reminders/reconcile-reminders';
import { exportBundleBytes, importBundleBytes } from '../../support/exchange';
import { seedAudit, seedFinding, seedSignature, startServices } from '../../support/seed-records';

async function receiveFindingDueOn15March() {
  const auditor = await startServices();
  const auditee = await startServices({ notificationPermission: 'granted' });
  const auditId = await seedAudit(auditor);
  await seedFinding(auditor, auditId, { dueDate: '2027-03-15', reminderDaysBefore: 1 });
  await seedSignature(auditor, auditId);
  const bytes = await exportBundleBytes(auditor, auditId);
  await importBundleBytes(auditee, bytes);
  return { auditee, auditId, bytes };
}

// Each of the first two tests holds in every zone, so the date survives any pair of zones.
it('writes the due date to a bundle without a time or zone', async () => {
  const { bytes } = await receiveFindingDueOn15March();

  expect(Buffer.from(bytes).toString()).toMatch(/"dueDate":\s*"2027-03-15"/);
});

it('imports the due date unchanged', async () => {
  const { auditee, auditId } = await receiveFindingDueOn15March();

  const { findings } = await getAuditDetails(auditee.context, auditId);

  expect(findings).toMatchObject([{ dueDate: '2027-03-15' }]);
});

it("reminds the auditee at 09:00 in the auditee's zone, with the auditor's offset", async () => {
  const { auditee } = await receiveFindingDueOn15March();

  await reconcileReminders(auditee.context);

  expect(auditee.device.notificationScheduler.getPending()).toMatchObject([
    { fireAtMs: new Date('2027-03-14T09:00').getTime() },
  ]);
});
