import { seedHistory, seedPlannedAudit, seedSites } from '../sample-data/seed-history';
import type { Driver } from '../scenario-runner/driver';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

async function seedInsights(environment: ScenarioEnvironment): Promise<void> {
  const sites = await seedSites(environment);
  await seedHistory(environment, sites);
  await seedPlannedAudit(environment, {
    title: 'Crushing plant walkdown',
    auditDate: '2027-01-06',
    site: sites.quay,
    sampleIndexes: [0, 1, 2, 3],
  });
}

/** Returns a scenario that opens the filled tab and presses `controlNames` in turn. */
function createFilledScenario(name: string, controlNames: readonly string[]): Scenario {
  return {
    name,
    prepare: seedInsights,
    async open(driver: Driver) {
      for (const controlName of ['Insights', ...controlNames]) await driver.press(controlName);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'insights-empty', open: (driver) => driver.press('Insights') },
  createFilledScenario('insights-filled', []),
  {
    name: 'insights-breakdowns',
    prepare: seedInsights,
    async open(driver) {
      await driver.press('Insights');
      await driver.scrollToText('By severity');
    },
  },
  createFilledScenario('insights-filtered', [
    'Period',
    'Last 12 months',
    'Location',
    'North Quay Yard',
  ]),
  createFilledScenario('insights-filtered-empty', ['Period', 'This month', 'Location', 'Depot 4']),
  createFilledScenario('insights-month', ['October 2026']),
  createFilledScenario('insights-finding-list', ['On time']),
];
