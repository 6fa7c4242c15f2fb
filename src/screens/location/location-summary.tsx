import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DirectoryHeading } from '../../components/directory/directory-heading';
import type { DirectoryEntry } from '../../storage/directory-records';
import { Card } from '../../ui/card';
import { Divider, Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Stack } from '../../ui/stack';
import { Stat, StatRow } from '../../ui/stat';
import { Text } from '../../ui/text';

export function LocationSummary({ entry }: { entry: DirectoryEntry<'locations'> }): ReactElement {
  const navigation = useNavigation();
  const { record, auditCount, openFindingCount, overdueFindingCount, latestAuditId } = entry;
  return (
    <>
      <DirectoryHeading icon="map-pin" name={record.name} subtitle={record.address} />
      <Card>
        <StatRow>
          <Stat value={auditCount} label={auditCount === 1 ? 'Audit' : 'Audits'} />
          <Stat value={openFindingCount} label="Open" />
          <Stat
            value={overdueFindingCount}
            label="Overdue"
            color={overdueFindingCount > 0 ? 'danger' : undefined}
          />
        </StatRow>
        {!!record.notes && (
          <>
            <Divider />
            <Stack gap="xs">
              <Text variant="captionStrong" color="secondary">
                Notes
              </Text>
              <Text variant="bodySmall" selectable>
                {record.notes}
              </Text>
            </Stack>
          </>
        )}
      </Card>
      {latestAuditId && (
        <Group>
          <ListRow
            icon="repeat"
            title="Audit this location again"
            titleVariant="heading"
            color="accent"
            subtitle="Recheck what the last audit left open"
            onPress={() => navigation.navigate('FollowUp', { previousAuditId: latestAuditId })}
          />
        </Group>
      )}
    </>
  );
}
