import type { ReactElement } from 'react';

import { maxBackupCount } from '../../domain/backup-rules';
import type { Settings } from '../../domain/records/settings';
import { useAction } from '../../hooks/use-action';
import { useSettings } from '../../hooks/use-settings';
import { updateSettings } from '../../services/settings/update-settings';
import { Card } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';

const frequencyOptions: { value: Settings['autoBackup']; label: string }[] = [
  { value: 'off', label: 'Off' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

export function BackupScheduleCard(): ReactElement {
  const { settings } = useSettings();
  const { runAction } = useAction();
  return (
    <Card>
      <Text variant="heading" isHeading>
        Automatic backup
      </Text>
      <SegmentedControl
        label="Automatic backup"
        options={frequencyOptions}
        value={settings.autoBackup}
        onChange={(autoBackup) =>
          void runAction((context) => updateSettings(context, { autoBackup }))
        }
      />
      <Text variant="bodySmall" color="secondary">
        {settings.autoBackup === 'off'
          ? 'A backup is made only when you ask for one.'
          : 'Runs when you open the app, if anything has changed.'}{' '}
        The last {maxBackupCount} are kept.
      </Text>
    </Card>
  );
}
