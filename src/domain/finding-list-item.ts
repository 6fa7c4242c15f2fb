import type { FilePath } from './file-path';
import type { Audit } from './records/audit';
import type { Finding } from './records/finding';
import type { SeverityLevel } from './records/severity';

/** A finding with what a list across audits shows about it. */
export interface FindingListItem {
  finding: Finding;
  audit: Pick<Audit, 'id' | 'origin' | 'title' | 'auditDate'>;
  locationName: string;
  level: SeverityLevel;
  thumbnailPath: FilePath | null;
  photoCount: number;
}
