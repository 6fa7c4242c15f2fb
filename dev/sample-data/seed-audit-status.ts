import { auditStatuses, type AuditStatus } from '../../src/domain/records/audit';
import { closeAudit } from '../../src/services/audits/close-audit';
import { reviewFinding } from '../../src/services/reviews/review-finding';
import type { ScenarioEnvironment } from '../scenario-runner/environment';
import { seedAudit, type SeedAuditOptions, type SeededAudit } from './seed-audit';
import { seedAnswers, sendRequest, sendResponse } from './seed-exchange';

/** Takes a new audit through the exchange up to `status`. `in_review` flags its first finding. */
export async function seedAuditInStatus(
  environment: ScenarioEnvironment,
  status: AuditStatus,
  options: SeedAuditOptions = {},
): Promise<SeededAudit> {
  const { context } = environment;
  const hasReached = (step: AuditStatus): boolean =>
    auditStatuses.indexOf(status) >= auditStatuses.indexOf(step);
  const seeded = await seedAudit(context, { ...options, isSigned: hasReached('signed') });
  const { auditId, findingIds } = seeded;
  if (!hasReached('sent')) return seeded;
  const auditee = await environment.createDevice();
  await sendRequest(environment, auditee, auditId);
  if (!hasReached('responded')) return seeded;
  await seedAnswers(auditee, auditId);
  await sendResponse(auditee, environment, auditId);
  if (!hasReached('in_review')) return seeded;
  for (const [index, findingId] of findingIds.entries()) {
    const isFlagged = status === 'in_review' && index === 0;
    await reviewFinding(context, auditId, {
      findingId,
      decision: isFlagged ? 'flagged' : 'approved',
      note: isFlagged ? 'The far side is still exposed.' : '',
    });
  }
  if (status === 'closed') await closeAudit(context, auditId);
  return seeded;
}
