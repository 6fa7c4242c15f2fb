import { closeAudit } from '../../src/services/audits/close-audit';
import { reviewFinding } from '../../src/services/reviews/review-finding';
import { seedAudit, type SeededAudit } from '../sample-data/seed-audit';
import { seedAnswers, sendRequest, sendResponse } from '../sample-data/seed-exchange';
import { createScenario } from '../scenario-runner/create-scenario';
import type { ScenarioDevice, ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

interface ReceivedAudit extends SeededAudit {
  auditor: ScenarioDevice;
}

async function seedReceivedAudit(
  environment: ScenarioEnvironment,
  answerCount = 0,
): Promise<ReceivedAudit> {
  environment.setTime('2027-01-06T15:20');
  const auditor = await environment.createDevice();
  const audit = await seedAudit(auditor.context, { isSigned: true });
  await sendRequest(auditor, environment, audit.auditId);
  environment.setTime('2027-01-08T08:45');
  await seedAnswers(environment, audit.auditId, {
    findingIds: audit.findingIds.slice(0, answerCount),
  });
  return { ...audit, auditor };
}

/** The auditor flags `flaggedIndex`, approves the rest, and sends the result. */
async function seedReviewedAudit(
  environment: ScenarioEnvironment,
  flaggedIndex?: number,
): Promise<void> {
  const { auditor, auditId, findingIds } = await seedReceivedAudit(environment, 6);
  await sendResponse(environment, auditor, auditId);
  environment.setTime('2027-01-09T11:05');
  for (const [index, findingId] of findingIds.entries()) {
    await reviewFinding(auditor.context, auditId, {
      findingId,
      ...(index === flaggedIndex
        ? { decision: 'flagged', note: 'Rope is a temporary measure. Fit the fixed bracket.' }
        : { decision: 'approved', note: '' }),
    });
  }
  if (flaggedIndex === undefined) await closeAudit(auditor.context, auditId);
  await sendRequest(
    auditor,
    environment,
    auditId,
    flaggedIndex === undefined ? 'closure' : 'request',
  );
}

const title = 'Crushing plant walkdown';

function seedPartlyAnswered(environment: ScenarioEnvironment): Promise<ReceivedAudit> {
  return seedReceivedAudit(environment, 4);
}

async function seedSubmitted(environment: ScenarioEnvironment): Promise<void> {
  const { auditor, auditId } = await seedReceivedAudit(environment, 6);
  await sendResponse(environment, auditor, auditId);
}

function seedSecondRound(environment: ScenarioEnvironment): Promise<void> {
  return seedReviewedAudit(environment, 2);
}

export const scenarios: Scenario[] = [
  createScenario('response-unanswered', seedReceivedAudit, [title], '0 of 6 answered'),
  createScenario('response-partly-answered', seedPartlyAnswered, [title], '4 of 6 answered'),
  createScenario('response-answer', seedPartlyAnswered, [title, '1. No guard'], 'Next unanswered'),
  createScenario('response-answer-photos', seedPartlyAnswered, [title, '1. No guard'], 'Gallery'),
  createScenario(
    'response-menu',
    seedPartlyAnswered,
    [title, 'More actions'],
    'Send progress update',
  ),
  createScenario(
    'response-complete',
    (environment) => seedReceivedAudit(environment, 6),
    [title],
    '6 of 6 answered',
  ),
  createScenario('response-submitted', seedSubmitted, [title], 'Send again'),
  createScenario('response-second-round', seedSecondRound, [title], 'Round 2'),
  createScenario(
    'response-second-round-answer',
    seedSecondRound,
    [title, '3. Hopper'],
    'Flagged on',
  ),
  createScenario('response-closed', seedReviewedAudit, [title], 'Nothing more is needed'),
];
