import type { AuditStatus } from '../../src/domain/records/audit';
import { lockAudit } from '../../src/services/pin/lock-audit';
import { setPin } from '../../src/services/pin/set-pin';
import { sampleFindings } from '../sample-data/sample-findings';
import { seedAudit, seedLocation } from '../sample-data/seed-audit';
import { seedAuditInStatus } from '../sample-data/seed-audit-status';
import { sendRequest } from '../sample-data/seed-exchange';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

const audits: [status: AuditStatus, title: string, locationName: string, auditDate: string][] = [
  ['responded', 'Crushing plant walkdown', 'North Quay Yard', '2027-01-06'],
  ['sent', 'Demolition phase 2', 'Old Mill Works', '2027-01-09'],
  ['draft', 'Monthly warehouse audit', 'Depot 4', '2027-01-10'],
  ['signed', 'Stores inspection', 'Harbour Stores', '2027-01-05'],
  ['in_review', 'Workshop walk', 'Fleet Workshop', '2027-01-04'],
  ['closed', 'Earthworks traffic plan', 'Ring Road East', '2026-12-12'],
];

async function seedEachStatus(environment: ScenarioEnvironment): Promise<void> {
  for (const [index, [status, title, locationName, auditDate]] of audits.entries()) {
    await seedAuditInStatus(environment, status, {
      title,
      auditDate,
      locationId: await seedLocation(environment.context, locationName),
      findings: sampleFindings.slice(index, index + 2),
    });
  }
}

async function seedOverdueAudit({ context }: ScenarioEnvironment): Promise<string> {
  return (await seedAudit(context, { findings: sampleFindings.slice(0, 3) })).auditId;
}

export const scenarios: Scenario[] = [
  { name: 'audit-list-first-run', open: (driver) => driver.waitForText('No audits yet') },
  {
    name: 'audit-list-statuses',
    prepare: seedEachStatus,
    open: (driver) => driver.waitForText('Monthly warehouse audit'),
  },
  {
    name: 'audit-list-no-received',
    async prepare(environment) {
      await seedOverdueAudit(environment);
    },
    open: (driver) => driver.press('Received'),
  },
  {
    name: 'audit-list-received-only',
    async prepare(environment) {
      const auditor = await environment.createDevice();
      const { auditId } = await seedAudit(auditor.context, { isSigned: true });
      await sendRequest(auditor, environment, auditId);
    },
    open: (driver) => driver.waitForText('Crushing plant walkdown'),
  },
  {
    name: 'audit-list-no-result',
    async prepare(environment) {
      await seedOverdueAudit(environment);
    },
    async open(driver) {
      await driver.type('Search audits', 'crane');
      await driver.waitForText('No matching audits');
    },
  },
  {
    name: 'audit-list-overdue-locked',
    async prepare(environment) {
      const auditId = await seedOverdueAudit(environment);
      await setPin(environment.context, '2468');
      await lockAudit(environment.context, auditId);
    },
    open: (driver) => driver.waitForText('3 days overdue'),
  },
  {
    name: 'audit-list-reminders-off',
    async prepare(environment) {
      await seedOverdueAudit(environment);
      environment.platform.notificationScheduler.getPermission = async () => 'denied';
    },
    open: (driver) => driver.waitForText('Reminders are off'),
  },
];
