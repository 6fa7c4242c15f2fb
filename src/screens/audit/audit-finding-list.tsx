import { useMemo, type ReactElement, type ReactNode } from 'react';

import { awaitingReviewChip, repeatChip } from '../../components/finding-facts';
import { FindingRow } from '../../components/finding-row';
import type { AuditDetails } from '../../domain/audit-data';
import { isAwaitingReview, type FindingHistory } from '../../domain/finding-history';
import { getSeverityLevel } from '../../domain/finding-state';
import { groupPhotosByOwnerId } from '../../domain/owned-photos';
import type { Finding } from '../../domain/records/finding';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';

interface AuditFindingListProps {
  details: AuditDetails;
  histories: FindingHistory[];
  header: ReactNode;
  empty: ReactElement;
  /** When defined, the rows are checkboxes. */
  selectedIds?: ReadonlySet<string>;
  onPressFinding: (finding: Finding) => void;
}

export function AuditFindingList(props: AuditFindingListProps): ReactElement {
  const { details, histories, header, empty, selectedIds, onPressFinding } = props;
  const photosByOwnerId = useMemo(() => groupPhotosByOwnerId(details), [details]);

  function renderRow(history: FindingHistory): ReactElement {
    const { finding } = history;
    const photos = photosByOwnerId.get(finding.id) ?? [];
    return (
      <FindingRow
        finding={finding}
        level={getSeverityLevel(finding, details.severities)}
        thumbnailPath={photos[0]?.thumbnailPath ?? null}
        photoCount={photos.length}
        isChecked={selectedIds?.has(finding.id)}
        onPress={() => onPressFinding(finding)}
        chips={[
          isAwaitingReview(history) && awaitingReviewChip,
          finding.previousFindingId !== null && repeatChip,
        ]}
      />
    );
  }

  return (
    <List
      data={histories}
      keyExtractor={({ finding }) => finding.id}
      header={header}
      empty={empty}
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === histories.length - 1}>
          {renderRow(item)}
        </GroupItem>
      )}
    />
  );
}
