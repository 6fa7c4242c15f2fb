import { changeDueDates } from '../../src/services/findings/change-due-dates';
import { approveWithoutResponse } from '../../src/services/reviews/approve-without-response';
import { seedAudit, seedSignature } from '../sample-data/seed-audit';
import { seedRound, sendRequest } from '../sample-data/seed-exchange';
import { createScenario } from '../scenario-runner/create-scenario';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

const title = 'Crushing plant walkdown';

/** The auditor edits and signs again while the responses still await review. */
async function seedSignedAgain(environment: ScenarioEnvironment): Promise<void> {
  const { context } = environment;
  const { auditId, findingIds } = await seedAudit(context, { isSigned: true });
  await seedRound(environment, await environment.createDevice(), auditId);
  const change = { findingIds: new Set(findingIds.slice(0, 1)), dueDate: '2027-02-01' };
  await changeDueDates(context, auditId, change);
  await seedSignature(context, auditId);
}

/** The first finding is verified on site before the first request. */
async function seedVerifiedBeforeSending(environment: ScenarioEnvironment): Promise<void> {
  const auditor = await environment.createDevice();
  const { auditId, findingIds } = await seedAudit(auditor.context, { isSigned: true });
  for (const findingId of findingIds.slice(0, 1)) {
    await approveWithoutResponse(auditor.context, auditId, { findingId, note: '' });
  }
  await sendRequest(auditor, environment, auditId);
}

export const scenarios: Scenario[] = [
  createScenario(
    'changed-audit-signed-again',
    seedSignedAgain,
    [title, 'More actions', 'Send bundle'],
    'everything that is still open',
  ),
  createScenario(
    'changed-audit-unsent-finding',
    seedVerifiedBeforeSending,
    [title, '1. Finding'],
    'Not sent to you',
  ),
];
