import type { Scenario } from './scenario';

const scenarioModules = require.context('../scenarios', false, /\.scenario\.ts$/);

export function listScenarios(): Scenario[] {
  return scenarioModules
    .keys()
    .flatMap((key) => scenarioModules<{ scenarios: Scenario[] }>(key).scenarios);
}
