import { Fragment, type ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { Group } from '../../ui/group';
import { IconTile } from '../../ui/icon-tile';
import type { IconName } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';

interface PrivacySection {
  title: string;
  tone: Tone;
  statements: { icon: IconName; title: string; text: string }[];
}

const sections: PrivacySection[] = [
  {
    title: 'Your data stays with you',
    tone: 'success',
    statements: [
      {
        icon: 'shield-check',
        title: 'Nothing is collected',
        text: 'There is no account, cloud or tracking. The app does not use the internet, your location or the microphone.',
      },
      {
        icon: 'share',
        title: 'You choose what is shared',
        text: 'The app hands over a report, bundle or backup only when you share it. Photos are stored without their location data.',
      },
    ],
  },
  {
    title: 'Good to know',
    tone: 'info',
    statements: [
      {
        icon: 'smartphone',
        title: 'iPhone backups',
        text: "An iPhone's own device backup, to iCloud or a computer, may include this app's data.",
      },
      {
        icon: 'key',
        title: 'The PIN does not encrypt',
        text: 'It stops changes to locked audits. Anyone who has this phone, or a file from it, can still read them.',
      },
      {
        icon: 'signature',
        title: 'A drawn signature is not proof of identity',
        text: 'It records that someone signed. The app cannot check who that was.',
      },
    ],
  },
];

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      {sections.map(({ title, tone, statements }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <Group>
            {statements.map((statement) => (
              <Row key={statement.title} gap="md" padding="lg" align="flex-start" accessible>
                <IconTile icon={statement.icon} tone={tone} />
                <Stack flex={1} gap="xs">
                  <Text variant="heading">{statement.title}</Text>
                  <Text variant="bodySmall" color="secondary">
                    {statement.text}
                  </Text>
                </Stack>
              </Row>
            ))}
          </Group>
        </Fragment>
      ))}
    </Screen>
  );
}
