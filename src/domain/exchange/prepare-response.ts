import { getAnswerState, getUnusedAuditeeSignature, refreshReceivedStatus } from '../answer-state';
import type { AuditData, ChangeContext } from '../audit-data';
import { toTimestamp } from '../calendar-date';
import { getFindingHistories } from '../finding-history';
import { getNextRevision } from '../revision';
import { findLastTransfer } from './bundle-log';
import { selectOutgoingPhotos, toOutgoingSignature, type PreparedSend } from './outgoing-records';
import type { SendPurpose } from './send-availability';

/**
 * Sent answers and their photos get new ids. A restored backup can bring back an unsent answer
 * that was sent since, and the auditor's device would ignore a second text under the same id.
 */
function markAnswersSent(data: AuditData, { epochMs, createId }: ChangeContext): AuditData {
  const signature = getUnusedAuditeeSignature(data);
  if (!signature) throw new Error(`auditId ${data.audit.id} has no unused auditee signature`);
  const sentIdsByUnsentId = new Map(
    getFindingHistories(data)
      .filter((history) => getAnswerState(history) === 'unsent')
      .map(({ unsentResponse }) => [unsentResponse?.id, createId()]),
  );
  const responses = data.responses.map((response) => {
    const sentId = sentIdsByUnsentId.get(response.id);
    if (sentId === undefined) return response;
    return {
      ...response,
      id: sentId,
      roundNumber: data.audit.roundNumber,
      authorName: signature.signerName,
      signatureId: signature.id,
      sentAt: toTimestamp(epochMs),
      revision: getNextRevision(response.revision, epochMs),
    };
  });
  const photos = data.photos.map((photo) => {
    const ownerId = sentIdsByUnsentId.get(photo.ownerId);
    return ownerId === undefined ? photo : { ...photo, id: createId(), ownerId };
  });
  return refreshReceivedStatus({ ...data, responses, photos });
}

function isProgressUpdate(data: AuditData, purpose: SendPurpose): boolean {
  if (purpose !== 'resend') return purpose === 'progress';
  return findLastTransfer(data, 'exported')?.purpose === 'progress';
}

/** Prepares a bundle of every response that this device has sent. A resend adds no answer. */
export function prepareResponse(
  data: AuditData,
  purpose: SendPurpose,
  change: ChangeContext,
): PreparedSend {
  const sentData = purpose === 'resend' ? data : markAnswersSent(data, change);
  const responses = sentData.responses.flatMap(({ auditId: _auditId, sentAt, ...response }) =>
    sentAt === null ? [] : [{ ...response, sentAt }],
  );
  const signatureIds = new Set(responses.map(({ signatureId }) => signatureId));
  return {
    sentData,
    bundle: {
      bundleId: change.createId(),
      kind: 'response',
      createdAt: toTimestamp(change.epochMs),
      audit: { id: data.audit.id, title: data.audit.title },
      isPartial: isProgressUpdate(data, purpose),
      responses,
      omittedPhotoIds: [],
      signatures: sentData.signatures
        .filter(({ id }) => signatureIds.has(id))
        .map(toOutgoingSignature),
      photos: selectOutgoingPhotos(sentData, responses),
    },
  };
}
