import { updateAudit, type AuditData } from '../audit-data';
import { getFindingHistories, getUnreviewedResponses } from '../finding-history';
import { isActive } from '../finding-state';
import { indexById } from '../record-list';
import type { AuditStatus } from '../records/audit';
import { compareByRevision } from '../revision';
import type { IncomingImage, ResponseBundle } from './bundle';
import { mergePhotos, mergeSignatures, type StoredFileSizes } from './merge-images';

const statusesAwaitingResponse: readonly AuditStatus[] = ['signed', 'sent', 'in_review'];

/** Adds the auditee's records to the auditor's audit. It never changes a finding or a review. */
export function mergeResponse(
  data: AuditData,
  bundle: ResponseBundle<IncomingImage>,
  fileSizes: StoredFileSizes,
): AuditData {
  const findingsById = indexById(data.findings);
  const storedResponsesById = indexById(data.responses);
  // A stored response is immutable: a different version of it is ignored, with its images.
  const acceptedResponses = bundle.responses.filter(
    ({ id, findingId, revision }) =>
      findingsById.has(findingId) &&
      revision === (storedResponsesById.get(id)?.revision ?? revision),
  );
  const newResponses = acceptedResponses
    .filter(({ id }) => !storedResponsesById.has(id))
    .map((response) => ({ ...response, auditId: data.audit.id }));
  const responses = [...data.responses, ...newResponses];

  const acceptedIds = new Set(acceptedResponses.map(({ id }) => id));
  const signatureIds = new Set(responses.map(({ signatureId }) => signatureId));
  const incomingPhotos = bundle.photos.filter(({ ownerId }) => acceptedIds.has(ownerId));
  const incomingSignatures = bundle.signatures.filter(({ id }) => signatureIds.has(id));
  const mergedData = {
    ...data,
    responses,
    photos: mergePhotos(data, incomingPhotos, fileSizes),
    signatures: mergeSignatures(data, incomingSignatures, fileSizes),
  };

  const hasNewUnreviewedResponse = getFindingHistories(mergedData)
    .filter(({ finding }) => isActive(finding))
    .flatMap(getUnreviewedResponses)
    .some(({ id }) => !storedResponsesById.has(id));
  const auditeeSignatures = mergedData.signatures.filter(({ role }) => role === 'auditee');
  const { status } = data.audit;
  return updateAudit(mergedData, {
    auditeeSignatureId: auditeeSignatures.sort(compareByRevision).at(-1)?.id ?? null,
    status:
      hasNewUnreviewedResponse && statusesAwaitingResponse.includes(status) ? 'responded' : status,
  });
}
