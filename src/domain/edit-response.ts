import { refreshReceivedStatus } from './answer-state';
import type { AuditData, ChangeContext } from './audit-data';
import { assertNotClosed } from './audit-status';
import { toTimestamp } from './calendar-date';
import { getFindingHistory } from './finding-history';
import { replaceOwnedPhotos } from './owned-photos';
import { upsertRecord } from './record-list';
import type { PhotoContent } from './records/photo';
import type { FindingResponse, ResponseOutcome } from './records/response';
import { getNextRevision } from './revision';
import { sanitizeText } from './text';

export interface AnswerValues {
  note: string;
  outcome: ResponseOutcome;
  photos: PhotoContent[];
}

export interface ResponseEdit extends AnswerValues {
  findingId: string;
}

/** Writes the finding's one unsent response, as an answer to the finding as it is now. */
export function applyResponseEdit(
  data: AuditData,
  edit: ResponseEdit,
  { epochMs, createId }: ChangeContext,
): AuditData {
  if (data.audit.origin !== 'received') {
    throw new Error(`auditId ${data.audit.id} is owned and cannot have an unsent response`);
  }
  assertNotClosed(data.audit);
  const { finding, reviews, sentResponses, unsentResponse } = getFindingHistory(
    data,
    edit.findingId,
  );
  const response: FindingResponse = {
    id: unsentResponse?.id ?? createId(),
    auditId: data.audit.id,
    findingId: finding.id,
    note: sanitizeText(edit.note),
    outcome: edit.outcome,
    roundNumber: data.audit.roundNumber,
    findingRevision: finding.revision,
    answeredReviewId: reviews.at(-1)?.id ?? null,
    authorName: '',
    signatureId: null,
    sentAt: null,
    respondedAt: toTimestamp(epochMs),
    revision: getNextRevision((unsentResponse ?? sentResponses.at(-1))?.revision ?? 0, epochMs),
  };
  return refreshReceivedStatus(
    replaceOwnedPhotos(
      { ...data, responses: upsertRecord(data.responses, response) },
      { ownerType: 'response', ownerId: response.id },
      edit.photos,
      epochMs,
    ),
  );
}
