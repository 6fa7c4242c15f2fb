import type { ReactElement } from 'react';

import { QueryScreen } from '../../components/query-screen';
import type { Backup } from '../../domain/backup-rules';
import { formatByteSize } from '../../domain/byte-size';
import { formatRelativeDateTime } from '../../domain/format-date';
import { joinDetails } from '../../domain/text';
import { useBackupOverview } from '../../hooks/use-backup-overview';
import { useCurrentDate } from '../../hooks/use-current-date';
import type { ScreenProps } from '../../navigation/routes';
import { BottomBar } from '../../ui/bottom-bar';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Stat, StatRow } from '../../ui/stat';
import { Text } from '../../ui/text';
import { BackupScheduleCard } from './backup-schedule-card';
import { BackupStatusBanner } from './backup-status-banner';
import { useBackupActions } from './use-backup-actions';

interface BackupListProps {
  backups: readonly Backup[];
  onPress: (backup: Backup) => void;
}

function BackupList({ backups, onPress }: BackupListProps): ReactElement {
  const currentDate = useCurrentDate();
  if (backups.length === 0) {
    return (
      <Card padding="none">
        <EmptyState
          icon="archive"
          title="No backups yet"
          text="A backup holds every audit, photo and setting in one file."
        />
      </Card>
    );
  }
  return (
    <Group>
      {backups.map((backup, index) => (
        <ListRow
          key={backup.fileName}
          leading={<IconTile icon="file-archive" tone={index === 0 ? 'success' : 'neutral'} />}
          title={formatRelativeDateTime(backup.createdAt, currentDate)}
          titleVariant="heading"
          subtitle={joinDetails([formatByteSize(backup.sizeBytes), index === 0 && 'Newest'])}
          trailing={<Icon name="more" color="accent" />}
          onPress={() => onPress(backup)}
        />
      ))}
    </Group>
  );
}

export function BackupsScreen({ navigation }: ScreenProps<'Backups'>): ReactElement {
  const query = useBackupOverview();
  const currentDate = useCurrentDate();
  const { backUpNow, saveCopy, restoreFromFile, openBackupMenu } = useBackupActions();

  return (
    <QueryScreen query={query}>
      {(overview) => (
        <Screen
          title="Backups"
          onBack={navigation.goBack}
          bottomBar={
            <BottomBar
              primary={{ label: 'Back up now', icon: 'archive', onPress: () => void backUpNow() }}
            />
          }
        >
          <BackupStatusBanner overview={overview} onSaveCopy={(backup) => void saveCopy(backup)} />
          <BackupList
            backups={overview.backups}
            onPress={(backup) => void openBackupMenu(backup)}
          />
          <Group>
            <ListRow
              icon="archive-restore"
              title="Restore from a file"
              subtitle="A copy from this or another phone"
              onPress={() => void restoreFromFile()}
            />
            {overview.lastSharedAt !== null && (
              <ListRow
                icon="share"
                title="Last copy shared"
                subtitle={formatRelativeDateTime(overview.lastSharedAt, currentDate)}
              />
            )}
          </Group>
          <BackupScheduleCard />
          <Card>
            <Text variant="heading" isHeading>
              Storage
            </Text>
            <StatRow>
              <Stat value={formatByteSize(overview.dataBytes)} label="Audits, photos" />
              <Stat value={formatByteSize(overview.backupBytes)} label="Backups" />
              <Stat value={formatByteSize(overview.freeBytes)} label="Free" />
            </StatRow>
          </Card>
        </Screen>
      )}
    </QueryScreen>
  );
}
