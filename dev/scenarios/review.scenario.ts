import { reviewFinding } from '../../src/services/reviews/review-finding';
import { seedAudit, type SeededAudit } from '../sample-data/seed-audit';
import { seedAnswers, seedRound, sendRequest, sendResponse } from '../sample-data/seed-exchange';
import { createScenario } from '../scenario-runner/create-scenario';
import type { ScenarioDevice, ScenarioEnvironment } from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';

interface AnsweredAudit extends SeededAudit {
  auditee: ScenarioDevice;
}

const title = 'Crushing plant walkdown';

async function seedAnswered(
  environment: ScenarioEnvironment,
  answerCount = 6,
): Promise<AnsweredAudit> {
  environment.setTime('2027-01-06T15:20');
  const auditee = await environment.createDevice();
  const audit = await seedAudit(environment.context, { isSigned: true });
  await sendRequest(environment, auditee, audit.auditId);
  environment.setTime('2027-01-08T08:45');
  await seedAnswers(auditee, audit.auditId, { findingIds: audit.findingIds.slice(0, answerCount) });
  await sendResponse(
    auditee,
    environment,
    audit.auditId,
    answerCount < 6 ? 'progress' : 'response',
  );
  return { ...audit, auditee };
}

/** Approves every finding except the first, which gets `firstDecision`. */
async function seedReviewed(
  environment: ScenarioEnvironment,
  firstDecision: 'approved' | 'flagged' = 'flagged',
): Promise<AnsweredAudit> {
  const audit = await seedAnswered(environment);
  environment.setTime('2027-01-08T14:10');
  for (const [index, findingId] of audit.findingIds.entries()) {
    const decision = index === 0 ? firstDecision : 'approved';
    const note = decision === 'flagged' ? 'The return side is still open. Guard it too.' : '';
    await reviewFinding(environment.context, audit.auditId, { findingId, decision, note });
  }
  return audit;
}

async function seedSecondRound(environment: ScenarioEnvironment): Promise<void> {
  const { auditee, auditId } = await seedReviewed(environment);
  environment.setTime('2027-01-10T09:12');
  await seedRound(environment, auditee, auditId, { note: 'Return side guarded and bolted down.' });
}

const openFirstReview = [title, '1. No guard', 'Change decision'];

export const scenarios: Scenario[] = [
  createScenario('review-awaiting', seedAnswered, [title, 'Review 6'], 'Awaiting review'),
  createScenario(
    'review-flag-without-note',
    seedAnswered,
    [title, 'Review 6', 'Flag'],
    'Tell the site team',
  ),
  createScenario('review-flagged', seedReviewed, openFirstReview, 'Review note'),
  createScenario('review-several-rounds', seedSecondRound, [title, 'Review 1'], 'Awaiting review'),
  createScenario(
    'review-no-response',
    (environment) => seedAnswered(environment, 1),
    [title, 'Review 1', 'Next finding'],
    'No response yet',
  ),
  createScenario(
    'review-all-approved',
    (environment) => seedReviewed(environment, 'approved'),
    openFirstReview,
    'Everything is approved',
  ),
  createScenario(
    'review-verify-on-site',
    seedAnswered,
    [title, '1. No guard', 'Verify on site'],
    'Approve as fixed',
  ),
  createScenario('history-finding', seedSecondRound, [title, '1. No guard'], 'Verify on site'),
  createScenario(
    'history-audit',
    seedSecondRound,
    [title, 'More actions', 'History'],
    'Audit started',
  ),
  createScenario('send-flagged', seedReviewed, [title, 'Send flagged'], 'Small enough to email'),
];
