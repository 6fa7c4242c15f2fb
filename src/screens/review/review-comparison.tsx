import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoPreview } from '../../components/photos/photo-preview';
import type { AuditDetails } from '../../domain/audit-data';
import { toLocalDate } from '../../domain/calendar-date';
import {
  getLatestResponses,
  outcomeLabels,
  type FindingHistory,
} from '../../domain/finding-history';
import { formatRelativeDate } from '../../domain/format-date';
import { getOwnedPhotos } from '../../domain/owned-photos';
import type { Photo } from '../../domain/records/photo';
import { joinDetails, toInlineLabel } from '../../domain/text';
import { useCurrentDate } from '../../hooks/use-current-date';
import { Card } from '../../ui/card';
import { ExpandableText } from '../../ui/expandable-text';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icons';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { ColorRole } from '../../ui/tokens';

const photoAspectRatio = 4 / 3;
/** At fontScale 1. It scales with the text, so that large text stacks the two columns. */
const minColumnWidth = 120;

const outcomeColors = { fixed: 'success', in_progress: 'warning', disputed: 'danger' } as const;

interface ComparisonCardProps {
  ownerName: string;
  photos: readonly Photo[];
  emptyIcon?: IconName;
  title: string;
  titleColor?: ColorRole;
  text: string;
  caption?: string;
}

function ComparisonCard(props: ComparisonCardProps): ReactElement {
  const { ownerName, photos, emptyIcon = 'camera', title, titleColor, text, caption } = props;
  const backgroundColor = useTheme().tones.neutral.fill;
  return (
    <Card padding="none" gap="none" style={styles.card}>
      {photos.length > 0 ? (
        <PhotoPreview photos={photos} ownerName={ownerName} aspectRatio={photoAspectRatio} />
      ) : (
        <View style={[styles.emptyPhoto, { backgroundColor }]}>
          <Icon name={emptyIcon} size={28} color="secondary" />
        </View>
      )}
      <Stack padding="md" gap="xs">
        <Text variant="captionStrong" color={titleColor}>
          {title}
        </Text>
        <ExpandableText text={text} />
        {!!caption && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

interface ReviewComparisonProps {
  details: AuditDetails;
  history: FindingHistory;
}

/** The finding on the left, and each author's latest response on the right. */
export function ReviewComparison({ details, history }: ReviewComparisonProps): ReactElement {
  const currentDate = useCurrentDate();
  const { audit, profile } = details;
  const { finding } = history;
  const responses = getLatestResponses(history);
  const columnStyle = {
    flexGrow: 1,
    flexBasis: minColumnWidth * useWindowDimensions().fontScale,
    maxWidth: '100%',
  } as const;
  return (
    <Row wrap align="stretch">
      <Stack style={columnStyle} role="group" aria-label={profile.findingLabel}>
        <ComparisonCard
          ownerName={toInlineLabel(profile.findingLabel)}
          photos={getOwnedPhotos(details, finding.id)}
          title={joinDetails([
            profile.findingLabel,
            formatRelativeDate(audit.auditDate, currentDate),
          ])}
          text={finding.description}
          caption={finding.requiredAction && `Action: ${finding.requiredAction}`}
        />
      </Stack>
      <Stack style={columnStyle} gap="sm" role="group" aria-label="Response">
        {responses.map((response) => (
          <ComparisonCard
            key={response.id}
            ownerName="response"
            photos={getOwnedPhotos(details, response.id)}
            title={joinDetails([
              outcomeLabels[response.outcome],
              formatRelativeDate(toLocalDate(response.respondedAt), currentDate),
            ])}
            titleColor={outcomeColors[response.outcome]}
            text={response.note}
            caption={joinDetails([
              response.authorName,
              response.findingRevision < finding.revision && 'Answered before your last edit',
            ])}
          />
        ))}
        {responses.length === 0 && (
          <ComparisonCard
            ownerName="response"
            photos={[]}
            emptyIcon="hourglass"
            title="No response yet"
            text="Import the site team's reply, or verify the fix on site."
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  emptyPhoto: { aspectRatio: photoAspectRatio, alignItems: 'center', justifyContent: 'center' },
});
