import type { FindingFilter, LocationFilter } from '../../src/domain/finding-filter';
import {
  createInsightFilters,
  createMonthFilters,
  type InsightScope,
} from '../../src/domain/insight-filters';
import { readFindingIds } from '../../src/storage/finding-list';
import { readInsights, type Insights } from '../../src/storage/insights';
import { severityIds } from '../support/builders';
import { seedLocation, startServices, type ServiceDevice } from '../support/seed-records';
import {
  buildApproval,
  storeOwnedFindings,
  storeReceivedFindings,
} from '../support/store-findings';

const { low, medium, high } = severityIds;

function buildScope(monthCount: number | null, location: LocationFilter = {}): InsightScope {
  return { period: { label: 'Period', monthCount }, location, currentDate: '2027-01-10' };
}

/*
 * Today is 10 January, and the three-month period starts on 1 November.
 *
 *    raised  location  severity  code  due     closed        days  on time
 * A  20 Oct  Quay      Low       F1    25 Oct  31 Oct 23:59  11    no (before the period)
 * B  20 Oct  Quay      High      F1    25 Oct  1 Nov 00:00   12    no
 * C  20 Oct  Quay      Low       F1    19 Nov  open, overdue
 * D  28 Dec  Quay      High      G2    31 Dec  31 Dec 23:30  3     yes
 * E  28 Dec  Quay      Medium    G2    31 Dec  1 Jan 00:30   4     no
 * F  28 Dec  Quay      Medium    G2    9 Jan   flagged, overdue
 * G  28 Dec  Quay      withdrawn
 * H  28 Dec  Quay      superseded
 * I  1 Jan   Mill      High      L3    none    8 Jan 12:00   7     yes
 * J  1 Jan   Mill      High      none  10 Jan  open
 * K  6 Jan   received  Major     L3    20 Jan  open
 */
async function seedFindings(phone: ServiceDevice) {
  const quayId = await seedLocation(phone, 'Quay');
  const millId = await seedLocation(phone, 'Mill');
  const october = { hazardCode: 'F1', dueDate: '2026-10-25' };
  const december = { hazardCode: 'G2', dueDate: '2026-12-31' };
  await storeOwnedFindings(
    phone,
    [
      { ...october, severityId: low, ...buildApproval('2026-10-31T23:59') },
      { ...october, severityId: high, ...buildApproval('2026-11-01T00:00') },
      { ...october, severityId: low, dueDate: '2026-11-19' },
    ],
    { locationId: quayId, auditDate: '2026-10-20' },
  );
  await storeOwnedFindings(
    phone,
    [
      { ...december, severityId: high, ...buildApproval('2026-12-31T23:30') },
      { ...december, severityId: medium, ...buildApproval('2027-01-01T00:30') },
      { ...december, severityId: medium, dueDate: '2027-01-09', reviewState: 'flagged' },
      { ...december, withdrawnAt: '2026-12-29T10:00:00.000Z' },
      { ...december, isSuperseded: true },
    ],
    { locationId: quayId, auditDate: '2026-12-28' },
  );
  await storeOwnedFindings(
    phone,
    [
      { severityId: high, hazardCode: 'L3', ...buildApproval('2027-01-08T12:00') },
      { severityId: high, dueDate: '2027-01-10' },
    ],
    { locationId: millId, auditDate: '2027-01-01' },
  );
  await storeReceivedFindings(phone, [{ hazardCode: 'L3', dueDate: '2027-01-20' }]);
  return { quayId };
}

let phone: ServiceDevice;
let quayId: string;
let insights: Insights;

beforeAll(async () => {
  phone = await startServices();
  ({ quayId } = await seedFindings(phone));
  insights = await readInsights(phone.context.storage, buildScope(3));
});

async function countListRows(filter: FindingFilter) {
  return (await readFindingIds(phone.context.storage, filter)).length;
}

it('counts C, F, J and K as open, although C was raised before the period', () => {
  expect(insights.openCount).toBe(4);
});

it('counts C and F as overdue, and not J, which is due today', () => {
  expect(insights.overdueCount).toBe(2);
});

it('counts D and I as on time among B, D, E and I', () => {
  expect(insights).toMatchObject({
    closedCount: 4,
    closedOnTimeCount: 2,
    closedOnTimePercentage: 50,
  });
});

it('gives 5.5 as the median of 3, 4, 7 and 12 days to close', () => {
  expect(insights.medianDaysToClose).toBe(5.5);
});

it('counts raised and closed findings by local month', () => {
  expect(insights.months).toEqual([
    { monthStartDate: '2026-11-01', raisedCount: 0, closedCount: 1 },
    { monthStartDate: '2026-12-01', raisedCount: 3, closedCount: 1 },
    { monthStartDate: '2027-01-01', raisedCount: 3, closedCount: 2 },
  ]);
});

it('counts by severity, the most severe first', () => {
  expect(insights.severities.map(({ value, count }) => [value.name, count])).toEqual([
    ['High', 3],
    ['Major', 1],
    ['Medium', 2],
  ]);
});

it('counts by location, the most frequent first', () => {
  expect(insights.locations.map(({ value, count }) => [value.name, count])).toEqual([
    ['Quay', 3],
    ['Mill', 2],
    ['Sender Yard', 1],
  ]);
});

it('counts by hazard code and omits findings without one', () => {
  expect(insights.hazardCodes).toEqual([
    { value: 'G2', count: 3 },
    { value: 'L3', count: 2 },
  ]);
});

it('restricts the figures to one location', async () => {
  const scope = buildScope(3, { locationId: quayId });

  expect(await readInsights(phone.context.storage, scope)).toMatchObject({
    openCount: 2,
    raisedCount: 3,
    closedOnTimePercentage: 33,
    medianDaysToClose: 4,
  });
});

it('starts all time at the first month with a finding', async () => {
  const { months } = await readInsights(phone.context.storage, buildScope(null));

  expect(months[0]).toEqual({ monthStartDate: '2026-10-01', raisedCount: 3, closedCount: 1 });
});

it('has no percentage and no median while nothing is closed', async () => {
  const scope = buildScope(3, { senderLocationName: 'Sender Yard' });

  expect(await readInsights(phone.context.storage, scope)).toMatchObject({
    closedOnTimePercentage: null,
    medianDaysToClose: null,
  });
});

it('exports every counted finding except A, which was closed before the period', async () => {
  expect(await countListRows(createInsightFilters(insights.scope).all)).toBe(8);
});

it('lists as many findings as each figure and bar shows', async () => {
  const filters = createInsightFilters(insights.scope);
  const { raised } = filters;
  const figures = [
    { filter: filters.open, count: insights.openCount },
    { filter: filters.overdue, count: insights.overdueCount },
    { filter: filters.closed, count: insights.closedCount },
    { filter: filters.closedOnTime, count: insights.closedOnTimeCount },
    ...insights.months.flatMap(({ monthStartDate, raisedCount, closedCount }) => [
      { filter: createMonthFilters({}, monthStartDate).raised, count: raisedCount },
      { filter: createMonthFilters({}, monthStartDate).closed, count: closedCount },
    ]),
    ...insights.severities.map(({ value, count }) => ({
      filter: { ...raised, severityName: value.name },
      count,
    })),
    ...insights.locations.map(({ value, count }) => ({
      filter: { ...raised, ...value.filter },
      count,
    })),
    ...insights.hazardCodes.map(({ value, count }) => ({
      filter: { ...raised, hazardCode: value },
      count,
    })),
  ];

  for (const { filter, count } of figures) {
    expect({ filter, count: await countListRows(filter) }).toEqual({ filter, count });
  }
});
