import type { ReactElement } from 'react';

import { useTextSheet } from '../../components/use-text-sheet';
import { maxTextLengths } from '../../domain/limits';
import { reportHeadingsSchema, settingsSchema } from '../../domain/records/settings';
import { useAction } from '../../hooks/use-action';
import { useSettings } from '../../hooks/use-settings';
import type { ScreenProps } from '../../navigation/routes';
import { updateSettings } from '../../services/settings/update-settings';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { ReportPreview } from './report-preview';
import { useLogoActions } from './use-logo-actions';

const paperSizeOptions = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
] as const;

export function ReportSettingsScreen({ navigation }: ScreenProps<'ReportSettings'>): ReactElement {
  const { settings } = useSettings();
  const { runAction } = useAction();
  const showTextSheet = useTextSheet();
  const { chooseLogo, showLogoMenu } = useLogoActions();
  const { companyName, companyLogoPath } = settings;
  const maxLength = maxTextLengths.name;

  function editHeadings(): void {
    void showTextSheet({
      title: 'Report headings',
      schema: reportHeadingsSchema,
      initialValues: settings.reportHeadings,
      save: (context, reportHeadings) => updateSettings(context, { reportHeadings }),
      fields: [
        { name: 'title', label: 'Report title', maxLength },
        { name: 'summary', label: 'Summary heading', maxLength },
        { name: 'findings', label: `${settings.findingLabelPlural} heading`, maxLength },
        { name: 'signOff', label: 'Sign-off heading', maxLength },
      ],
    });
  }

  function editCompanyName(): void {
    void showTextSheet({
      title: 'Company',
      schema: settingsSchema.pick({ companyName: true }),
      initialValues: { companyName },
      save: updateSettings,
      fields: [{ name: 'companyName', label: 'Company name', maxLength, autoCapitalize: 'words' }],
    });
  }

  return (
    <Screen title="Report" onBack={navigation.goBack}>
      <ReportPreview settings={settings} />
      <Group>
        <ListRow
          icon="type"
          title="Headings"
          subtitle="The title and three sections"
          onPress={editHeadings}
        />
        <ListRow
          icon="briefcase"
          title="Company name"
          subtitle={companyName || 'Not set'}
          onPress={editCompanyName}
        />
        <ListRow
          icon="image"
          title="Logo"
          subtitle={companyLogoPath ? 'Replace or remove' : 'Choose from the gallery'}
          onPress={() => void (companyLogoPath ? showLogoMenu() : chooseLogo())}
        />
      </Group>
      <SectionHeader title="Paper size" />
      <SegmentedControl
        label="Paper size"
        options={paperSizeOptions}
        value={settings.paperSize}
        onChange={(paperSize) =>
          void runAction((context) => updateSettings(context, { paperSize }))
        }
      />
    </Screen>
  );
}
