import type { Bundle, RequestBundle, ResponseBundle } from '../../domain/exchange/bundle';
import { createInvalidBundleError } from '../../domain/exchange/bundle-errors';
import { listBundleRecordIds } from '../../domain/exchange/record-ownership';
import { indexById } from '../../domain/record-list';

function assertReference(isResolved: boolean, fieldName: string): void {
  if (isResolved) return;
  throw createInvalidBundleError(`Its field ${fieldName} refers to something that it lacks.`);
}

function assertUniqueIds(ids: readonly string[]): void {
  if (new Set(ids).size !== ids.length) throw createInvalidBundleError('It uses an id twice.');
}

function validateRequest(bundle: RequestBundle<unknown>): void {
  const { audit, signatures } = bundle;
  const statesById = indexById(bundle.findingStates);
  const findingsById = indexById(bundle.findings);
  const reviewsById = indexById(bundle.reviews);
  const photosById = indexById(bundle.photos);
  const omittedPhotoIds = new Set(bundle.omittedPhotoIds);

  assertUniqueIds(bundle.findings.map(({ id }) => id));
  assertUniqueIds(bundle.findings.flatMap(({ photoIds }) => photoIds));
  assertReference(
    audit.auditorSignatureId === null || indexById(signatures).has(audit.auditorSignatureId),
    'audit.auditorSignatureId',
  );
  for (const { severityIndex } of [...bundle.findingStates, ...bundle.findings]) {
    assertReference(severityIndex < audit.severityNames.length, 'severityIndex');
  }
  for (const { id, revision, photoIds } of bundle.findings) {
    assertReference(statesById.get(id)?.revision === revision, 'findingStates.revision');
    const isResolved = (photoId: string): boolean =>
      photosById.get(photoId)?.ownerId === id || omittedPhotoIds.has(photoId);
    assertReference(photoIds.every(isResolved), 'findings.photoIds');
  }
  for (const { findingId } of bundle.reviews) {
    assertReference(statesById.has(findingId), 'reviews.findingId');
  }
  for (const { id, ownerType, ownerId } of bundle.photos) {
    const hasOwner =
      ownerType === 'review'
        ? reviewsById.has(ownerId)
        : findingsById.get(ownerId)?.photoIds.includes(id);
    assertReference(hasOwner === true, 'photos.ownerId');
  }
}

function validateResponse(bundle: ResponseBundle<unknown>): void {
  const signaturesById = indexById(bundle.signatures);
  const responsesById = indexById(bundle.responses);
  for (const { signatureId } of bundle.responses) {
    assertReference(
      signatureId === null || signaturesById.has(signatureId),
      'responses.signatureId',
    );
  }
  for (const { ownerId } of bundle.photos) {
    assertReference(responsesById.has(ownerId), 'photos.ownerId');
  }
}

/** Checks what can be checked without the device's data. */
export function validateReferences(bundle: Bundle<unknown>): void {
  assertUniqueIds(listBundleRecordIds(bundle));
  if (bundle.kind === 'request') validateRequest(bundle);
  else validateResponse(bundle);
}
