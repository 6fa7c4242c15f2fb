import { seedSample } from '../sample-data/seed-sample';
import type { Scenario } from '../scenario-runner/scenario';

export const scenarios: Scenario[] = [{ name: 'sample', prepare: seedSample }];
