import type { ScenarioEnvironment } from './environment';
import type { Scenario } from './scenario';

/** A scenario that presses `controlNames` in order, and then waits for `expectedText`. */
export function createScenario(
  name: string,
  prepare: (environment: ScenarioEnvironment) => Promise<unknown>,
  controlNames: readonly (string | RegExp)[],
  expectedText: string | RegExp,
): Scenario {
  return {
    name,
    async prepare(environment) {
      await prepare(environment);
    },
    async open(driver) {
      for (const controlName of controlNames) await driver.press(controlName);
      await driver.waitForText(expectedText);
    },
  };
}
