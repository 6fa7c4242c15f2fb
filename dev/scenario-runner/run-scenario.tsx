import type { ReactElement } from 'react';

import { App } from '../../src/app';
import { driver } from './driver';
import { createScenarioEnvironment, scenarioTime } from './environment';
import { listScenarios } from './list-scenarios';
import type { Scenario } from './scenario';
import { ScenarioIndex } from './scenario-index';
import { waitForIdlePage, waitForValue } from './waiting';

type Render = (element: ReactElement | null) => void;

// Scripts and tests read `data-scenario-status` and `data-scenario-error` from the root element.
const { dataset } = document.documentElement;

async function openScenario(scenario: Scenario, render: Render): Promise<void> {
  const environment = await createScenarioEnvironment();
  await scenario.prepare?.(environment);
  await environment.context.storage.close();
  environment.setTime(scenarioTime);

  render(<App key={scenario.name} platform={environment.platform} />);
  await waitForValue(
    () => dataset.splashScreen,
    () => 'App did not call hideSplashScreen',
  );
  await scenario.open?.(driver, environment);
  await waitForIdlePage();
}

/** Lists all scenarios if none is called `name`. */
async function runScenario(name: string, render: Render): Promise<void> {
  delete dataset.scenarioStatus;
  delete dataset.scenarioError;
  delete dataset.splashScreen;
  render(null);
  try {
    const scenarios = listScenarios();
    const [scenario, duplicate] = scenarios.filter((candidate) => candidate.name === name);
    if (duplicate) throw new Error(`several scenarios have the name ${name}`);
    if (scenario) await openScenario(scenario, render);
    else render(<ScenarioIndex names={scenarios.map((candidate) => candidate.name)} />);
    dataset.scenarioStatus = scenario ? 'ready' : 'unknown';
  } catch (error) {
    dataset.scenarioError = String(error);
    dataset.scenarioStatus = 'error';
    throw error;
  }
}

/** Runs the scenario in the URL, and again after each `popstate`, which saves a page load. */
export function startScenarioRunner(render: Render): void {
  function runCurrentScenario(): void {
    void runScenario(new URLSearchParams(window.location.search).get('scenario') ?? '', render);
  }
  window.addEventListener('popstate', runCurrentScenario);
  runCurrentScenario();
}
