import { test as baseTest, expect } from '@playwright/test';

import { monitorContext } from './preview-page';

/** React reports every render to the DevTools profiler if these exist. Its warnings need neither. */
function removeProfilerHooks(): void {
  Reflect.deleteProperty(console, 'createTask');
  Reflect.deleteProperty(console, 'timeStamp');
}

/** Fails a test on a console error, an uncaught exception or a request that leaves localhost. */
export const test = baseTest.extend<{ pageProblems: string[] }>({
  pageProblems: [
    async ({ context }, runTest) => {
      await context.addInitScript(removeProfilerHooks);
      const problems = await monitorContext(context);
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
