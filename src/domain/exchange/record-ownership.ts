import type { Bundle } from './bundle';
import { createInvalidBundleError, type BundleError } from './bundle-errors';

interface RecordLists {
  findings: readonly { id: string }[];
  reviews: readonly { id: string; findingId: string }[];
  responses: readonly { id: string; findingId: string }[];
  photos: readonly { id: string; ownerId: string }[];
  signatures: readonly { id: string; role: string }[];
}

/** An id with the type and the parent of its record. Neither can ever change. */
type RecordIdentity = [id: string, identity: string];

function listIdentities(lists: RecordLists): RecordIdentity[] {
  return [
    ...lists.findings.map(({ id }): RecordIdentity => [id, 'finding']),
    ...lists.reviews.map(({ id, findingId }): RecordIdentity => [id, `review:${findingId}`]),
    ...lists.responses.map(({ id, findingId }): RecordIdentity => [id, `response:${findingId}`]),
    ...lists.photos.map(({ id, ownerId }): RecordIdentity => [id, `photo:${ownerId}`]),
    ...lists.signatures.map(({ id, role }): RecordIdentity => [id, `signature:${role}`]),
  ];
}

function listBundleIdentities(bundle: Bundle<unknown>): RecordIdentity[] {
  return listIdentities(
    bundle.kind === 'request'
      ? { ...bundle, findings: bundle.findingStates, responses: [] }
      : { ...bundle, findings: [], reviews: [] },
  );
}

export function listBundleRecordIds(bundle: Bundle<unknown>): string[] {
  return listBundleIdentities(bundle).map(([id]) => id);
}

export function createForeignIdError(): BundleError {
  return createInvalidBundleError('It uses an id that belongs to another record on this phone.');
}

/** Refuses a bundle that reuses the id of a stored record for a different record. */
export function assertIdsUnclaimed(stored: RecordLists, bundle: Bundle<unknown>): void {
  const storedIdentities = new Map(listIdentities(stored));
  for (const [id, identity] of listBundleIdentities(bundle)) {
    if ((storedIdentities.get(id) ?? identity) !== identity) throw createForeignIdError();
  }
}
