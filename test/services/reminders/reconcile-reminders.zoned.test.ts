import { randomUUID } from 'node:crypto';

import { getAnswerState } from '../../../src/domain/answer-state';
import { addDays } from '../../../src/domain/calendar-date';
import { getFindingHistory } from '../../../src/domain/finding-history';
import type { Finding } from '../../../src/domain/records/finding';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { deleteAudit } from '../../../src/services/audits/delete-audit';
import { reconcileReminders } from '../../../src/services/reminders/reconcile-reminders';
import { buildResponse, buildReview } from '../../support/builders';
import { restartServices, startServices, type ServiceDevice } from '../../support/seed-records';
import {
  buildApproval,
  storeOwnedFindings,
  storeReceivedFindings,
} from '../../support/store-findings';

const reminded = { dueDate: '2027-01-15', reminderDaysBefore: 0 };
let phone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices({
    currentTime: '2027-01-10T10:00',
    notificationPermission: 'granted',
  });
});

async function reconcileAndListPending() {
  await reconcileReminders(phone.context);
  return phone.device.notificationScheduler.getPending();
}

async function reconcileFireTimes() {
  return (await reconcileAndListPending()).map(({ fireAtMs }) => new Date(fireAtMs));
}

it('fires at 09:00 local time, the offset before the due date', async () => {
  await storeOwnedFindings(phone, [{ dueDate: '2027-02-02', reminderDaysBefore: 3 }]);

  expect(await reconcileFireTimes()).toEqual([new Date('2027-01-30T09:00')]);
});

it('keeps 09:00 on both sides of the start of daylight saving in New York', async () => {
  const expectedTimesByZone: Record<string, string[]> = {
    UTC: ['2027-03-13T09:00Z', '2027-03-14T09:00Z'],
    'America/New_York': ['2027-03-13T14:00Z', '2027-03-14T13:00Z'],
    'America/Bogota': ['2027-03-13T14:00Z', '2027-03-14T14:00Z'],
    'America/Los_Angeles': ['2027-03-13T17:00Z', '2027-03-14T16:00Z'],
    'Asia/Kolkata': ['2027-03-13T03:30Z', '2027-03-14T03:30Z'],
    'Pacific/Auckland': ['2027-03-12T20:00Z', '2027-03-13T20:00Z'],
  };
  const localTimes = ['2027-03-13T09:00', '2027-03-14T09:00'];
  const expectedTimes = expectedTimesByZone[process.env.TZ ?? ''] ?? localTimes;
  await storeOwnedFindings(phone, [
    { dueDate: '2027-03-16', reminderDaysBefore: 3 },
    { dueDate: '2027-03-15', reminderDaysBefore: 1 },
  ]);

  expect(await reconcileFireTimes()).toEqual(expectedTimes.map((time) => new Date(time)));
});

it('schedules the nearest 60 dates of 720 findings', async () => {
  const findings = Array.from({ length: 360 }, (_, index) => ({
    ...reminded,
    dueDate: addDays('2027-01-01', index),
  }));
  await storeOwnedFindings(phone, findings);
  await storeOwnedFindings(phone, findings);

  const fireTimes = await reconcileFireTimes();

  expect(fireTimes).toHaveLength(60);
  expect([fireTimes[0], fireTimes[59]]).toEqual([
    new Date('2027-01-11T09:00'),
    new Date('2027-03-11T09:00'),
  ]);
});

it.each([
  ['2027-01-15T08:59', 1],
  ['2027-01-15T09:00', 0],
])("at %s schedules %i of that day's reminders", async (currentTime, expectedCount) => {
  await storeOwnedFindings(phone, [reminded]);
  phone.device.setClock(currentTime);

  expect(await reconcileAndListPending()).toHaveLength(expectedCount);
});

it('names the finding that is due today', async () => {
  await storeOwnedFindings(phone, [{ ...reminded, description: 'Ladder loose' }]);

  expect(await reconcileAndListPending()).toMatchObject([
    { title: '1 finding due today', body: 'Due today: Ladder loose' },
  ]);
});

it('combines the findings of one date and names the most urgent', async () => {
  await storeOwnedFindings(phone, [
    { dueDate: '2027-01-18', reminderDaysBefore: 3 },
    { dueDate: '2027-01-16', reminderDaysBefore: 1, description: 'Ladder loose' },
  ]);

  expect(await reconcileAndListPending()).toMatchObject([
    { title: '2 findings due soon', body: 'Due tomorrow: Ladder loose (and 1 more)' },
  ]);
});

