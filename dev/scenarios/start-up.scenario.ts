import { createPendingPromise } from '../scenario-runner/environment';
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
];
