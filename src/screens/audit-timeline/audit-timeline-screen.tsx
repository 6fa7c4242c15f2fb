import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import { TimelineItem, type TimelineItemProps } from '../../components/timeline-item';
import type { AuditDetails } from '../../domain/audit-data';
import { getAuditTimeline, type TimelineEvent } from '../../domain/audit-timeline';
import { formatRelativeDateTime } from '../../domain/format-date';
import { useAuditDetails } from '../../hooks/use-audit-details';
import { useCurrentDate } from '../../hooks/use-current-date';
import type { ScreenProps } from '../../navigation/routes';
import { GroupItem } from '../../ui/group';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const eventStyles: Record<TimelineEvent['kind'], Pick<TimelineItemProps, 'icon' | 'tone'>> = {
  created: { icon: 'clipboard-list', tone: 'neutral' },
  signed: { icon: 'signature', tone: 'neutral' },
  sent: { icon: 'send', tone: 'info' },
  received: { icon: 'inbox', tone: 'warning' },
  closed: { icon: 'circle-check', tone: 'success' },
  reopened: { icon: 'rotate-ccw', tone: 'neutral' },
};

function Timeline({ details }: { details: AuditDetails }): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const events = getAuditTimeline(details);
  return (
    <Screen layout="fixed" title="History" onBack={navigation.goBack}>
      <List
        data={events}
        keyExtractor={({ id }) => id}
        header={<Text variant="title">{details.audit.title}</Text>}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === events.length - 1}>
            <TimelineItem
              {...eventStyles[item.kind]}
              title={item.title}
              caption={formatRelativeDateTime(item.occurredAt, currentDate)}
            >
              {item.detail !== '' && <Text variant="bodySmall">{item.detail}</Text>}
            </TimelineItem>
          </GroupItem>
        )}
      />
    </Screen>
  );
}

export function AuditTimelineScreen({ route }: ScreenProps<'AuditTimeline'>): ReactElement {
  return (
    <QueryScreen query={useAuditDetails(route.params.auditId)}>
      {(details) => <Timeline details={details} />}
    </QueryScreen>
  );
}