it.each<[string, Partial<Finding>]>([
  ['has a null offset', { reminderDaysBefore: null }],
  ['has no due date', { dueDate: null }],
  ['is approved', buildApproval('2027-01-08T12:00')],
  ['is withdrawn', { withdrawnAt: '2027-01-08T12:00:00.000Z' }],
  ['is superseded', { isSuperseded: true }],
])('schedules nothing for a finding that %s', async (_name, fields) => {
  await storeOwnedFindings(phone, [{ ...reminded, ...fields }]);

  expect(await reconcileAndListPending()).toEqual([]);
});

it('schedules nothing while permission is denied', async () => {
  phone.device.notificationScheduler.permission = 'denied';
  await storeOwnedFindings(phone, [reminded]);

  expect(await reconcileAndListPending()).toEqual([]);
});

it('cancels the reminders of a deleted audit', async () => {
  const auditId = await storeOwnedFindings(phone, [reminded]);
  await reconcileAndListPending();

  await deleteAudit(phone.context, auditId);

  expect(await reconcileAndListPending()).toEqual([]);
});

it('moves a notification that was scheduled in another time zone', async () => {
  await storeOwnedFindings(phone, [reminded]);
  for (const pending of await reconcileAndListPending()) {
    await phone.device.notificationScheduler.schedule({
      ...pending,
      fireAtMs: pending.fireAtMs + 3_600_000,
    });
  }

  expect(await reconcileFireTimes()).toEqual([new Date('2027-01-15T09:00')]);
});

it('schedules nothing again when nothing changed', async () => {
  await storeOwnedFindings(phone, [reminded]);
  await reconcileAndListPending();
  const schedule = jest.spyOn(phone.device.notificationScheduler, 'schedule');

  await reconcileAndListPending();

  expect(schedule).not.toHaveBeenCalled();
});

it('schedules a listed notification again after a new launch', async () => {
  await storeOwnedFindings(phone, [reminded]);
  await reconcileAndListPending();
  phone = await restartServices(phone);
  const schedule = jest.spyOn(phone.device.notificationScheduler, 'schedule');

  await reconcileAndListPending();

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('coalesces simultaneous calls into one run', async () => {
  const listScheduled = jest.spyOn(phone.device.notificationScheduler, 'listScheduled');

  await Promise.all([
    reconcileAndListPending(),
    reconcileAndListPending(),
    reconcileAndListPending(),
  ]);

  expect(listScheduled).toHaveBeenCalledTimes(1);
});

it('recovers in the run after a failed one', async () => {
  await storeOwnedFindings(phone, [reminded]);
  jest
    .spyOn(phone.device.notificationScheduler, 'schedule')
    .mockRejectedValueOnce(new Error('schedule failed'));
  await expect(reconcileAndListPending()).rejects.toThrow('schedule failed');

  expect(await reconcileAndListPending()).toHaveLength(1);
});

describe('an auditee is reminded only of an unanswered finding', () => {
  const findingId = randomUUID();
  const flag = buildReview({ findingId, decision: 'flagged' });
  const flagged = { reviewState: 'flagged' } as const;

  it.each([
    { name: 'no response', expectedState: 'unanswered' },
    { name: 'a sent response', response: {}, expectedState: 'sent' },
    { name: 'an unsent response', response: { sentAt: null }, expectedState: 'unsent' },
    {
      name: 'an empty unsent response',
      response: { sentAt: null, note: '' },
      expectedState: 'unanswered',
    },
    {
      name: 'an edit after the response',
      finding: { revision: 2 },
      response: {},
      expectedState: 'unanswered',
    },
    {
      name: 'a flag after the response',
      finding: flagged,
      response: {},
      expectedState: 'unanswered',
    },
    {
      name: 'a response to the flag',
      finding: flagged,
      response: { answeredReviewId: flag.id },
      expectedState: 'sent',
    },
    {
      name: 'an edit that has not arrived',
      finding: { listedRevision: 2 },
      expectedState: 'notReceived',
    },
  ])('with $name', async ({ finding, response, expectedState }) => {
    const auditId = await storeReceivedFindings(
      phone,
      [{ id: findingId, ...reminded, ...finding }],
      {
        responses: response && [buildResponse({ findingId, ...response })],
        reviews: finding === flagged ? [flag] : [],
      },
    );
    const history = getFindingHistory(await getAuditDetails(phone.context, auditId), findingId);

    expect(getAnswerState(history)).toBe(expectedState);
    expect(await reconcileAndListPending()).toHaveLength(expectedState === 'unanswered' ? 1 : 0);
  });
});
