import { seedReceivedAudit } from '../sample-data/seed-current-audits';
import { seedPlannedAudit, seedSites } from '../sample-data/seed-history';
import type { Driver } from '../scenario-runner/driver';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

async function seedDueFindings(environment: ScenarioEnvironment): Promise<void> {
  const { quay, mill } = await seedSites(environment);
  const plans = [
    {
      title: 'Crushing plant walkdown',
      auditDate: '2027-01-06',
      site: quay,
      sampleIndexes: [0, 1, 3],
    },
    { title: 'Demolition phase 2', auditDate: '2027-01-03', site: mill, sampleIndexes: [4, 6] },
  ];
  for (const plan of plans) await seedPlannedAudit(environment, plan);
  await seedReceivedAudit(environment);
}

function openDueTab(driver: Driver): Promise<void> {
  return driver.press(/^Due(,|$)/);
}

async function openLocationFilter(driver: Driver): Promise<void> {
  await openDueTab(driver);
  await driver.press('Location: All locations');
}

async function filterByLocation(driver: Driver): Promise<void> {
  await openLocationFilter(driver);
  await driver.press('Eastfield Workshop');
}

export const scenarios: Scenario[] = [
  { name: 'due-empty', open: openDueTab },
  { name: 'due-filled', prepare: seedDueFindings, open: openDueTab },
  { name: 'due-location-filter', prepare: seedDueFindings, open: openLocationFilter },
  { name: 'due-filtered', prepare: seedDueFindings, open: filterByLocation },
  {
    name: 'due-filtered-empty',
    prepare: seedDueFindings,
    async open(driver) {
      await filterByLocation(driver);
      await driver.press('Severity: All severities');
      await driver.press('High');
      await driver.waitForText('Nothing due here');
    },
  },
  {
    name: 'due-reminders-off',
    async prepare(environment) {
      await seedDueFindings(environment);
      environment.platform.notificationScheduler.getPermission = async () => 'denied';
    },
    open: openDueTab,
  },
];
