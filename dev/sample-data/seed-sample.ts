import { saveCompanyLogo } from '../../src/services/settings/company-logo';
import { updateSettings } from '../../src/services/settings/update-settings';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import { seedOwnedAudits, seedReceivedAudit } from './seed-current-audits';
import { seedHistory, seedSites } from './seed-history';

/** Seeds a month of audits in every status at four locations, and five earlier months. */
export async function seedSample(environment: ScenarioEnvironment): Promise<void> {
  const { context, getSampleImage } = environment;
  await updateSettings(context, { companyName: 'Sample Safety Services' });
  await saveCompanyLogo(context, await getSampleImage('logo'));
  const sites = await seedSites(environment);
  await seedHistory(environment, sites);
  await seedOwnedAudits(environment, sites);
  await seedReceivedAudit(environment);
}
