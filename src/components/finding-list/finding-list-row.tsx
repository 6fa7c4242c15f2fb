import type { ReactElement } from 'react';

import type { FindingListItem } from '../../domain/finding-list-item';
import { joinDetails } from '../../domain/text';
import { useOpenAudit } from '../../hooks/use-open-audit';
import { FindingRow } from '../finding-row';

interface FindingListRowProps {
  item: FindingListItem;
  /** False in a list of one location. */
  showsLocation?: boolean;
}

/** A row of `useFindingList`, which opens its finding. Wrap it in a `GroupItem`. */
export function FindingListRow({ item, showsLocation = true }: FindingListRowProps): ReactElement {
  const { finding, audit, locationName, level, thumbnailPath, photoCount } = item;
  const openAudit = useOpenAudit();
  return (
    <FindingRow
      finding={finding}
      level={level}
      thumbnailPath={thumbnailPath}
      photoCount={photoCount}
      caption={joinDetails([showsLocation && locationName, audit.title])}
      onPress={() => openAudit(audit, finding.id)}
      chips={[audit.origin === 'received' && { label: 'Received', icon: 'inbox' }]}
    />
  );
}
