import type { AuditData, AuditDetails, ChangeContext } from '../audit-data';
import { UserFacingError } from '../errors';
import { compareByRevision } from '../revision';
import { appendBundleLogEntry } from './bundle-log';
import type { PreparedSend } from './outgoing-records';
import { prepareRequest } from './prepare-request';
import { prepareResponse } from './prepare-response';
import { assertSendable, type SendPurpose } from './send-availability';

export function prepareSend(
  details: AuditDetails,
  purpose: SendPurpose,
  change: ChangeContext,
): PreparedSend {
  assertSendable(details, purpose);
  const { bundle, sentData } =
    details.audit.origin === 'owned'
      ? prepareRequest(details, purpose, change)
      : prepareResponse(details, purpose, change);
  return { bundle, sentData: appendBundleLogEntry(sentData, bundle, 'exported', change) };
}

function serializeRecords(data: AuditData): string {
  const { audit, findings, responses, reviews, photos, signatures, bundleLog, statusEvents } = data;
  const records = [...findings, ...responses, ...reviews, ...photos, ...signatures];
  return JSON.stringify([
    audit,
    records.sort(compareByRevision),
    bundleLog.length,
    statusEvents.length,
  ]);
}

/** A file that was written from `snapshot` must not mark later changes as sent or undo them. */
export function assertUnchangedSince(snapshot: AuditData, current: AuditData): void {
  if (serializeRecords(snapshot) === serializeRecords(current)) return;
  throw new UserFacingError(
    'This audit has just changed',
    'It changed while the file was being prepared, so nothing was sent. Please try again.',
  );
}
