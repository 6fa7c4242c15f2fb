import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatReminderDays, useReminderPicker } from '../../components/use-reminder-picker';
import { useTextSheet } from '../../components/use-text-sheet';
import { maxTextLengths } from '../../domain/limits';
import { settingsSchema } from '../../domain/records/settings';
import { useAction } from '../../hooks/use-action';
import { useSettings } from '../../hooks/use-settings';
import { updateSettings } from '../../services/settings/update-settings';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';

export function AuditDefaultsGroup(): ReactElement {
  const navigation = useNavigation();
  const { settings, severities } = useSettings();
  const { runAction } = useAction();
  const showTextSheet = useTextSheet();
  const pickReminder = useReminderPicker();
  const { findingLabel, findingLabelPlural, defaultAuditorName } = settings;

  function editAuditorName(): void {
    void showTextSheet({
      title: 'Auditor name',
      schema: settingsSchema.pick({ defaultAuditorName: true }),
      initialValues: { defaultAuditorName },
      save: updateSettings,
      fields: [
        {
          name: 'defaultAuditorName',
          label: 'Your name',
          hint: 'Filled in on each new audit.',
          maxLength: maxTextLengths.name,
          autoCapitalize: 'words',
        },
      ],
    });
  }

  function editFindingLabel(): void {
    const maxLength = maxTextLengths.shortName;
    void showTextSheet({
      title: 'Finding label',
      schema: settingsSchema.pick({ findingLabel: true, findingLabelPlural: true }),
      initialValues: { findingLabel, findingLabelPlural },
      save: updateSettings,
      fields: [
        {
          name: 'findingLabel',
          label: 'Singular',
          hint: 'Your team’s word, such as Observation, Hazard or NCR.',
          maxLength,
        },
        { name: 'findingLabelPlural', label: 'Plural', maxLength },
      ],
    });
  }

  async function editDefaultReminder(): Promise<void> {
    const defaultReminderDays = await pickReminder(
      'Default reminder',
      settings.defaultReminderDays,
    );
    if (defaultReminderDays === undefined) return;
    await runAction((context) => updateSettings(context, { defaultReminderDays }));
  }

  return (
    <Group>
      <ListRow
        icon="user"
        title="Auditor name"
        subtitle={defaultAuditorName || 'Not set'}
        onPress={editAuditorName}
      />
      <ListRow
        icon="tag"
        title="Finding label"
        subtitle={`${findingLabel}, ${findingLabelPlural}`}
        onPress={editFindingLabel}
      />
      <ListRow
        icon="gauge"
        title="Severities"
        subtitle={severities.map(({ name }) => name).join(', ')}
        onPress={() => navigation.navigate('SeveritySettings')}
      />
      <ListRow
        icon="bell"
        title="Default reminder"
        subtitle={formatReminderDays(settings.defaultReminderDays)}
        onPress={() => void editDefaultReminder()}
      />
      <ListRow
        icon="file-text"
        title="Report"
        subtitle="Headings, logo and paper size"
        onPress={() => navigation.navigate('ReportSettings')}
      />
      <SwitchRow
        icon="list-checks"
        title="Suggest OSHA codes"
        subtitle="For sites in the US"
        value={settings.suggestsOshaCodes}
        onValueChange={(suggestsOshaCodes) =>
          void runAction((context) => updateSettings(context, { suggestsOshaCodes }))
        }
      />
    </Group>
  );
}
