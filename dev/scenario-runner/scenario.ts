import type { Driver } from './driver';
import type { ScenarioEnvironment } from './environment';

/** A named state of the app. Each `dev/scenarios/*.scenario.ts` exports an array, `scenarios`. */
export interface Scenario {
  /** The value of `?scenario=` and the screenshot's file name. */
  name: string;
  /** Runs before `App` starts. Seeds data and replaces parts of the platform. */
  prepare?: (environment: ScenarioEnvironment) => Promise<void> | void;
  /** Runs after `App` has started. Reaches the state as a user would. */
  open?: (driver: Driver, environment: ScenarioEnvironment) => Promise<void>;
}
