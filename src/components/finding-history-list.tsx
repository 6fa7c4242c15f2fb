import type { ReactElement } from 'react';

import type { AuditDetails } from '../domain/audit-data';
import { getEntryId, summarizeEntry, type HistoryEntry } from '../domain/finding-history';
import { formatRelativeDateTime } from '../domain/format-date';
import { getOwnedPhotos } from '../domain/owned-photos';
import type { Review } from '../domain/records/review';
import { joinDetails } from '../domain/text';
import { useCurrentDate } from '../hooks/use-current-date';
import { Group } from '../ui/group';
import { SectionHeader } from '../ui/section-header';
import { Text } from '../ui/text';
import { isolateDirection } from '../ui/text-direction';
import { PhotoStrip } from './photos/photo-preview';
import { TimelineItem, type TimelineItemProps } from './timeline-item';

interface FindingHistoryListProps {
  details: AuditDetails;
  /** Oldest first. */
  entries: readonly HistoryEntry[];
}

const decisionStyles: Record<Review['decision'], Pick<TimelineItemProps, 'icon' | 'tone'>> = {
  approved: { icon: 'circle-check', tone: 'success' },
  flagged: { icon: 'flag', tone: 'warning' },
  reopened: { icon: 'rotate-ccw', tone: 'neutral' },
};

function HistoryItem({
  details,
  entry,
}: {
  details: AuditDetails;
  entry: HistoryEntry;
}): ReactElement {
  const currentDate = useCurrentDate();
  const { result, authorName, occurredAt, roundNumber, note } = summarizeEntry(entry, details);
  const itemProps =
    entry.kind === 'review'
      ? { ...decisionStyles[entry.review.decision], title: result }
      : ({ icon: 'reply', tone: 'info', title: `Response: ${result}` } as const);
  const caption = joinDetails([
    isolateDirection(authorName),
    formatRelativeDateTime(occurredAt, currentDate),
    roundNumber > 0 && `Round ${roundNumber}`,
  ]);
  return (
    <TimelineItem {...itemProps} caption={caption}>
      {note !== '' && <Text variant="bodySmall">{note}</Text>}
      <PhotoStrip photos={getOwnedPhotos(details, getEntryId(entry))} ownerName={entry.kind} />
    </TimelineItem>
  );
}

/** A finding's responses and reviews with their photos, the newest first. */
export function FindingHistoryList({
  details,
  entries,
}: FindingHistoryListProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title="History" />
      <Group>
        {entries
          .map((entry, index) => <HistoryItem key={index} details={details} entry={entry} />)
          .reverse()}
      </Group>
    </>
  );
}
