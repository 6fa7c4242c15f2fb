import { getUnusedAuditeeSignature } from '../../domain/answer-state';
import type { AuditDetails } from '../../domain/audit-data';
import { toLocalDate, type CalendarDate, type Timestamp } from '../../domain/calendar-date';
import type { FilePath } from '../../domain/file-path';
import {
  getEntryId,
  getFindingHistories,
  getHistoryEntries,
  type HistoryEntry,
} from '../../domain/finding-history';
import { isActive } from '../../domain/finding-state';
import { groupPhotosByOwnerId } from '../../domain/owned-photos';
import type { Finding } from '../../domain/records/finding';
import type { Photo } from '../../domain/records/photo';
import type { Settings } from '../../domain/records/settings';
import type { Html } from './html';

export interface ReportPhoto extends Photo {
  /** Such as "6.2": the finding number and the position among its photos. */
  photoNumber: string;
}

export interface ReportFinding {
  finding: Finding;
  entries: HistoryEntry[];
  /** The finding's photos, then those of each entry. */
  photos: ReportPhoto[];
}

/** Everything that a report shows, without image data. */
export interface Report {
  details: AuditDetails;
  findings: ReportFinding[];
  coverPhoto: Photo | null;
  logoPath: FilePath | null;
  paperSize: Settings['paperSize'];
  isDraft: boolean;
  createdAt: Timestamp;
  currentDate: CalendarDate;
}

/** `data:` URIs by image path. A path without an entry is rendered as a placeholder. */
export type ImageUris = ReadonlyMap<FilePath, Html>;

function createReportFindings(details: AuditDetails): ReportFinding[] {
  const photosByOwnerId = groupPhotosByOwnerId(details);
  return getFindingHistories(details).map((history) => {
    const { finding } = history;
    const entries = getHistoryEntries(history);
    const photos = [finding.id, ...entries.map(getEntryId)]
      .flatMap((ownerId) => photosByOwnerId.get(ownerId) ?? [])
      .map((photo, index) => ({ ...photo, photoNumber: `${finding.findingNumber}.${index + 1}` }));
    return { finding, entries, photos };
  });
}

/** Prefers a landscape photo without markup, because the cover is a wide crop. */
function selectCoverPhoto(findings: readonly ReportFinding[]): Photo | null {
  const photos = findings
    .filter(({ finding }) => isActive(finding))
    .flatMap((reportFinding) => reportFinding.photos)
    .filter(({ ownerType }) => ownerType === 'finding');
  const landscapePhotos = photos.filter(({ width, height }) => width > height);
  const unmarkedPhoto = landscapePhotos.find(({ annotatedPath }) => annotatedPath === null);
  return unmarkedPhoto ?? landscapePhotos[0] ?? photos[0] ?? null;
}

export function createReport(
  details: AuditDetails,
  settings: Pick<Settings, 'companyLogoPath' | 'paperSize'>,
  createdAt: Timestamp,
): Report {
  const isOwned = details.audit.origin === 'owned';
  const findings = createReportFindings(details);
  const unsentSignature = isOwned ? null : getUnusedAuditeeSignature(details);
  const signatures = details.signatures.filter((signature) => signature !== unsentSignature);
  return {
    details: { ...details, signatures },
    findings,
    coverPhoto: selectCoverPhoto(findings),
    // A received audit has the sender's company name, which this device's logo does not match.
    logoPath: isOwned ? settings.companyLogoPath : null,
    paperSize: settings.paperSize,
    isDraft: details.audit.status === 'draft',
    createdAt,
    currentDate: toLocalDate(createdAt),
  };
}
