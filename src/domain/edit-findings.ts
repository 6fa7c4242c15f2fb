import { getFinding, type AuditData, type ChangeContext } from './audit-data';
import { assertEditable, revertToDraft } from './audit-status';
import { toTimestamp } from './calendar-date';
import { UserFacingError } from './errors';
import { arePhotosEqual, getOwnedPhotos, replaceOwnedPhotos } from './owned-photos';
import { sortByOrder, upsertRecord } from './record-list';
import { findingInputSchema, type Finding, type FindingInput } from './records/finding';
import type { PhotoContent } from './records/photo';
import { appendReview } from './review-rules';
import { getNextRevision } from './revision';

export interface FindingEdit {
  input: FindingInput;
  photos: readonly PhotoContent[];
  /** Marks a new finding as a repeat. Ignored for a stored finding. */
  previousFindingId?: string;
}

/** Sent findings keep their numbers. The others follow the highest sent number, in list order. */
function renumberFindings(orderedFindings: readonly Finding[]): Finding[] {
  const sentFindings = orderedFindings.filter(({ sentAt }) => sentAt !== null);
  let lastNumber = Math.max(0, ...sentFindings.map(({ findingNumber }) => findingNumber));
  return orderedFindings.map((finding, sortOrder) => {
    const findingNumber = finding.sentAt === null ? ++lastNumber : finding.findingNumber;
    const isUnchanged = finding.sortOrder === sortOrder && finding.findingNumber === findingNumber;
    return isUnchanged ? finding : { ...finding, sortOrder, findingNumber };
  });
}

export function getNextFindingNumber(data: AuditData): number {
  return Math.max(0, ...data.findings.map(({ findingNumber }) => findingNumber)) + 1;
}

function createFinding(data: AuditData, edit: FindingEdit, epochMs: number): Finding {
  return {
    ...edit.input,
    auditId: data.audit.id,
    sortOrder: Math.max(-1, ...data.findings.map(({ sortOrder }) => sortOrder)) + 1,
    findingNumber: getNextFindingNumber(data),
    senderSeverity: null,
    reviewState: 'open',
    reviewNote: '',
    reviewedAt: null,
    withdrawnAt: null,
    previousFindingId: edit.previousFindingId ?? null,
    isSuperseded: false,
    sentAt: null,
    revision: 0,
    listedRevision: null,
    stateRevision: null,
    createdAt: toTimestamp(epochMs),
  };
}

/** True if saving `edit` would add a finding or change a stored one. */
export function isFindingChanged(data: AuditData, { input, photos }: FindingEdit): boolean {
  const stored = data.findings.find(({ id }) => id === input.id);
  if (!stored) return true;
  return (
    JSON.stringify(findingInputSchema.parse(stored)) !==
      JSON.stringify(findingInputSchema.parse(input)) ||
    !arePhotosEqual(getOwnedPhotos(data, stored.id), photos)
  );
}

/** Adds or changes a finding. Returns `data` itself, with its signature, if nothing changes. */
export function applyFindingEdit(
  data: AuditData,
  edit: FindingEdit,
  change: ChangeContext,
): AuditData {
  assertEditable(data.audit);
  if (!isFindingChanged(data, edit)) return data;
  const previous =
    data.findings.find(({ id }) => id === edit.input.id) ??
    createFinding(data, edit, change.epochMs);
  if (previous.withdrawnAt !== null) {
    throw new UserFacingError('This item was withdrawn', 'Add a new one instead.');
  }
  const finding: Finding = {
    ...previous,
    ...findingInputSchema.parse(edit.input),
    revision: getNextRevision(previous.revision, change.epochMs),
  };
  const editedData = replaceOwnedPhotos(
    revertToDraft({ ...data, findings: upsertRecord(data.findings, finding) }),
    { ownerType: 'finding', ownerId: finding.id },
    edit.photos,
    change.epochMs,
  );
  if (finding.reviewState !== 'approved') return editedData;
  return appendReview(
    editedData,
    { findingId: finding.id, decision: 'reopened', note: '' },
    change,
  );
}

/** Withdraws a sent finding, which keeps its history. Deletes an unsent one. */
export function applyFindingDeletion(
  data: AuditData,
  findingId: string,
  epochMs: number,
): AuditData {
  assertEditable(data.audit);
  const finding = getFinding(data, findingId);
  if (finding.withdrawnAt !== null) return data;
  // A response can exist without `sentAt` after a backup from before the request is restored.
  const wasSent =
    finding.sentAt !== null || data.responses.some((response) => response.findingId === findingId);
  if (wasSent) {
    const findings = upsertRecord(data.findings, { ...finding, withdrawnAt: toTimestamp(epochMs) });
    return revertToDraft({ ...data, findings });
  }
  const deletedReviews = data.reviews.filter((review) => review.findingId === findingId);
  const deletedIds = new Set([findingId, ...deletedReviews.map(({ id }) => id)]);
  return revertToDraft({
    ...data,
    findings: renumberFindings(sortByOrder(data.findings).filter(({ id }) => id !== findingId)),
    reviews: data.reviews.filter(({ id }) => !deletedIds.has(id)),
    photos: data.photos.filter(({ ownerId }) => !deletedIds.has(ownerId)),
  });
}

/** `orderedFindingIds` names every finding of the audit once. */
export function applyFindingOrder(
  data: AuditData,
  orderedFindingIds: readonly string[],
): AuditData {
  assertEditable(data.audit);
  const idCount = orderedFindingIds.length;
  if (idCount !== data.findings.length || new Set(orderedFindingIds).size !== idCount) {
    throw new Error(`orderedFindingIds must name each of ${data.findings.length} findings once`);
  }
  const orderedFindings = orderedFindingIds.map((findingId) => getFinding(data, findingId));
  if (orderedFindings.every(({ sortOrder }, index) => sortOrder === index)) return data;
  return revertToDraft({ ...data, findings: renumberFindings(orderedFindings) });
}
