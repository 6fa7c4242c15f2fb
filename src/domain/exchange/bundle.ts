import type { Timestamp } from '../calendar-date';
import type { FilePath } from '../file-path';
import type { Audit, AuditProfile } from '../records/audit';
import type { Finding } from '../records/finding';
import type { Photo } from '../records/photo';
import type { FindingResponse } from '../records/response';
import type { Review } from '../records/review';
import type { Signature } from '../records/signature';

// The field names are those of docs/bundle-format.md. `Image` stands for a record's `data`.

type AuditContent = Pick<
  Audit,
  | 'id'
  | 'title'
  | 'auditDate'
  | 'auditorName'
  | 'summaryText'
  | 'auditorSignatureId'
  | 'roundNumber'
  | 'closedAt'
  | 'revision'
  | 'createdAt'
>;

export type BundleAudit = AuditProfile & AuditContent;

/** `revision` is that of the finding's content, which the same bundle need not contain. */
export type BundleFindingState = { order: number; severityIndex: number } & Pick<
  Finding,
  | 'id'
  | 'findingNumber'
  | 'reviewState'
  | 'reviewedAt'
  | 'withdrawnAt'
  | 'isSuperseded'
  | 'sentAt'
  | 'revision'
  | 'createdAt'
>;

export type FindingContent = Pick<
  Finding,
  | 'description'
  | 'hazardCode'
  | 'dueDate'
  | 'reminderDaysBefore'
  | 'siteArea'
  | 'requiredAction'
  | 'assigneeName'
  | 'previousFindingId'
  | 'revision'
>;

export type BundleFinding = BundleFindingState & FindingContent & { photoIds: string[] };
type BundleReview = Omit<Review, 'auditId'>;
type BundleResponse = Omit<FindingResponse, 'auditId' | 'sentAt'> & { sentAt: Timestamp };
export type BundleSignature<Image> = Omit<Signature, 'auditId' | 'imagePath'> & { image: Image };
export type BundlePhoto<Image> = { order: number; image: Image } & Pick<
  Photo,
  'id' | 'ownerType' | 'ownerId' | 'takenAt' | 'revision'
>;

interface BundleBase<Image, SignatureImage> {
  bundleId: string;
  createdAt: Timestamp;
  /** The photos whose files were missing on the sender's device. */
  omittedPhotoIds: string[];
  signatures: BundleSignature<SignatureImage>[];
  photos: BundlePhoto<Image>[];
}

export interface RequestBundle<Image, SignatureImage = Image> extends BundleBase<
  Image,
  SignatureImage
> {
  kind: 'request';
  audit: BundleAudit;
  findingStates: BundleFindingState[];
  findings: BundleFinding[];
  reviews: BundleReview[];
}

export interface ResponseBundle<Image, SignatureImage = Image> extends BundleBase<
  Image,
  SignatureImage
> {
  kind: 'response';
  audit: Pick<Audit, 'id' | 'title'>;
  /** True for a progress update. */
  isPartial: boolean;
  responses: BundleResponse[];
}

export type Bundle<Image, SignatureImage = Image> =
  RequestBundle<Image, SignatureImage> | ResponseBundle<Image, SignatureImage>;

export interface OutgoingImage {
  path: FilePath;
}

export interface OutgoingPhotoImage extends OutgoingImage {
  width: number;
  height: number;
}

export type OutgoingBundle = Bundle<OutgoingPhotoImage, OutgoingImage>;

/** An image of a bundle that is being imported, with the paths that its rows would refer to. */
export interface IncomingImage {
  path: FilePath;
  thumbnailPath: FilePath;
  width: number;
  height: number;
  byteCount: number;
}

export function pickAuditContent(audit: AuditContent): AuditContent {
  return {
    id: audit.id,
    title: audit.title,
    auditDate: audit.auditDate,
    auditorName: audit.auditorName,
    summaryText: audit.summaryText,
    auditorSignatureId: audit.auditorSignatureId,
    roundNumber: audit.roundNumber,
    closedAt: audit.closedAt,
    revision: audit.revision,
    createdAt: audit.createdAt,
  };
}

export function pickFindingContent(finding: FindingContent): FindingContent {
  return {
    description: finding.description,
    hazardCode: finding.hazardCode,
    dueDate: finding.dueDate,
    reminderDaysBefore: finding.reminderDaysBefore,
    siteArea: finding.siteArea,
    requiredAction: finding.requiredAction,
    assigneeName: finding.assigneeName,
    previousFindingId: finding.previousFindingId,
    revision: finding.revision,
  };
}
