import { reviewFinding } from '../../src/services/reviews/review-finding';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import { seedContact, seedLocation } from './seed-audit';
import { seedAnswers, seedRound, sendRequest, sendResponse } from './seed-exchange';
import { seedPlannedAudit, type SampleSites } from './seed-history';

async function seedAuditInReview(
  environment: ScenarioEnvironment,
  sites: SampleSites,
): Promise<void> {
  const { context, setTime } = environment;
  const { auditId, findingIds } = await seedPlannedAudit(environment, {
    title: 'Winter readiness check',
    auditDate: '2026-12-30',
    site: sites.depot,
    sampleIndexes: [4, 5, 6],
  });
  setTime('2027-01-04T11:00');
  await seedRound(environment, await environment.createDevice(), auditId);
  setTime('2027-01-05T08:40');
  const reviews = [
    { decision: 'approved', note: 'Exit is clear.' },
    { decision: 'flagged', note: 'The new cable still crosses the doorway. Route it overhead.' },
  ] as const;
  for (const [index, review] of reviews.entries()) {
    const findingId = findingIds[index];
    if (findingId) await reviewFinding(context, auditId, { findingId, ...review });
  }
}

/** Seeds one owned audit in each status before `closed`. */
export async function seedOwnedAudits(
  environment: ScenarioEnvironment,
  sites: SampleSites,
): Promise<void> {
  const auditee = await environment.createDevice();
  await seedAuditInReview(environment, sites);

  const sentAudit = await seedPlannedAudit(environment, {
    title: 'Demolition phase 2',
    auditDate: '2027-01-03',
    site: sites.mill,
    sampleIndexes: [2, 3],
  });
  await sendRequest(environment, auditee, sentAudit.auditId);

  const respondedAudit = await seedPlannedAudit(environment, {
    title: 'Crushing plant walkdown',
    auditDate: '2027-01-06',
    site: sites.quay,
    sampleIndexes: [0, 1, 2, 3, 5],
  });
  await sendRequest(environment, auditee, respondedAudit.auditId);
  environment.setTime('2027-01-10T09:12');
  await seedAnswers(auditee, respondedAudit.auditId);
  await sendResponse(auditee, environment, respondedAudit.auditId);

  await seedPlannedAudit(environment, {
    title: 'Compound and fuel store',
    auditDate: '2027-01-08',
    site: sites.ringRoad,
    sampleIndexes: [6],
  });
  await seedPlannedAudit(environment, {
    title: 'Monthly warehouse audit',
    auditDate: '2027-01-10',
    site: sites.depot,
    sampleIndexes: [4, 3],
    isSigned: false,
  });
}

/** Seeds an audit from another auditor, with one of its findings answered. */
export async function seedReceivedAudit(environment: ScenarioEnvironment): Promise<void> {
  const sender = await environment.createDevice();
  const site = {
    locationId: await seedLocation(sender.context, 'Eastfield Workshop', '31 Foundry Street'),
    contactId: await seedContact(sender.context),
  };
  const { auditId, findingIds } = await seedPlannedAudit(
    { context: sender.context, setTime: environment.setTime },
    { title: 'Insurer site visit', auditDate: '2027-01-07', site, sampleIndexes: [5, 2] },
  );
  await sendRequest(sender, environment, auditId);
  await seedAnswers(environment, auditId, { findingIds: findingIds.slice(0, 1) });
}
