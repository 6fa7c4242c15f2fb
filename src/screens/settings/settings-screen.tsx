import type { ReactElement } from 'react';

import { PinSettingsGroup } from '../../components/pin/pin-settings-group';
import { formatRelativeDateTime } from '../../domain/format-date';
import { useAction } from '../../hooks/use-action';
import { useCurrentDate } from '../../hooks/use-current-date';
import { useLastBackupTime } from '../../hooks/use-last-backup-time';
import { useSettings } from '../../hooks/use-settings';
import type { ScreenProps } from '../../navigation/routes';
import { updateSettings } from '../../services/settings/update-settings';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { AuditDefaultsGroup } from './audit-defaults-group';

const themeOptions = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings } = useSettings();
  const { runAction } = useAction();
  const currentDate = useCurrentDate();
  const { data: lastBackupAt } = useLastBackupTime();
  const backupStatus = lastBackupAt
    ? `Last backup: ${formatRelativeDateTime(lastBackupAt, currentDate)}`
    : 'No backup yet';

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <SectionHeader title="Audits" />
      <AuditDefaultsGroup />
      <SectionHeader title="Theme" />
      <SegmentedControl
        label="Theme"
        options={themeOptions}
        value={settings.theme}
        onChange={(theme) => void runAction((context) => updateSettings(context, { theme }))}
      />
      <SectionHeader title="Your data" />
      <Group>
        <ListRow
          icon="archive"
          title="Backups"
          subtitle={lastBackupAt === undefined ? undefined : backupStatus}
          onPress={() => navigation.navigate('Backups')}
        />
        <ListRow
          icon="shield-check"
          title="Privacy"
          subtitle="No account and no tracking"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Group>
      <SectionHeader title="Ownership PIN" />
      <PinSettingsGroup />
    </Screen>
  );
}
