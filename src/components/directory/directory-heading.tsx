import type { ReactElement } from 'react';

import { IconTile } from '../../ui/icon-tile';
import type { IconName } from '../../ui/icons';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

interface DirectoryHeadingProps {
  icon: IconName;
  name: string;
  subtitle: string;
}

/** The top of a location's or a contact's screen. */
export function DirectoryHeading({ icon, name, subtitle }: DirectoryHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={icon} size={56} />
      <Stack gap="none" flex={1}>
        <Text variant="title" isHeading>
          {name}
        </Text>
        {!!subtitle && (
          <Text variant="bodySmall" color="secondary" selectable>
            {subtitle}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
