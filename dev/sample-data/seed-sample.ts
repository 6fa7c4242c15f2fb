import type { ScenarioEnvironment } from '../scenario-runner/environment';
import { seedOwnedAudits, seedReceivedAudit } from './seed-current-audits';
import { seedHistory, seedSites } from './seed-history';

/** Seeds a month of audits in every status at four locations, and five earlier months. */
export async function seedSample(environment: ScenarioEnvironment): Promise<void> {
  const sites = await seedSites(environment);
  await seedHistory(environment, sites);
  await seedOwnedAudits(environment, sites);
  await seedReceivedAudit(environment);
}
