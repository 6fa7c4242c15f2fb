import { test as baseTest, expect } from '@playwright/test';

import { monitorContext } from './preview-page';

/** Fails a test on a console error, an uncaught exception or a request that leaves localhost. */
export const test = baseTest.extend<{ pageProblems: string[] }>({
  pageProblems: [
    async ({ context }, runTest) => {
      const problems = await monitorContext(context);
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
