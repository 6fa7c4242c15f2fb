import { createPendingPromise } from '../scenario-runner/environment';
import { findElement } from '../scenario-runner/find-element';
import type { Scenario } from '../scenario-runner/scenario';

export const scenarios: Scenario[] = [
  {
    name: 'start-up-loading',
    prepare({ platform }) {
      platform.databaseDriver.openDatabase = () => {
        platform.appShell.hideSplashScreen();
        return createPendingPromise();
      };
    },
    async open() {
      await findElement('[role="progressbar"]', 'Loading');
    },
  },
  {
    name: 'start-up-database-error',
    prepare({ platform: { databaseDriver } }) {
      const { openDatabase } = databaseDriver;
      // Only the first attempt fails, so a retry opens the app.
      databaseDriver.openDatabase = async (path) => {
        databaseDriver.openDatabase = openDatabase;
        throw new Error(`disk I/O error at path ${path}`);
      };
    },
  },
  {
    name: 'start-up-unexpected-error',
    prepare({ platform: { appShell } }) {
      const expectedError = new Error('hideSplashScreen failed');
      // The navigator's first effect makes this call, inside the error boundary.
      const { hideSplashScreen } = appShell;
      appShell.hideSplashScreen = () => {
        appShell.hideSplashScreen = hideSplashScreen;
        throw expectedError;
      };
      // React logs the errors that a boundary catches, and a console error fails a scenario.
      const logError = console.error;
      console.error = (...values: unknown[]) => {
        if (!values.includes(expectedError)) logError(...values);
      };
    },
    open: (driver) => driver.waitForText('Something went wrong'),
  },
];
