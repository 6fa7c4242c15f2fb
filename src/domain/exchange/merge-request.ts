import { refreshReceivedStatus } from '../answer-state';
import { createAuditData, type AuditData } from '../audit-data';
import { getFindingHistories, type FindingHistory } from '../finding-history';
import { indexById, sortByOrder } from '../record-list';
import { auditProfileSchema, type Audit } from '../records/audit';
import type { Finding } from '../records/finding';
import type { Photo } from '../records/photo';
import { pickAuditContent, pickFindingContent } from './bundle';
import type { BundleAudit, BundleFinding, BundleFindingState, FindingContent } from './bundle';
import type { IncomingImage, RequestBundle } from './bundle';
import { mergePhotos, mergeSignatures, type StoredFileSizes } from './merge-images';

const absentContent: FindingContent = {
  description: '',
  hazardCode: '',
  dueDate: null,
  reminderDaysBefore: null,
  siteArea: '',
  requiredAction: '',
  assigneeName: '',
  previousFindingId: null,
  revision: 0,
};

function mergeAudit(stored: Audit | undefined, bundle: RequestBundle<unknown>): Audit {
  const { audit } = bundle;
  if (stored && stored.revision > audit.revision) return stored;
  return {
    ...pickAuditContent(audit),
    senderProfile: auditProfileSchema.parse(audit),
    sourceBundleId: bundle.bundleId,
    origin: 'received',
    locationId: null,
    contactId: null,
    status: stored?.status ?? 'sent',
    auditeeSignatureId: stored?.auditeeSignatureId ?? null,
    lockedByPin: stored?.lockedByPin ?? false,
    updatedAt: stored?.updatedAt ?? bundle.createdAt,
  };
}

function mergeState(
  stored: Finding | undefined,
  state: BundleFindingState,
  audit: BundleAudit,
): Finding {
  if (stored && (stored.stateRevision ?? 0) > audit.revision) return stored;
  const severityName = audit.severityNames[state.severityIndex];
  if (severityName === undefined) {
    throw new Error(`severityIndex ${state.severityIndex} is outside severityNames`);
  }
  return {
    id: state.id,
    auditId: audit.id,
    sortOrder: state.order,
    findingNumber: state.findingNumber,
    severityId: null,
    senderSeverity: {
      name: severityName,
      index: state.severityIndex,
      count: audit.severityNames.length,
    },
    reviewState: state.reviewState,
    reviewNote: '',
    reviewedAt: state.reviewedAt,
    withdrawnAt: state.withdrawnAt,
    isSuperseded: state.isSuperseded,
    sentAt: state.sentAt,
    listedRevision: state.revision,
    stateRevision: audit.revision,
    createdAt: state.createdAt,
    ...pickFindingContent(stored ?? absentContent),
  };
}

/** The latest review can contradict `reviewState` after the auditor has restored a backup. */
function applyReviewNote({ finding, reviews }: FindingHistory): Finding {
  const expectedDecision = finding.reviewState === 'open' ? 'reopened' : finding.reviewState;
  const review = reviews.filter(({ decision }) => decision === expectedDecision).at(-1);
  return { ...finding, reviewNote: review?.note ?? '' };
}

/** The `photoIds` of the accepted content decide which photos a finding has, and their order. */
function applyPhotoIds(photos: Photo[], acceptedFindingsById: Map<string, BundleFinding>): Photo[] {
  return photos.flatMap((photo) => {
    const sortOrder =
      acceptedFindingsById.get(photo.ownerId)?.photoIds.indexOf(photo.id) ?? photo.sortOrder;
    if (sortOrder === -1) return [];
    return sortOrder === photo.sortOrder ? photo : { ...photo, sortOrder };
  });
}

/** Writes the auditor's records into the auditee's copy. It never changes a response. */
export function mergeRequest(
  storedData: AuditData | null,
  bundle: RequestBundle<IncomingImage>,
  fileSizes: StoredFileSizes,
): AuditData {
  const audit = mergeAudit(storedData?.audit, bundle);
  const data = { ...(storedData ?? createAuditData(audit)), audit };

  const findingsById = indexById(data.findings);
  const acceptedFindingsById = indexById(
    bundle.findings.filter(({ id, revision }) => revision >= (findingsById.get(id)?.revision ?? 0)),
  );
  for (const state of bundle.findingStates) {
    const finding = mergeState(findingsById.get(state.id), state, bundle.audit);
    const content = pickFindingContent(acceptedFindingsById.get(state.id) ?? finding);
    findingsById.set(state.id, { ...finding, ...content });
  }

  const storedReviewsById = indexById(data.reviews);
  const newReviews = bundle.reviews.filter(({ id }) => !storedReviewsById.has(id));
  const reviews = [
    ...data.reviews,
    ...newReviews.map((review) => ({ ...review, auditId: audit.id })),
  ];

  // Outdated content can hold a larger copy of a photo, but it must not restore a removed one.
  const storedPhotosById = indexById(data.photos);
  const incomingPhotos = bundle.photos.filter(
    ({ id, ownerType, ownerId }) =>
      ownerType === 'review' || acceptedFindingsById.has(ownerId) || storedPhotosById.has(id),
  );

  const findings = sortByOrder([...findingsById.values()]);
  return refreshReceivedStatus({
    ...data,
    findings: getFindingHistories({ ...data, findings, reviews }).map(applyReviewNote),
    reviews,
    photos: applyPhotoIds(mergePhotos(data, incomingPhotos, fileSizes), acceptedFindingsById),
    signatures: mergeSignatures(data, bundle.signatures, fileSizes),
  });
}
