import type { SqlValue } from '../../src/platform/database';
import { readFindingIds } from '../../src/storage/finding-list';
import { readReminderDates } from '../../src/storage/reminder-dates';
import type { Storage } from '../../src/storage/storage';
import { startServices } from '../support/seed-records';

/** Returns the query plan of the one statement that `read` runs. */
async function explainQuery(read: (storage: Storage) => Promise<unknown>) {
  const { storage } = (await startServices()).context;
  const planLines: unknown[] = [];
  await read({
    ...storage,
    runExclusive: (operation) =>
      storage.runExclusive((database) => {
        async function query(sql: string, parameters?: readonly SqlValue[]) {
          const planRows = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
          planLines.push(...planRows.map(({ detail }) => detail));
          return [];
        }
        return operation({ ...database, query });
      }),
  });
  return planLines.join('\n');
}

it('seeks to the first reminder date instead of scanning the findings', async () => {
  const plan = await explainQuery((storage) => readReminderDates(storage, '2027-01-10', 60));

  expect(plan).toMatch(/SEARCH findings USING INDEX openFindingsByReminderDate/);
});

it('reads open findings in due order from an index', async () => {
  const plan = await explainQuery((storage) => readFindingIds(storage, { state: 'open' }));

  expect(plan).toMatch(/findings USING INDEX openFindingsInDueOrder/);
});
