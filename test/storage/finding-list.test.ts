import { randomUUID } from 'node:crypto';

import type { FindingFilter } from '../../src/domain/finding-filter';
import { readDueCounts, readFindingFieldCounts } from '../../src/storage/finding-counts';
import { readFindingCount, readFindingPage } from '../../src/storage/finding-list';
import { severityIds } from '../support/builders';
import { seedSignature, startServices, type ServiceDevice } from '../support/seed-records';
import { storeOwnedFindings, storeReceivedFindings } from '../support/store-findings';

const open: FindingFilter = { state: 'open' };
const firstPage = { limit: 30, offset: 0 };
let phone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices();
});

async function listDescriptions(filter = open, page = firstPage) {
  const items = await readFindingPage(phone.context.storage, filter, page);
  return items.map(({ finding }) => finding.description);
}

it('orders open findings by due date across audits, those without one last', async () => {
  await storeOwnedFindings(phone, [
    { description: 'Undated' },
    { description: 'Second', dueDate: '2027-01-12' },
  ]);
  await storeReceivedFindings(phone, [{ description: 'First', dueDate: '2027-01-11' }]);

  expect(await listDescriptions()).toEqual(['First', 'Second', 'Undated']);
});

it('continues a page where the previous one ended', async () => {
  await storeOwnedFindings(
    phone,
    ['A', 'B', 'C'].map((description) => ({ description })),
  );

  expect(await listDescriptions(open, { limit: 2, offset: 2 })).toEqual(['C']);
});

it("shows a received finding with the sender's location and severity", async () => {
  await storeReceivedFindings(phone, [{}]);

  expect(await readFindingPage(phone.context.storage, open, firstPage)).toMatchObject([
    { locationName: 'Sender Yard', level: { name: 'Major' } },
  ]);
});

it('omits a received finding whose content has not arrived', async () => {
  await storeReceivedFindings(phone, [{ description: '', revision: 0, listedRevision: 5 }]);

  expect(await listDescriptions()).toEqual([]);
});

it("counts an own and a sender's severity of the same name together", async () => {
  await storeOwnedFindings(phone, [{ severityId: severityIds.high }]);
  await storeReceivedFindings(phone, [{ senderSeverity: { name: 'High', index: 2, count: 5 } }]);

  expect((await readFindingFieldCounts(phone.context.storage, open)).severities).toEqual([
    { value: { name: 'High', index: 2, count: 3 }, count: 2 },
  ]);
});

it('stops counting at maxCount', async () => {
  await storeOwnedFindings(phone, [{}, {}, {}]);

  expect(await readFindingCount(phone.context.storage, open, 2)).toBe(2);
});

it('counts each due group up to its boundary', async () => {
  const dueDates = ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-16', '2027-01-17', null];
  await storeOwnedFindings(
    phone,
    dueDates.map((dueDate) => ({ dueDate })),
  );

  expect(await readDueCounts(phone.context.storage, open, '2027-01-10')).toEqual({
    overdue: 1,
    today: 1,
    thisWeek: 2,
    later: 1,
    undated: 1,
  });
});

describe('a finding and its repeat', () => {
  const earlier = { id: randomUUID(), description: 'Earlier' };
  const repeat = { previousFindingId: earlier.id, description: 'Repeat' };

  it('count as the earlier finding while the follow-up audit is a draft', async () => {
    await storeOwnedFindings(phone, [earlier]);
    await storeOwnedFindings(phone, [repeat], { status: 'draft' });

    expect(await listDescriptions()).toEqual(['Earlier']);
  });

  it('count as the repeat once the follow-up audit is signed', async () => {
    await storeOwnedFindings(phone, [earlier]);
    await seedSignature(phone, await storeOwnedFindings(phone, [repeat], { status: 'draft' }));

    expect(await listDescriptions()).toEqual(['Repeat']);
  });

  it("count as the repeat on the auditee's phone", async () => {
    await storeReceivedFindings(phone, [earlier]);
    await storeReceivedFindings(phone, [repeat]);

    expect(await listDescriptions()).toEqual(['Repeat']);
  });
});
