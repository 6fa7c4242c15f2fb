import { getUnusedAuditeeSignature } from './answer-state';
import { updateAudit, type AuditData, type ChangeContext } from './audit-data';
import { assertNotClosed } from './audit-status';
import { toTimestamp } from './calendar-date';
import { UserFacingError } from './errors';
import type { FilePath } from './file-path';
import { getFindingHistories, isAwaitingReview } from './finding-history';
import type { Signature } from './records/signature';
import { getNextRevision } from './revision';

export interface SignatureInput {
  signerName: string;
  imagePath: FilePath;
}

function addAuditorSignature(data: AuditData, signature: Signature): AuditData {
  if (data.audit.status !== 'draft') {
    throw new UserFacingError('Already signed', 'This audit has not changed since it was signed.');
  }
  return updateAudit(
    // The auditor signs for the round that the next request starts.
    {
      ...data,
      signatures: [...data.signatures, { ...signature, roundNumber: data.audit.roundNumber + 1 }],
    },
    {
      auditorSignatureId: signature.id,
      status: getFindingHistories(data).some(isAwaitingReview) ? 'responded' : 'signed',
    },
  );
}

/** Replaces an earlier signature that was never sent. */
function addAuditeeSignature(data: AuditData, signature: Signature): AuditData {
  const unusedSignature = getUnusedAuditeeSignature(data);
  const signatures = [...data.signatures.filter((stored) => stored !== unusedSignature), signature];
  return updateAudit({ ...data, signatures }, { auditeeSignatureId: signature.id });
}

/** The auditor signs an owned audit, and the auditee a received one. */
export function applySignature(
  data: AuditData,
  input: SignatureInput,
  { epochMs, createId }: ChangeContext,
): AuditData {
  assertNotClosed(data.audit);
  const role = data.audit.origin === 'owned' ? 'auditor' : 'auditee';
  const ownSignatures = data.signatures.filter((signature) => signature.role === role);
  const previousRevision = Math.max(0, ...ownSignatures.map(({ revision }) => revision));
  const signature: Signature = {
    ...input,
    id: createId(),
    auditId: data.audit.id,
    role,
    roundNumber: data.audit.roundNumber,
    signedAt: toTimestamp(epochMs),
    revision: getNextRevision(previousRevision, epochMs),
  };
  return role === 'auditor'
    ? addAuditorSignature(data, signature)
    : addAuditeeSignature(data, signature);
}
