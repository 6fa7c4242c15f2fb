import { getFinding, type AuditData, type ChangeContext } from './audit-data';
import type { CalendarDate } from './calendar-date';
import { createOwnedAudit } from './edit-audit';
import { applyFindingEdit } from './edit-findings';
import { UserFacingError } from './errors';
import { isOpen } from './finding-state';
import { getOwnedPhotos } from './owned-photos';
import type { AuditInput } from './records/audit';
import { findingInputSchema, type Finding } from './records/finding';
import { applyReview } from './review-rules';

export type RecheckDecision = { kind: 'fixed' } | { kind: 'repeat'; dueDate: CalendarDate | null };

/** By the id of the previous audit's finding. A finding without an entry is left as it is. */
export type RecheckDecisions = ReadonlyMap<string, RecheckDecision>;

function assertOpen(finding: Finding): void {
  if (isOpen(finding)) return;
  throw new UserFacingError(
    'The earlier audit has changed',
    `Number ${finding.findingNumber} is no longer open. Nothing was saved. Start the new audit again.`,
  );
}

function addRepeat(
  followUp: AuditData,
  previous: { data: AuditData; finding: Finding },
  dueDate: CalendarDate | null,
  change: ChangeContext,
): AuditData {
  const input = { ...findingInputSchema.parse(previous.finding), id: change.createId(), dueDate };
  // Image files are immutable and are deleted only when no row refers to them, so both share them.
  const photos = getOwnedPhotos(previous.data, previous.finding.id).map((photo) => ({
    ...photo,
    id: change.createId(),
  }));
  const edit = { input, photos, previousFindingId: previous.finding.id };
  return applyFindingEdit(followUp, edit, change);
}

/** Returns the previous audit with its verified findings, and the new audit with the repeats. */
export function applyFollowUp(
  previousData: AuditData,
  input: AuditInput,
  decisions: RecheckDecisions,
  change: ChangeContext,
): [previous: AuditData, followUp: AuditData] {
  for (const findingId of decisions.keys()) assertOpen(getFinding(previousData, findingId));
  let previous = previousData;
  let followUp = createOwnedAudit(input, change.epochMs);
  for (const finding of previousData.findings) {
    const decision = decisions.get(finding.id);
    if (decision?.kind === 'fixed') {
      previous = applyReview(
        previous,
        { findingId: finding.id, decision: 'approved', note: '', isVerifiedOnSite: true },
        change,
      );
    } else if (decision?.kind === 'repeat') {
      followUp = addRepeat(followUp, { data: previousData, finding }, decision.dueDate, change);
    }
  }
  return [previous, followUp];
}

/** Returns the ids of the earlier findings that `followUps` supersede. Triggers store the flag. */
export function getSupersededFindingIds(followUps: readonly AuditData[]): Set<string> {
  return new Set(
    followUps
      .filter(({ audit }) => audit.origin === 'owned' && audit.status !== 'draft')
      .flatMap(({ findings }) => findings.filter(({ withdrawnAt }) => withdrawnAt === null))
      .flatMap(({ previousFindingId }) => previousFindingId ?? []),
  );
}
