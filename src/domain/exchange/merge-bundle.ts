import { assertWithinLimits, type AuditData, type ChangeContext } from '../audit-data';
import { maxPhotosPerOwner } from '../limits';
import { groupPhotosByOwnerId } from '../owned-photos';
import type { Bundle, IncomingImage } from './bundle';
import { BundleError, createOverLimitError } from './bundle-errors';
import { appendBundleLogEntry, findImportEntry } from './bundle-log';
import type { StoredFileSizes } from './merge-images';
import { mergeRequest } from './merge-request';
import { mergeResponse } from './merge-response';
import { assertIdsUnclaimed } from './record-ownership';

function mergeRecords(
  stored: AuditData | null,
  bundle: Bundle<IncomingImage>,
  fileSizes: StoredFileSizes,
): AuditData {
  const isOwned = stored?.audit.origin === 'owned';
  if (bundle.kind === 'request') {
    if (!isOwned) return mergeRequest(stored, bundle, fileSizes);
    throw new BundleError(
      'ownRequest',
      'This file is for the site team. Send it to them, then import the file that they send back.',
    );
  }
  if (isOwned) return mergeResponse(stored, bundle, fileSizes);
  throw new BundleError(
    'noMatchingAudit',
    'This file holds answers to an audit that was not created on this phone, or was deleted. ' +
      "Open it on the auditor's phone.",
  );
}

/** Returns the audit after importing `bundle`. See "Merge rules" in docs/bundle-format.md. */
export function mergeBundle(
  stored: AuditData | null,
  bundle: Bundle<IncomingImage>,
  fileSizes: StoredFileSizes,
  change: ChangeContext,
): AuditData {
  const data = mergeRecords(stored, bundle, fileSizes);
  if (stored) assertIdsUnclaimed(stored, bundle);
  assertWithinLimits(data);
  if ([...groupPhotosByOwnerId(data).values()].some(({ length }) => length > maxPhotosPerOwner)) {
    throw createOverLimitError(`${maxPhotosPerOwner} photos for one item`);
  }
  if (findImportEntry(data, bundle.bundleId)) return data;
  return appendBundleLogEntry(data, bundle, 'imported', change);
}
